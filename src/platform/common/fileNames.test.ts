import { withSafeFileNames } from "./fileNames";

function getSafeNames(...fileNames: string[]) {
  return withSafeFileNames(fileNames.map((fileName) => ({ fileName }))).map(
    (file) => file.fileName,
  );
}

test("accents and spaces stay in a file name", () => {
  expect(getSafeNames("Dvořák, Humoreske Nr. 7.pdf")).toEqual(["Dvořák, Humoreske Nr. 7.pdf"]);
});

test("a title with slashes cannot leave its directory", () => {
  expect(getSafeNames("../../Op. 10/3: Étude?.pdf")).toEqual(["-..-Op. 10-3- Étude-.pdf"]);
});

test("two students with the same name get separate files", () => {
  expect(getSafeNames("Ana.pdf", "ana.pdf", "Ana.pdf")).toEqual([
    "Ana.pdf",
    "ana (2).pdf",
    "Ana (3).pdf",
  ]);
});

test("a long name is cut to fit a file system and keeps its extension", () => {
  const [fileName = ""] = getSafeNames(`${"𝄞".repeat(300)}.pdf`);
  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  expect(fileName.endsWith("𝄞.pdf")).toBe(true);
});

test("an empty name falls back to the app's", () => {
  expect(getSafeNames(" .csv")).toEqual(["Ledgerline.csv"]);
});
