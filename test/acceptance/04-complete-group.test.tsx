import { screen } from "@testing-library/react-native";

import { selectRecords } from "../../src/database/selectRecords";
import { TRIO, TRIO_RECORDS } from "../support/createTrioNotebook";
import { buildTestActivity } from "../support/recordBuilders";
import { renderApp } from "../support/renderApp";

test("completing a planned activity of 3 members stores 3 participations, all present", async () => {
  const activity = buildTestActivity({ groupId: TRIO.id });
  const app = await renderApp({
    records: { ...TRIO_RECORDS, group: [{ ...TRIO, slots: [] }], activity: [activity] },
  });

  await app.press("Complete");

  expect(await screen.findByText("Completed · 3 present")).toBeOnTheScreen();
  const participations = await app
    .getNotebook()
    .read((reader) => selectRecords(reader, "participation", { activityId: activity.id }));
  expect(participations.map(({ attendance }) => attendance)).toEqual([
    "present",
    "present",
    "present",
  ]);
});
