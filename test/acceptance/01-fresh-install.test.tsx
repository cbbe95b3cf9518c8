import { screen } from "@testing-library/react-native";

import { renderApp } from "../support/renderApp";

async function completeOnboarding() {
  const app = await renderApp({ records: null });
  await app.press("Continue");
  await app.press("Continue");
  await app.press("Continue");
  await app.press("Start");
  await screen.findByRole("tab", { name: "Home" });
  return app;
}

test("after onboarding, Home has an empty list for today", async () => {
  await completeOnboarding();

  expect(await screen.findByText("No classes today")).toBeOnTheScreen();
});

test("after onboarding, the Students tab has no students", async () => {
  const app = await completeOnboarding();

  await app.openTab("Students");

  expect(await screen.findByText("No students yet")).toBeOnTheScreen();
});

test("a restart after onboarding opens Home", async () => {
  const app = await completeOnboarding();

  await app.restart();

  expect(await screen.findByText("No classes today")).toBeOnTheScreen();
});
