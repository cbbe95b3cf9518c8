import { parseDecimal, roundToTenth } from "./decimal";

test.each(["7.5", "7,5", " 7,50 "])("%p is seven and a half", (text) => {
  expect(parseDecimal(text)).toBe(7.5);
});

test("blank text is null rather than zero", () => {
  expect(parseDecimal(" ")).toBeNull();
});

test.each(["7,5,1", "7a", "1e3", "0x10", ","])("%p is not a number", (text) => {
  expect(parseDecimal(text)).toBeNaN();
});

test("the mean of 8.1 and 8.2 rounds up", () => {
  expect(roundToTenth((8.1 + 8.2) / 2)).toBe(8.2);
});

test("a value below the half rounds down", () => {
  expect(roundToTenth(8.149)).toBe(8.1);
});
