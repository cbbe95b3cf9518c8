import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { FakeScoreReaders } from "../../../dev/standIns/FakeScoreReaders";
import { createFakeServices } from "../../../test/fakes/createFakeServices";
import { buildFakePdf, DAMAGED_PDF, PROTECTED_PDF } from "../../../test/support/pdfSamples";
import { renderApp } from "../../../test/support/renderApp";
import { createId } from "../../models/ids";
import { buildPiece } from "../../models/piece";
import { getScorePath } from "../../services/media/scoreFiles";

const pdfRef = createId();
const piece = buildPiece({ title: "Humoresque", composer: "Dvořák", pdfRef });

/** A null `content` leaves the piece without its file. */
async function openPiece(content: string | null, scoreReaders: FakeScoreReaders | null = null) {
  const services = createFakeServices({ scoreReaders });
  if (content !== null) await services.files.write(getScorePath(pdfRef), Buffer.from(content));
  const app = await renderApp({ records: { piece: [piece] }, services });
  await app.openTab("Repertoire");
  await app.press(/Humoresque/);
  return app;
}

test("the viewer reopens at the page where it was left", async () => {
  const app = await openPiece(buildFakePdf(4));
  await app.press("Open PDF");
  fireEvent(await screen.findByText("PDF page 1"), "pageChange", 2);
  await app.press("Next page");

  await app.press("Back");
  await waitFor(() => expect(screen.queryByText("PDF page 3")).toBeNull());
  await app.press("Open PDF");

  expect(await screen.findByText("3 / 4")).toBeOnTheScreen();
});

test("the page number jumps only to a page that exists", async () => {
  const app = await openPiece(buildFakePdf(4));
  await app.press("Open PDF");
  await app.press(/^Page 1 of 4/);

  fireEvent.changeText(screen.getByLabelText("Page"), "5");
  await app.press("Go");
  expect(screen.getByText("Enter a page from 1 to 4.")).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText("Page"), "4");
  await app.press("Go");

  expect(screen.getByText("PDF page 4")).toBeOnTheScreen();
});

test("the screen stays awake only while the viewer is open", async () => {
  const app = await openPiece(buildFakePdf(1));

  await app.press("Open PDF");
  await screen.findByText("1 / 1");
  expect(app.services.device.wakeLockCount).toBe(1);

  await app.press("Back");
  expect(app.services.device.wakeLockCount).toBe(0);
});

test.each([
  ["Score file not found", null],
  ["This PDF is damaged", DAMAGED_PDF],
  ["This PDF has a password", PROTECTED_PDF],
])("the viewer says: %s", async (message, content) => {
  const app = await openPiece(content);

  await app.press("Open PDF");

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test("an installed score reader receives the file under a readable name", async () => {
  const scoreReaders = new FakeScoreReaders();
  const app = await openPiece(buildFakePdf(1), scoreReaders);

  await app.press("Open in forScore");

  await waitFor(() =>
    expect(scoreReaders.openedFiles).toMatchObject([{ fileName: "Dvořák, Humoresque.pdf" }]),
  );
});

test("without a score reader the PDF can still be shared", async () => {
  const app = await openPiece(buildFakePdf(1));

  await app.press("Share PDF");

  await waitFor(() => expect(app.services.sharing.sharedFiles).toHaveLength(1));
  expect(screen.queryByText(/^Open in/)).toBeNull();
});

test("two quick taps hand the score over once", async () => {
  const scoreReaders = new FakeScoreReaders();
  const app = await openPiece(buildFakePdf(1), scoreReaders);
  const button = await screen.findByRole("button", { name: "Open in forScore" });

  fireEvent.press(button);
  fireEvent.press(button);
  await app.press("Open PDF");
  await screen.findByText("1 / 1");

  expect(scoreReaders.openedFiles).toHaveLength(1);
});

test("Zoom out returns a pinched page to its fitted size", async () => {
  const app = await openPiece(buildFakePdf(1));
  await app.press("Open PDF");
  await screen.findByText("1 / 1");

  fireEvent(screen.getByText("PDF page 1"), "zoomChange", 1.2);
  expect(screen.getByRole("button", { name: "Zoom out" })).toBeEnabled();
  await app.press("Zoom out");

  expect(screen.UNSAFE_getByType(app.services.PdfView).props).toMatchObject({ zoom: 1 });
});
