import { screen } from "@testing-library/react-native";

import { buildTestSlot, buildTestStudent } from "../support/recordBuilders";
import { renderApp } from "../support/renderApp";

test("a new activity for a student with a Monday 17:00 slot starts next Monday at 17:00", async () => {
  const student = buildTestStudent({
    classSlots: [buildTestSlot({ weekday: 1, startTime: "17:00" })],
  });
  const app = await renderApp({ records: { student: [student] }, now: "2027-01-13T10:20" });

  await app.press("New activity");
  await app.press("Choose a student or group");
  await app.press(/Lucía Ferrer/, "radio");

  expect(screen.getByLabelText("Start")).toHaveDisplayValue("2027-01-18T17:00");
});
