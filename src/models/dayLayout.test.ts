import { layOutDay } from "./dayLayout";

function layOutHours(hourRanges: [number, number][], maxLaneCount = 3) {
  const spans = hourRanges.map(([start, end]) => ({
    startMinute: start * 60,
    endMinute: end * 60,
  }));
  return layOutDay(spans, maxLaneCount).map(
    ({ startMinute, laneIndex, laneCount, isOverflow, items }) =>
      `${startMinute / 60}h lane ${laneIndex + 1}/${laneCount}${isOverflow ? ` +${items.length}` : ""}`,
  );
}

test("consecutive items take the whole width", () => {
  expect(
    layOutHours([
      [16, 17],
      [17, 18],
    ]),
  ).toEqual(["16h lane 1/1", "17h lane 1/1"]);
});

test("overlapping items stand side by side and reuse a free lane", () => {
  expect(
    layOutHours([
      [16, 17],
      [16, 19],
      [17, 18],
    ]),
  ).toEqual(["16h lane 1/2", "16h lane 2/2", "17h lane 2/2"]);
});

test("items past the last lane are counted by hour", () => {
  expect(
    layOutHours(
      [
        [16, 18],
        [16, 17],
        [16.5, 17],
        [17, 18],
      ],
      2,
    ),
  ).toEqual(["16h lane 1/2", "16h lane 2/2 +2", "17h lane 2/2 +1"]);
});

test("items counted in the last minutes of an hour join the next hour's count", () => {
  expect(
    layOutHours(
      [
        [16.75, 19],
        [16.75, 18],
        [17, 18],
      ],
      2,
    ),
  ).toEqual(["16.75h lane 1/2", "16.75h lane 2/2 +2"]);
});

test("a single lane merges overlapping items into one block", () => {
  expect(
    layOutHours(
      [
        [16, 18],
        [17, 19],
        [19, 20],
      ],
      1,
    ),
  ).toEqual(["16h lane 1/1 +2", "19h lane 1/1"]);
});
