import { screen } from "@testing-library/react-native";

import { enterPasscode, renderLockedApp } from "../support/lockedApp";

test("five wrong passcodes after a relaunch show a 30 s wait", async () => {
  await renderLockedApp();

  for (let attempt = 0; attempt < 5; attempt++) await enterPasscode("000000");

  expect(await screen.findByText("Too many attempts. Try again in 30 s.")).toBeOnTheScreen();
});
