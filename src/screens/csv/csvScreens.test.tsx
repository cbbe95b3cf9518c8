import { screen, waitFor } from "@testing-library/react-native";

import type { TestRecords } from "../../../test/support/createTestNotebook";
import { buildTestGroup, buildTestStudent } from "../../../test/support/recordBuilders";
import { renderApp, type RenderedApp } from "../../../test/support/renderApp";
import { selectRecords } from "../../database/selectRecords";

async function openImportExport(records: TestRecords = {}) {
  const app = await renderApp({ records });
  await app.openTab("More");
  await app.press("Import and export");
  return app;
}

async function chooseStudentFile(content: string | Uint8Array, records?: TestRecords) {
  const app = await openImportExport(records);
  app.services.documentPicker.enqueueFile("class.csv", content);
  await app.press("Import students");
  await app.press("Choose file");
  return app;
}

async function importSingleRow(app: RenderedApp) {
  await app.press("Import 1 row");
  await screen.findByText("1 student imported");
  const [student] = await app.getNotebook().read((reader) => selectRecords(reader, "student"));
  return student;
}

test("an ambiguous date blocks the import until its order is chosen", async () => {
  const app = await chooseStudentFile("Name,DOB\nAda Byrne,05/07/2012");
  await app.press("Continue");
  expect(await screen.findByRole("button", { name: "Import 1 row" })).toBeDisabled();

  await app.press(/Month first/, "radio");

  expect(await importSingleRow(app)).toMatchObject({ birthDate: "2012-05-07" });
});

test("columns with unknown headings can be matched by hand", async () => {
  const app = await chooseStudentFile("Imię;Wiek\nZofia;12");
  await app.press("The first row has the headings");
  expect(await screen.findByRole("button", { name: "Continue" })).toBeDisabled();

  await app.press("Imię, Leave out");
  await app.press("First name", "radio");
  await app.press("Continue");

  expect(await importSingleRow(app)).toMatchObject({ firstName: "Zofia" });
});

test("a failed import keeps the choices and can be repeated", async () => {
  const app = await chooseStudentFile("Name\nAda");
  await app.press("Continue");
  await app.user.type(await screen.findByLabelText("Instrument"), "Oboe");
  jest.spyOn(app.getNotebook(), "write").mockRejectedValueOnce(new Error("Disk full"));

  await app.press("Import 1 row");

  expect(await screen.findByText(/Nothing was imported/)).toBeOnTheScreen();
  expect(await importSingleRow(app)).toMatchObject({ instrument: "Oboe" });
});

test("an import that starts in a group adds its members", async () => {
  const app = await renderApp({ records: { group: [buildTestGroup()] } });
  app.services.documentPicker.enqueueFile("trio.csv", "Name\nAda Byrne");
  await app.openTab("Groups");
  await app.press(/Piano Trio/);
  await app.press("Import from CSV");
  await app.press("Choose file");
  await app.press("Continue");
  await importSingleRow(app);

  await app.press("Done");

  expect(await screen.findByText(/Byrne/)).toBeOnTheScreen();
});

test("a file that is not UTF-8 is refused with the remedy", async () => {
  await chooseStudentFile(Buffer.from("Name\nZoé", "latin1"));

  expect(await screen.findByText("This file is not in UTF-8")).toBeOnTheScreen();
  expect(screen.getByText(/save it as “CSV UTF-8”/)).toBeOnTheScreen();
});

test("an export opens the share sheet with a file named after the course", async () => {
  const app = await openImportExport({ student: [buildTestStudent()] });

  await app.press(/^Export: Students/);

  await waitFor(() =>
    expect(app.services.sharing.sharedFiles).toMatchObject([{ fileName: "Students 2026–27.csv" }]),
  );
});
