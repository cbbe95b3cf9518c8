import { FakeDocumentPicker } from "../../../test/fakes/FakeDocumentPicker";
import { FakeFileStore } from "../../../test/fakes/FakeFileStore";
import { createDevicePair } from "../../../test/support/createTestDevice";
import { buildFakePdf } from "../../../test/support/pdfSamples";
import { setUpStandInApi } from "../../../test/support/standInApi";
import { buildPiece } from "../../models/piece";
import { updateRecord } from "../../models/recordChange";
import { CHUNK_BYTE_COUNT } from "../crypto/encryptedFile";
import { getScorePath } from "../media/scoreFiles";
import { pickScore, storeScore } from "./attachScore";
import { MAX_SCORE_BYTE_COUNT } from "./validateScoreFile";

const getApi = setUpStandInApi();

async function pickFile(content: Uint8Array | string, files = new FakeFileStore()) {
  const picker = new FakeDocumentPicker(files);
  picker.enqueueFile("score.pdf", content);
  const score = await pickScore({ files, pickDocument: picker.pickDocument });
  return { files, score: score! };
}

test.each([
  ["one byte over the limit", Buffer.alloc(MAX_SCORE_BYTE_COUNT + 1, "%PDF-"), "tooLarge"],
  ["that is only named like a PDF", "<html></html>", "notPdf"],
  ["that is empty", "", "notPdf"],
])("a file %s is refused and not kept", async (_description, content, refusal) => {
  const { files, score } = await pickFile(content);

  expect(score.refusal).toBe(refusal);
  expect(await files.list("temporary")).toEqual([]);
});

test("a PDF with binary data before its signature is accepted", async () => {
  const { score } = await pickFile(Buffer.from(`\xff\xfe\0${buildFakePdf(1)}`, "latin1"));

  expect(score.refusal).toBeNull();
});

test("storing a score again after a failed save keeps it", async () => {
  const { files, score } = await pickFile(buildFakePdf(1));

  await storeScore(files, score);
  await storeScore(files, score);

  expect(await files.getByteCount(getScorePath(score.mediaId))).toBe(score.byteCount);
});

test("a PDF of exactly 50 MB reaches a second device without being read whole", async () => {
  const piece = buildPiece({ title: "Symphony No. 8" });
  const { phone, tablet } = await createDevicePair(getApi(), { piece: [piece] });
  const content = Buffer.alloc(MAX_SCORE_BYTE_COUNT, "%PDF-");
  const readSpy = jest.spyOn(FakeFileStore.prototype, "read");

  const { files, score } = await pickFile(content, phone.services.files as FakeFileStore);
  await storeScore(files, score);
  await phone.write(updateRecord("piece", piece.id, { pdfRef: score.mediaId }));
  await phone.sync();
  await tablet.sync();
  await tablet.media.ensureScore(score.mediaId);

  const tabletFiles = tablet.services.files as FakeFileStore;
  expect(content.equals(tabletFiles.getBytes(getScorePath(score.mediaId)))).toBe(true);
  const readLengths = readSpy.mock.calls.map(([, , length]) => length);
  expect(Math.max(...readLengths)).toBeLessThan(2 * CHUNK_BYTE_COUNT);
}, 60_000);
