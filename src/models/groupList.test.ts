import {
  buildTestGroup,
  buildTestSlot,
  buildTestStudent,
  TODAY,
} from "../../test/support/recordBuilders";
import type { Group } from "./group";
import { buildGroupEntries, type GroupSort, sortGroupEntries } from "./groupList";

const OPTIONS = { language: "en", today: TODAY };

function sortGroupNames(sort: GroupSort, groups: Partial<Group>[]): string[] {
  const entries = buildGroupEntries(groups.map(buildTestGroup), [], OPTIONS);
  return sortGroupEntries(entries, sort, OPTIONS.language).flatMap(({ items }) =>
    items.map(({ group }) => group.name),
  );
}

test("group names sort by value of their numbers and without regard to accents", () => {
  const groups = [
    { name: "Theory 10" },
    { name: "Theory 2" },
    { name: "Études" },
    { name: "Flutes" },
  ];
  expect(sortGroupNames("name", groups)).toEqual(["Études", "Flutes", "Theory 2", "Theory 10"]);
});

test.each(["subject", "level"] as const)(
  "by %s, numbers go by value, ties by name and a missing value last",
  (field) => {
    const groups = [
      { name: "A" },
      { name: "B", [field]: "Étude 10" },
      { name: "D", [field]: "Etude 2" },
      { name: "C", [field]: "Étude 2" },
    ];
    expect(sortGroupNames(field, groups)).toEqual(["C", "D", "B", "A"]);
  },
);

test("by schedule, ties go by name and groups without a schedule last", () => {
  const groups = [
    { name: "A" },
    { name: "B", slots: [buildTestSlot({ weekday: 3 })] },
    { name: "F", slots: [buildTestSlot({ weekday: 1 })] },
    { name: "É", slots: [buildTestSlot({ weekday: 1 })] },
  ];
  expect(sortGroupNames("schedule", groups)).toEqual(["É", "F", "B", "A"]);
});

test("withdrawn and missing students do not count as members", () => {
  const students = [buildTestStudent(), buildTestStudent({ withdrawnAt: TODAY })];
  const group = buildTestGroup({
    studentIds: [...students, buildTestStudent()].map(({ id }) => id),
  });
  expect(buildGroupEntries([group], students, OPTIONS)[0]?.memberCount).toBe(1);
});
