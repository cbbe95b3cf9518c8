import fc from "fast-check";

import { getFormatter } from "../../translations/formatter";
import { escapeCell, unescapeCell } from "./cellEscaping";
import { formatCsv } from "./writeCsv";

test.each([
  ["en", "GB", "Ada,7.5"],
  ["es", "ES", "Ada;7,5"],
  ["es", "MX", "Ada,7.5"],
  ["de", "DE", "Ada;7,5"],
  ["de", "CH", "Ada;7.5"],
] as const)("%s-%s is written as %s after a byte order mark", (language, region, expected) => {
  expect(formatCsv([["Ada", 7.5]], getFormatter(language, region))).toBe(`\uFEFF${expected}\r\n`);
});

test.each(["=1+1", "+34 600", "-x", "@SUM(A1)", "\t=1", "0612345678", "3/4"])(
  "%j stays text in a spreadsheet",
  (text) => {
    expect(formatCsv([[text]], getFormatter("en", null))).toBe(`\uFEFF'${text}\r\n`);
  },
);

test("unescaping restores any escaped text", () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."'=+-0 1/a") }), (text) => {
      expect(unescapeCell(escapeCell(text))).toBe(text);
    }),
  );
});
