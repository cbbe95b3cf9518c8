import { addAddressBreaks } from "./addAddressBreaks";

const splitAtBreaks = (text: string) => addAddressBreaks(text).split("\u200B");

test("an email address in a sentence can break before its separators", () => {
  expect(splitAtBreaks("Sent to marta.soler@example.org.")).toEqual([
    "Sent to marta",
    ".soler",
    "@example",
    ".org.",
  ]);
});

test("a URL keeps its scheme together with the first label of its host", () => {
  expect(splitAtBreaks("https://imslp.org/wiki/Violin_Concerto")).toEqual([
    "https://imslp",
    ".org",
    "/wiki",
    "/Violin",
    "_Concerto",
  ]);
});

test("grades, dates and catalogue numbers stay whole", () => {
  expect(splitAtBreaks("8.5 on 11/01/2027, Op.26")).toHaveLength(1);
});
