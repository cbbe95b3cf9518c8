import { buildCsvPreview } from "../../../../dev/buildCsvPreview";
import type { ImportEntity } from "./importFields";
import { MAX_FILE_BYTE_COUNT, MAX_ROW_COUNT } from "./readTable";

function previewFile(content: string | Uint8Array, entity: ImportEntity = "students") {
  return buildCsvPreview(Buffer.from(content), entity, "en");
}

const HEADER = "First name,Last name,Phone";
const ROW = "Zoé,Marín,0600 11";

test.each([
  ["commas", `${HEADER}\n${ROW}`, 2],
  ["semicolons", `${HEADER}\r\n${ROW}`.replaceAll(",", ";"), 2],
  ["tabs", `${HEADER}\n${ROW}`.replaceAll(",", "\t"), 2],
  ["pipes", `${HEADER}\r${ROW}`.replaceAll(",", "|"), 2],
  ["a byte order mark", `\uFEFF${HEADER}\n${ROW}`, 2],
  ["a sep= line", `sep=,\r\n${HEADER}\r\n${ROW}`, 2],
  ["title rows", `Students\nPrinted; 3 May\n\n${HEADER}\n${ROW}`, 5],
  ["empty rows", `${HEADER}\n,,\n\n---,---,---\n${ROW}\n,,\n`, 5],
  ["trailing separators", `${HEADER},\n${ROW},,,`, 2],
  ["capital headers", `${HEADER.toUpperCase()}\n${ROW}`, 2],
  ["decomposed accents", `${HEADER}\n${ROW}`.normalize("NFD"), 2],
  ["spaces before quotes", `${HEADER}\n"Zoé", "Marín", "0600 11"`, 2],
  ["Markdown fences", ["```csv", HEADER, ROW, "```"].join("\n"), 3],
  ["an Excel text formula", `${HEADER}\nZoé,Marín,="0600 11"`, 2],
])("a file with %s gives the same student", (_description, content, rowNumber) => {
  expect(previewFile(content)).toMatchObject({
    students: [{ rowNumber, firstName: "Zoé", lastName: "Marín", phone: "0600 11" }],
    skippedRows: [],
  });
});

test("a multi-line cell counts as one row", () => {
  expect(previewFile('Name,Notes\nAda,"Left-handed\r\nShy"\nBen,').students).toMatchObject([
    { rowNumber: 2, notes: "Left-handed\nShy" },
    { rowNumber: 3 },
  ]);
});

test("a single column of 'Surname, Name' is not split at its commas", () => {
  expect(previewFile("Student\nMarín, Zoé\nByrne, Ada").students).toMatchObject([
    { firstName: "Zoé", lastName: "Marín" },
    { firstName: "Ada", lastName: "Byrne" },
  ]);
});

test("quotes in an unquoted tab-separated file are part of the text", () => {
  expect(previewFile('Title\tComposer\n"Trout" Quintet\tSchubert', "pieces").pieces).toMatchObject([
    { title: '"Trout" Quintet', composer: "Schubert" },
  ]);
});

test.each([
  ["invalidUtf8", Buffer.from("Name\nZoé", "latin1")],
  ["invalidUtf8", Buffer.from("\uFEFFName\nZoe", "utf16le")],
  ["notText", Buffer.from("Name\nZoe", "utf16le")],
  ["workbook", Buffer.from([0x50, 0x4b, 0x03, 0x04, 0x14])],
  ["noHeader", "Ada,Byrne,Grade 4\nBen,Ito,Grade 2"],
  ["noRows", HEADER],
  ["noRows", ""],
  ["unbalancedQuotes", 'Name,Notes\nAda,"open\nBen,'],
  ["tooLarge", new Uint8Array(MAX_FILE_BYTE_COUNT + 1)],
  ["tooManyRows", `Name${"\nAda".repeat(MAX_ROW_COUNT + 1)}`],
  ["tooManyColumns", `Name${",x".repeat(500)}\nAda`],
])("a file is refused as %s", (reason, content) => {
  expect(previewFile(content)).toMatchObject({ outcome: "refusal", reason });
});

