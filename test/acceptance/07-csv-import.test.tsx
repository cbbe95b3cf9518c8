import { readFileSync } from "node:fs";
import path from "node:path";

import { screen } from "@testing-library/react-native";

import { renderApp } from "../support/renderApp";

const FILE_NAME = "ten-students-one-without-name.csv";

async function importFixture() {
  const app = await renderApp();
  const bytes = readFileSync(path.join(__dirname, "../fixtures/csv", FILE_NAME));
  app.services.documentPicker.enqueueFile(FILE_NAME, bytes);
  await app.openTab("Students");
  await app.press("Import from CSV");
  await app.press("Choose file");
  await app.press("Continue");
  await app.press("Import 10 rows");
  return app;
}

test("of 10 rows with one missing name, 9 students are imported and listed", async () => {
  const app = await importFixture();

  expect(await screen.findByText("9 students imported")).toBeOnTheScreen();
  await app.press("Done");
  expect(await screen.findByText(/Castellanos/)).toBeOnTheScreen();
  expect(screen.getByText(/9 students/)).toBeOnTheScreen();
});

test("the row without a name is reported with its number", async () => {
  await importFixture();

  expect(await screen.findByText("1 row was skipped.")).toBeOnTheScreen();
  expect(screen.getByText("The name is missing")).toBeOnTheScreen();
  expect(screen.getByText("5")).toBeOnTheScreen();
});
