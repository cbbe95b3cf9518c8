import { screen, waitFor } from "@testing-library/react-native";

import { renderApp } from "../../../test/support/renderApp";
import { WORKED_NOTEBOOK } from "../../../test/support/workedNotebook";

async function openAnasPreview() {
  const app = await renderApp({ records: WORKED_NOTEBOOK });
  await app.openTab("Students");
  await app.press(/Ana Abad/);
  await app.press("Create report");
  await app.press("Attendance", "checkbox");
  await app.press("Preview report");
  await screen.findByText(/Intonation: Excellent/);
  return app;
}

test("a report started from a student's page is shared with the chosen sections", async () => {
  const app = await openAnasPreview();

  await app.press("Share PDF");

  await waitFor(() => expect(app.services.sharing.sharedFiles).toHaveLength(1));
  const { html } = app.services.printer.documents[0]!;
  expect(html).toContain("Grades and rubrics");
  expect(html).not.toContain("Attendance");
});

test("a failed export is reported and can be tried again", async () => {
  const app = await openAnasPreview();
  jest.spyOn(app.services.printer, "createPdf").mockRejectedValueOnce(new Error("Disk full"));

  await app.press("Share PDF");

  expect(await screen.findByText(/The report could not be created/)).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: "Share PDF" })).toBeEnabled();
});

test("one action shares a term report for each student enrolled in the term", async () => {
  const app = await renderApp({ records: WORKED_NOTEBOOK });
  await app.openTab("More");
  await app.press("Reports");
  await app.press("Everyone", "radio");
  await app.press("Preview 3 reports");

  await app.press("Share 3 PDFs");

  await waitFor(() =>
    expect(app.services.sharing.sharedFiles.map(({ fileName }) => fileName)).toEqual([
      "Ana Abad - Spring.pdf",
      "Ben Berg - Spring.pdf",
      "Cleo Cruz - Spring.pdf",
    ]),
  );
});
