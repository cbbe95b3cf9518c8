import { TEST_WALL_CLOCK } from "../../test/support/clock";
import { createTestNotebook } from "../../test/support/createTestNotebook";
import { generateNotebook } from "./generateNotebook";

test("the same seed gives the same notebook", () => {
  expect(generateNotebook("demo", TEST_WALL_CLOCK, 7)).toEqual(
    generateNotebook("demo", TEST_WALL_CLOCK, 7),
  );
});

test.each([TEST_WALL_CLOCK, "2027-08-01T09:00", "2028-02-29T23:59"])(
  "the write path accepts the demo notebook generated at %s",
  async (now) => {
    await expect(createTestNotebook(generateNotebook("demo", now))).resolves.toBeDefined();
  },
);

test.each([
  ["usual", 1],
  ["large", 10],
] as const)("the %s notebook has its documented size", (name, factor) => {
  const records = generateNotebook(name, TEST_WALL_CLOCK);

  expect(records.student).toHaveLength(120 * factor);
  expect(records.piece).toHaveLength(300 * factor);
  expect(records.activity.length / (1500 * factor)).toBeCloseTo(1, 1);
  expect(records.participation.length / (8000 * factor)).toBeCloseTo(1, 1);
});

test("the usual notebook has a 60-player orchestra", () => {
  const { group: groups } = generateNotebook("usual", TEST_WALL_CLOCK);

  expect(groups.find(({ name }) => name === "Symphony Orchestra")?.studentIds).toHaveLength(60);
});
