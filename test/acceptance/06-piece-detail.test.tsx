import { screen } from "@testing-library/react-native";

import { buildPiece } from "../../src/models/piece";
import { buildTestActivity, buildTestStudent, TODAY } from "../support/recordBuilders";
import { renderApp } from "../support/renderApp";

test("a piece linked to two students and played in a recital lists both and the recital", async () => {
  const piece = buildPiece({ title: "Humoresque", composer: "Dvořák" });
  const lucia = buildTestStudent();
  const noah = buildTestStudent({ firstName: "Noah", lastName: "Weber" });
  const recital = buildTestActivity({
    type: "recital",
    title: "Winter recital",
    studentId: lucia.id,
    start: `${TODAY}T17:00`,
    pieceIds: [piece.id],
  });
  const app = await renderApp({
    records: { piece: [piece], student: [lucia, noah], activity: [recital] },
  });
  await app.press("Complete");
  await app.openTab("Repertoire");
  await app.press(/Humoresque/);

  const names = ["Lucía Ferrer", "Noah Weber"];
  for (const name of names) {
    await app.press("Assign");
    await app.press(name, "radio");
  }

  for (const name of names) {
    const statusButton = { name: `Learning, change the status of ${name}` };
    expect(await screen.findByRole("button", statusButton)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name })).toBeOnTheScreen();
  }
  expect(screen.getByRole("button", { name: "Winter recital" })).toHaveTextContent(/Played/);
});
