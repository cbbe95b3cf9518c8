import { FakeFileStore } from "../../../test/fakes/FakeFileStore";
import { FakePrinter } from "../../../test/fakes/FakePrinter";
import { FakeSharing } from "../../../test/fakes/FakeSharing";
import { applyTestChanges, createTestNotebook } from "../../../test/support/createTestNotebook";
import { TODAY } from "../../../test/support/recordBuilders";
import { ANA, AUTUMN, BEN, TRIO, WORKED_NOTEBOOK } from "../../../test/support/workedNotebook";
import type { Notebook } from "../../database/Notebook";
import type { AppInfo } from "../../interfaces/AppInfo";
import { updateRecord } from "../../models/recordChange";
import { REPORT_SECTIONS } from "../../models/report";
import { getFormatter } from "../../translations/formatter";
import { exportReports, type ReportExport } from "./exportReports";

let notebook: Notebook;

beforeEach(async () => {
  notebook = await createTestNotebook(WORKED_NOTEBOOK);
});

async function runExport(
  request: Partial<ReportExport>,
  { regionCode = "GB", canCreatePdf = true } = {},
) {
  const files = new FakeFileStore();
  const sharing = new FakeSharing(files);
  const { print, createPdf, documents } = new FakePrinter(files);
  const printer = { print, createPdf: canCreatePdf ? createPdf : null };
  const appInfo: AppInfo = {
    version: "1",
    deviceName: "Phone",
    formFactor: "phone",
    languageTags: [],
    regionCode,
  };
  await exportReports(
    notebook,
    { appInfo, printer, sharing },
    {
      format: "pdf",
      targetIds: [ANA.id],
      termId: AUTUMN.id,
      sections: REPORT_SECTIONS,
      formatter: getFormatter("en", regionCode),
      nameOrder: "lastName",
      today: TODAY,
      ...request,
    },
  );
  const sharedFiles = sharing.sharedFiles.map(({ fileName, bytes }) => ({
    fileName,
    text: Buffer.from(bytes).toString(),
  }));
  return { documents, sharedFiles };
}

test("each student gets a PDF with only their own report", async () => {
  const { sharedFiles } = await runExport({ targetIds: [ANA.id, BEN.id] });

  expect(sharedFiles.map(({ fileName }) => fileName)).toEqual([
    "Ana Abad - Autumn.pdf",
    "Ben Berg - Autumn.pdf",
  ]);
  expect(sharedFiles[1]!.text).toContain("Leads well");
  expect(sharedFiles[1]!.text).not.toContain("Abad");
});

test.each([
  ["ES", "A4"],
  ["US", "Letter"],
])("region %s prints on %s", async (regionCode, expectedSize) => {
  expect((await runExport({}, { regionCode })).documents[0]!.paperSize).toBe(expectedSize);
});

test("markup in names, comments and links stays text in the PDF", async () => {
  const markup = `<img src=x>"&`;
  const concert = WORKED_NOTEBOOK.activity.find(({ type }) => type === "concert")!;
  await applyTestChanges(
    notebook,
    updateRecord("student", ANA.id, { firstName: markup, instrument: markup }),
    updateRecord("group", TRIO.id, { name: markup }),
    updateRecord("termGrade", WORKED_NOTEBOOK.termGrade[0]!.id, { comment: markup }),
    updateRecord("activity", concert.id, { recordingUrl: `https://example.org/"><img>` }),
  );

  const { html } = (await runExport({})).documents[0]!;

  expect(html).not.toContain("<img");
  expect(html).toContain("<h1>&lt;img src=x&gt;&quot;&amp; Abad</h1>");
  expect(html).toContain(`href="https://example.org/&quot;&gt;&lt;img&gt;"`);
});

test("a German CSV has numbers with a decimal comma and ISO dates", async () => {
  const { sharedFiles } = await runExport({ format: "csv", formatter: getFormatter("de", "DE") });

  expect(sharedFiles[0]!.fileName).toBe("Ana Abad - Autumn.csv");
  expect(sharedFiles[0]!.text.split("\r\n")).toEqual(
    expect.arrayContaining([
      "Einzelunterricht;7,5;A steady term",
      "Gesamt;6;1;1;1;85,7",
      "2026-10-05;Unterricht;8;Even bow",
    ]),
  );
});

test("a browser prints all reports in one job", async () => {
  const { documents, sharedFiles } = await runExport(
    { targetIds: [ANA.id, BEN.id] },
    { canCreatePdf: false },
  );

  expect(sharedFiles).toEqual([]);
  expect(documents.map(({ html }) => html.match(/<article>/g)?.length)).toEqual([2]);
});

test("a cancelled export stops and shares nothing", async () => {
  const controller = new AbortController();

  const { documents, sharedFiles } = await runExport({
    targetIds: [ANA.id, BEN.id, TRIO.id],
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(documents.length).toBeLessThan(3);
  expect(sharedFiles).toEqual([]);
});
