import { screen } from "@testing-library/react-native";

import { renderApp } from "../support/renderApp";

test("a group without a schedule is saved and is still listed after a restart", async () => {
  const app = await renderApp();
  await app.openTab("Groups");
  await screen.findByText("No groups yet");
  await app.user.press(screen.getAllByRole("button", { name: "Add" })[0]!);
  await app.user.paste(await screen.findByLabelText("Name"), "Sight-reading circle");

  await app.press("Save");
  await screen.findByText("Sight-reading circle");
  await app.restart();
  await app.openTab("Groups");
  await app.press("Schedule", "radio");

  expect(await screen.findByText("No schedule")).toBeOnTheScreen();
  expect(screen.getByText("Sight-reading circle")).toBeOnTheScreen();
});