test("a file at the row limit is read to its end", () => {
  const rows = Array.from({ length: MAX_ROW_COUNT }, (_, index) => `Etude ${index}`);

  expect(previewFile(`Title\n${rows.join("\n")}`, "pieces").pieces).toHaveLength(MAX_ROW_COUNT);
});

test("a misplaced quote is reported with its row", () => {
  expect(previewFile('Name,Notes\nAda,\nBen,"open').message).toContain("row 3");
});

test.each([
  ["missingName", ",2012-01-01,,"],
  ["missingName", "#REF!,2012-01-01,,"],
  ["invalidBirthDate", "Ben,31/04/2012,,"],
  ["invalidBirthDate", "Ben,2999-01-01,,"],
  ["invalidEmail", "Ben,,ben at home,"],
  ["invalidPhone", "Ben,,,3.46E+10"],
  ["damagedText", "Zo\uFFFD,,,"],
  ["textTooLong", `${"x".repeat(10_001)},,,`],
  ["extraCells", "Ito, Ben,,,0600"],
  ["notARecord", "Total: 1,,,"],
  ["notARecord", "Page 1 of 2,,,"],
  ["notARecord", "Name,DOB,Email,Phone"],
  ["duplicate", " ADA  BYRNE ,,,"],
])("a row is skipped as %s and the others are kept", (reason, row) => {
  expect(previewFile(`Name,DOB,Email,Phone\nAda Byrne,,,\n${row}`)).toMatchObject({
    students: [{ firstName: "Ada" }],
    skippedRows: [{ rowNumber: 3, reason }],
  });
});

test("namesakes with another birth date or accent are not duplicates", () => {
  const preview = previewFile(
    "Name,DOB\nAna Peña,2012-01-01\nAna Peña,2013-01-01\nAna Pena,2012-01-01",
  );

  expect(preview.students).toHaveLength(3);
});

test("pieces without a composer are told apart by their links", () => {
  const preview = previewFile(
    "name,link\nSonata,https://example.org/1\nSonata,www.example.org/2",
    "pieces",
  );

  expect(preview.pieces).toMatchObject([
    { links: ["https://example.org/1"] },
    { links: ["https://www.example.org/2"] },
  ]);
});

test("an optional column in a form of its own is left out instead of costing every row", () => {
  expect(previewFile("Title,Difficulty\nMinuet,easy", "pieces")).toMatchObject({
    pieces: [{ title: "Minuet" }],
    skippedRows: [],
  });
});

test("guardians are read from mother and father columns", () => {
  const preview = previewFile("Nombre;Madre;Teléfono padre\nLeo;Eva Sanz;+34 600 000 001");

  expect(preview.students?.[0]?.guardians).toEqual([
    { name: "Eva Sanz", relation: "Madre" },
    { name: "Padre", relation: "Padre", phone: "+34 600 000 001" },
  ]);
});

test("no-break spaces in a name become plain spaces", () => {
  expect(previewFile("Student\nSanz\u00A0Gil,\u00A0Leo").students).toMatchObject([
    { firstName: "Leo", lastName: "Sanz Gil" },
  ]);
});

test("two surname columns are joined", () => {
  expect(previewFile("Apellido 1;Apellido 2;Nombre\nSanz;Gil;Leo").students).toMatchObject([
    { firstName: "Leo", lastName: "Sanz Gil" },
  ]);
});

test("a header that names the last name first decides how names are split", () => {
  expect(previewFile("Cognome e nome\nDe Rosa Anna Maria").students).toMatchObject([
    { firstName: "Anna Maria", lastName: "De Rosa" },
  ]);
});

test("weekly classes are read in any of the languages", () => {
  const preview = previewFile('Name,Schedule\nAda,"Mon 17:00-17:45 (Room 3), jeudi 9h30"');

  expect(preview.students?.[0]?.classSlots).toEqual([
    { weekday: 1, startTime: "17:00", durationMin: 45, room: "Room 3" },
    { weekday: 4, startTime: "09:30", durationMin: 60 },
  ]);
});
