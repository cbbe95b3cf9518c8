import { fitLabel } from "./fitLabel";

const SMALL_PHONE_TILE_WIDTH = 45;

test.each(["Hannah S.", "Carmen O.", "Youssef B."])(
  "%s is shortened rather than broken",
  (label) => {
    expect(fitLabel(label, SMALL_PHONE_TILE_WIDTH, 2, 1).lineCount).toBe(1);
  },
);

test("a label whose words fit may use every line", () => {
  expect(fitLabel("Youth strings", SMALL_PHONE_TILE_WIDTH, 2, 1).lineCount).toBe(2);
});

test("a tile with one line shows the first word of a longer label", () => {
  expect(fitLabel("Lucía F.", SMALL_PHONE_TILE_WIDTH, 1, 1.2).text).toBe("Lucía");
});

test("a narrow tile shows initials", () => {
  expect(fitLabel("Lucía F.", 24, 2, 1).text).toBe("LF");
});
