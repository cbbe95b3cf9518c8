import { FakeConnectivity } from "../../../test/fakes/FakeConnectivity";
import { FakeFileStore } from "../../../test/fakes/FakeFileStore";
import { buildFakePdf } from "../../../test/support/pdfSamples";
import type { FileTransfer } from "../../interfaces/FileTransfer";
import { buildPiece } from "../../models/piece";
import { downloadLinkedScore } from "./downloadLinkedScore";
import { findScoreSource } from "./scoreSource";
import { MAX_SCORE_BYTE_COUNT } from "./validateScoreFile";

const link = "https://scores.example.org/syrinx.pdf";
const path = "temporary/syrinx.pdf";

function setUpDownload() {
  const files = new FakeFileStore();
  const connectivity = new FakeConnectivity();
  const download: jest.MockedFunction<FileTransfer["download"]> = jest.fn();
  const services = { files, connectivity, fileTransfer: { download, upload: jest.fn() } };
  return {
    ...services,
    download,
    respondWith: (content: string) =>
      download.mockImplementation(async () => {
        await files.write(path, Buffer.from(content));
        return { status: 200, body: "" };
      }),
    openLink: () =>
      downloadLinkedScore(services, {
        link,
        path,
        controller: new AbortController(),
        onProgress: jest.fn(),
      }),
  };
}

test("a link is downloaded only once", async () => {
  const { respondWith, openLink, download } = setUpDownload();
  respondWith(buildFakePdf(2));

  expect([await openLink(), await openLink()]).toEqual(["ready", "ready"]);
  expect(download).toHaveBeenCalledTimes(1);
});

test("a web page in place of the PDF is refused and not cached", async () => {
  const { respondWith, openLink, files } = setUpDownload();
  respondWith("<html>Your download starts soon</html>");

  expect(await openLink()).toBe("notPdf");
  expect(await files.getByteCount(path)).toBeNull();
});

test("an HTTP error is a failed link", async () => {
  const { download, openLink } = setUpDownload();
  download.mockResolvedValue({ status: 404, body: "" });

  expect(await openLink()).toBe("linkFailed");
});

test("a network failure without a connection is reported as offline", async () => {
  const { download, openLink, connectivity } = setUpDownload();
  download.mockRejectedValue(new Error("Network request failed"));
  connectivity.setOnline(false);

  expect(await openLink()).toBe("offline");
});

test.each([
  ["announces", 1, MAX_SCORE_BYTE_COUNT + 1],
  ["passes", MAX_SCORE_BYTE_COUNT + 1, null],
])("a download is aborted once it %s 50 MB", async (_verb, byteCount, totalByteCount) => {
  const { download, openLink } = setUpDownload();
  download.mockImplementation(async ({ onProgress, signal }) => {
    onProgress?.(byteCount, totalByteCount);
    signal?.throwIfAborted();
    return { status: 200, body: "" };
  });

  expect(await openLink()).toBe("tooLarge");
});

test("the viewer has no source for a link that the piece does not list", () => {
  expect(findScoreSource(buildPiece({ links: [link] }), "https://example.org/a.pdf")).toBeNull();
});
