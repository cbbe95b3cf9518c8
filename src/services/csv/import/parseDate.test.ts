import { TODAY } from "../../../../test/support/recordBuilders";
import { detectDateOrder, parseDate } from "./parseDate";

test.each([
  "2014-03-07",
  "2014/3/7",
  "20140307",
  "2014-03-07T00:00:00Z",
  "07/03/2014 0:00",
  "7.3.14",
  "07-03-2014",
  "7 March 2014",
  "March 7th, 2014",
  "07-Mar-14",
  "7 de marzo de 2014",
  "ven. 7 mars 2014",
  "7. März 2014",
  "41705",
])("%s is 7 March 2014", (text) => {
  expect(parseDate(text, "DMY", TODAY)).toBe("2014-03-07");
});

test.each(["", "n/a", "7/3", "7 March", "2014"])("%j is a blank", (text) => {
  expect(parseDate(text, "DMY", TODAY)).toBeNull();
});

test.each(["29/02/2013", "13/13/2013", "12", "soon", "1/1/214"])("%s is no date", (text) => {
  expect(parseDate(text, "DMY", TODAY)).toBeUndefined();
});

test("a two-digit year is never after the current year", () => {
  expect(["1/1/27", "1/1/28"].map((text) => parseDate(text, "DMY", TODAY))).toEqual([
    "2027-01-01",
    "1928-01-01",
  ]);
});

test.each([
  ["DMY", ["01/02/2013", "25/02/2013"]],
  ["MDY", ["01/02/2013", "02/25/2013"]],
  ["DMY", ["06/06/2013", "2013-01-02", ""]],
  [null, ["01/02/2013", "06/06/2013"]],
  [null, ["01/02/2013", "25/02/2013", "02/25/2013"]],
])("the order is %s in %j", (expected, cells) => {
  expect(detectDateOrder(cells).dateOrder).toBe(expected);
});
