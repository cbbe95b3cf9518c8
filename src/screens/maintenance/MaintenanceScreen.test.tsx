import { screen } from "@testing-library/react-native";

import { buildTestStudent } from "../../../test/support/recordBuilders";
import { type RenderedApp, renderApp } from "../../../test/support/renderApp";
import type { TestRecords } from "../../../test/support/createTestNotebook";
import { createId } from "../../models/ids";
import { buildPiece } from "../../models/piece";
import { getScorePath } from "../../services/media/scoreFiles";

async function openMaintenance(app: RenderedApp) {
  await app.openTab("More");
  await app.press("Settings");
  await app.press("Maintenance");
}

async function renderMaintenance(records: TestRecords) {
  const app = await renderApp({ records });
  await openMaintenance(app);
  return app;
}

async function enterText(app: RenderedApp, label: string, text: string) {
  const [input] = (await screen.findAllByLabelText(label)).slice(-1);
  await app.user.paste(input!, text);
}

test("two spellings of a composer are merged", async () => {
  const app = await renderMaintenance({
    piece: ["Dvorak", "Dvořák"].map((composer) => buildPiece({ title: "Romance", composer })),
  });
  await app.press(/Rename or merge/);
  await app.press(/Dvorak/);
  await enterText(app, "Composer", "Dvořák");
  await app.press("Save");

  expect(await screen.findByText("2 uses")).toBeOnTheScreen();
  expect(screen.queryByText("Dvorak")).not.toBeOnTheScreen();
});

test("removing unused files keeps the scores of pieces", async () => {
  const pdfRef = createId();
  const app = await renderApp({ records: { piece: [buildPiece({ title: "Romance", pdfRef })] } });
  const { files } = app.services;
  for (const id of [pdfRef, createId()]) await files.write(getScorePath(id), new Uint8Array(2048));
  await openMaintenance(app);
  await app.press("Remove unused files");
  await app.press("Remove");

  expect(await screen.findByText("2 kB freed")).toBeOnTheScreen();
  expect(await files.list("scores")).toMatchObject([{ path: getScorePath(pdfRef) }]);
});

test("a file that is no backup is refused by name", async () => {
  const app = await renderMaintenance({});
  app.services.documentPicker.enqueueFile("Sonata.pdf", new TextEncoder().encode("%PDF-1.7"));
  await app.press(/Restore a backup/);
  await app.press("Choose backup file");

  expect(await screen.findByText(/This is not a Ledgerline backup/)).toBeOnTheScreen();
});

test("a backup opens on a new device, with the right recovery key only", async () => {
  const oldApp = await renderMaintenance({ student: [buildTestStudent()] });
  await oldApp.press(/Back up everything/);
  await oldApp.press("Create backup");
  await oldApp.press("I have saved my key", "switch");
  await oldApp.press("Continue");
  await oldApp.press("Save file");
  const { fileName, bytes } = oldApp.services.sharing.sharedFiles[0]!;
  const key = await oldApp.services.secrets.get("recoveryKey");
  screen.unmount();

  const app = await renderApp({ records: null });
  app.services.documentPicker.enqueueFile(fileName, bytes);
  await app.press("Restore a backup");
  await app.press("Choose backup file");
  await enterText(app, "Recovery key", "0".repeat(32));
  await app.press("Continue");
  expect(await screen.findByText("This key does not open this backup.")).toBeOnTheScreen();
  await enterText(app, "Recovery key", key!);
  await app.press("Continue");
  await app.openTab("Students");

  expect(await screen.findByText(/Ferrer/)).toBeOnTheScreen();
});
