import { getInitials, getNameInitials } from "./initials";

test.each([
  ["Sean", "O'Neill", "SO"],
  ["Ana", "de la Vega", "AV"],
  ["élif", "Özdemir", "ÉÖ"],
  ["tom", "baker", "TB"],
  ["李", "", "李"],
  ["𠮷", "", "𠮷"],
])("%s %s has the initials %s", (firstName, lastName, expectedInitials) => {
  expect(getInitials({ firstName, lastName })).toBe(expectedInitials);
});

test("a contact's initials skip the particles too", () => {
  expect(getNameInitials("Ludwig van Beethoven")).toBe("LB");
});
