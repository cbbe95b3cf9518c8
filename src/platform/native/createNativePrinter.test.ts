import { printAsync, printToFileAsync } from "expo-print";
import { Platform } from "react-native";

import { deleteAllFiles } from "../../../test/fakes/fakeExpoFileSystem";
import { createSystemDialogs } from "../common/createSystemDialogs";
import { createNativePrinter } from "./createNativePrinter";
import { nativeFileStore, resolveFile } from "./nativeFileStore";

jest.mock("react-native", () => ({ Platform: { OS: "ios" } }));
jest.mock("expo-file-system", () =>
  jest.requireActual<object>("../../../test/fakes/fakeExpoFileSystem"),
);
jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock("expo-asset", () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: mockFontUri }) }) },
}));
jest.mock("../../theme/fonts", () => ({ FONT_SOURCES: {} }));

const HTML = "<!doctype html><p>Report</p>";
const printer = createNativePrinter(createSystemDialogs());
let mockFontUri: string;

function writeCacheFile(name: string): string {
  const file = resolveFile(`temporary/${name}`);
  file.write(Uint8Array.of(1, 2, 3));
  return file.uri;
}

async function getPrintOptions(os: "ios" | "android") {
  jest.replaceProperty(Platform, "OS", os);
  await printer.print(HTML, "A4");
  return jest.mocked(printAsync).mock.lastCall![0];
}

beforeEach(() => {
  mockFontUri = writeCacheFile("font.ttf");
});
afterEach(deleteAllFiles);

test("iOS gets A4 with its margins as an option", async () => {
  const options = await getPrintOptions("ios");
  expect(options).toMatchObject({ width: 595, height: 842, margins: { top: 42, left: 42 } });
  expect(options.html).not.toContain("@page");
});

test("Android gets its margins as CSS", async () => {
  const options = await getPrintOptions("android");
  expect(options.html).toContain("@page { size: A4; margin: 42pt; }");
  expect(options.margins).toBeUndefined();
});

test("fonts are embedded after the doctype", async () => {
  const { html } = await getPrintOptions("ios");
  expect(html).toMatch(/^<!doctype html>.*url\("data:font\/ttf;base64,AQID"\)/);
});

test("closing the print dialog on iOS is no error", async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(new Error("Printing did not complete"));
  await expect(printer.print(HTML, "A4")).resolves.toBeUndefined();
});

test("a failed print job rejects", async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(new Error("Printing job encountered an error"));
  await expect(printer.print(HTML, "A4")).rejects.toThrow("encountered an error");
});

test("a created PDF is readable through the file store", async () => {
  const uri = writeCacheFile("printed.pdf");
  jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });
  expect(await nativeFileStore.getByteCount(await printer.createPdf!(HTML, "Letter"))).toBe(3);
});
