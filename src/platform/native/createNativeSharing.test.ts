import { readFileSync } from "node:fs";
import path from "node:path";

import { shareAsync } from "expo-sharing";
import Share from "react-native-share";

import { deleteAllFiles } from "../../../test/fakes/fakeExpoFileSystem";
import { createSystemDialogs } from "../common/createSystemDialogs";
import { createNativeSharing } from "./createNativeSharing";
import { nativeFileStore } from "./nativeFileStore";

jest.mock("expo-file-system", () =>
  jest.requireActual<object>("../../../test/fakes/fakeExpoFileSystem"),
);
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-share", () => ({ open: jest.fn() }));

const REPORT = {
  path: "temporary/report",
  fileName: "Lucía 2026/27.pdf",
  mimeType: "application/pdf",
} as const;

const systemDialogs = createSystemDialogs();
const sharing = createNativeSharing(systemDialogs);

beforeEach(async () => {
  jest.resetAllMocks();
  await nativeFileStore.write(REPORT.path, new TextEncoder().encode("report"));
});
afterEach(deleteAllFiles);

test("one file is shared as a copy under its readable name", async () => {
  await sharing.shareFiles([REPORT]);
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect(path.basename(uri)).toBe("Lucía 2026-27.pdf");
  expect(readFileSync(uri, "utf8")).toBe("report");
  expect(options).toEqual({ mimeType: "application/pdf" });
});

test("bytes are shared as a file under their readable name", async () => {
  const bytes = new TextEncoder().encode("a,b");
  await sharing.shareFiles([{ bytes, fileName: "Students 2026/27.csv", mimeType: "text/csv" }]);
  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  expect(path.basename(uri)).toBe("Students 2026-27.csv");
  expect(readFileSync(uri, "utf8")).toBe("a,b");
});

test("several files of one name open one share sheet, and cancelling it is no error", async () => {
  await sharing.shareFiles([REPORT, REPORT]);
  expect(Share.open).toHaveBeenCalledWith({
    urls: [expect.stringMatching(/27\.pdf$/), expect.stringMatching(/27 \(2\)\.pdf$/)],
    failOnCancel: false,
  });
});

test("a file can be shared twice", async () => {
  await sharing.shareFiles([REPORT]);
  await sharing.shareFiles([REPORT]);
  expect(shareAsync).toHaveBeenCalledTimes(2);
});

test("the share sheet counts as a system dialog, so the app does not lock behind it", async () => {
  let wasDialogOpen = false;
  jest.mocked(shareAsync).mockImplementation(async () => {
    wasDialogOpen = systemDialogs.isOpen();
  });
  await sharing.shareFiles([REPORT]);
  expect(wasDialogOpen).toBe(true);
});
