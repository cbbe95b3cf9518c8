import { randomBytes } from "node:crypto";

import {
  createDevicePair,
  createTestDevice,
  syncInOrder,
  type TestDevice,
} from "../../../test/support/createTestDevice";
import { dropRequest, interceptOnce, setUpStandInApi } from "../../../test/support/standInApi";
import { createId } from "../../models/ids";
import { buildPiece } from "../../models/piece";
import { createRecord, updateRecord } from "../../models/recordChange";
import { CHUNK_BYTE_COUNT } from "../crypto/encryptedFile";
import { UNUSED_SCORE_RETENTION_MS } from "./MediaService";
import { getScorePath } from "./scoreFiles";

const getApi = setUpStandInApi();
const piece = buildPiece({ title: "Chaconne" });
const mediaId = createId();
const scoreBytes = Buffer.concat([Buffer.from("%PDF-1.7"), randomBytes(1.5 * CHUNK_BYTE_COUNT)]);

async function createPairWithScore() {
  const devices = await createDevicePair(getApi(), { piece: [piece] });
  await devices.phone.services.files.write(getScorePath(mediaId), scoreBytes);
  await devices.phone.write(updateRecord("piece", piece.id, { pdfRef: mediaId }));
  return devices;
}

async function detachScore(device: TestDevice) {
  await device.sync();
  await device.write(updateRecord("piece", piece.id, { pdfRef: null }));
  await device.sync();
}

function getServerScore(): Buffer | undefined {
  const [account] = getApi().createBackup().accounts.values();
  return account?.media.get(mediaId);
}

const getScoreSize = ({ services }: TestDevice) =>
  services.files.getByteCount(getScorePath(mediaId));

afterEach(() => jest.restoreAllMocks());

test("a score attached on one device opens on another, encrypted in between", async () => {
  const { phone, tablet } = await createPairWithScore();
  await syncInOrder(phone, tablet);
  expect(await getScoreSize(tablet)).toBeNull();

  expect(await tablet.media.ensureScore(mediaId)).toBe("ready");

  const bytes = await tablet.services.files.read(getScorePath(mediaId), 0, 2 * CHUNK_BYTE_COUNT);
  expect(scoreBytes.equals(bytes)).toBe(true);
  expect(getServerScore()?.includes("%PDF-1.7")).toBe(false);
  expect(await tablet.services.files.list("temporary")).toEqual([]);
});

test("a download reports its progress", async () => {
  const { phone, tablet } = await createPairWithScore();
  await phone.sync();
  const { transfers } = tablet.media;
  const states: unknown[] = [];
  transfers.subscribe(() => states.push(transfers.getValue()[mediaId]));

  await tablet.media.ensureScore(mediaId);

  expect(states.slice(-2)).toEqual([{ status: "downloading", fraction: 1 }, undefined]);
});

test("a score that was never uploaded is not found", async () => {
  const { tablet } = await createPairWithScore();

  expect(await tablet.media.ensureScore(mediaId)).toBe("notFound");
});

test("a download without a connection reports offline", async () => {
  const { tablet } = await createPairWithScore();
  getApi().setInterceptor(dropRequest);

  expect(await tablet.media.ensureScore(mediaId)).toBe("offline");
});

test("a truncated download leaves no score", async () => {
  const { phone, tablet } = await createPairWithScore();
  await phone.sync();
  getApi().setInterceptor((_request, response) => response.send(getServerScore()?.subarray(0, -1)));

  expect(await tablet.media.ensureScore(mediaId)).toBe("failed");
  expect(await getScoreSize(tablet)).toBeNull();
});

test("an interrupted upload is repeated by the next sync", async () => {
  const { phone } = await createPairWithScore();
  interceptOnce(getApi(), "PUT /media", dropRequest);
  await phone.sync();
  expect(getServerScore()).toBeUndefined();

  await phone.sync();

  expect(getServerScore()).toBeDefined();
});

test("a failed upload is reported with its cause until it succeeds", async () => {
  const { phone } = await createPairWithScore();
  interceptOnce(getApi(), "PUT /media", dropRequest);

  await phone.sync();
  const transfers = phone.media.transfers.getValue();
  await phone.sync();

  expect(transfers).toEqual({ [mediaId]: { status: "uploadFailed", failure: "unreachable" } });
  expect(phone.media.transfers.getValue()).toEqual({});
});

test("a score whose upload always fails does not block another", async () => {
  const { phone, tablet } = await createPairWithScore();
  const otherPiece = buildPiece({ title: "Sarabande", pdfRef: createId() });
  await phone.services.files.write(getScorePath(otherPiece.pdfRef!), scoreBytes);
  await phone.write(createRecord("piece", otherPiece));
  const [failingId, otherId] = [mediaId, otherPiece.pdfRef!].sort();
  getApi().setInterceptor((request, response, next) =>
    request.path.endsWith(failingId!) ? dropRequest(request, response, next) : next(),
  );

  await syncInOrder(phone, phone);

  expect(await tablet.media.ensureScore(otherId!)).toBe("ready");
});

test("a download to a full device is not reported as offline", async () => {
  const { tablet } = await createPairWithScore();
  jest
    .spyOn(tablet.services.fileTransfer, "download")
    .mockRejectedValue(new Error("write failed: ENOSPC (No space left on device)"));

  expect(await tablet.media.ensureScore(mediaId)).toBe("failed");
});

test.each([
  ["media_too_large", "tooLarge"],
  ["quota_exceeded", "quotaExceeded"],
])("an upload refused with %s is reported as %s", async (code, status) => {
  const { phone } = await createPairWithScore();
  interceptOnce(getApi(), "PUT /media", (request, response) =>
    request.resume().on("end", () => response.status(413).json({ code })),
  );

  await phone.sync();

  expect(phone.media.transfers.getValue()).toEqual({ [mediaId]: { status } });
});

test("a score that a server restore lost is uploaded again", async () => {
  const { phone } = await createPairWithScore();
  const backup = getApi().createBackup();
  await phone.sync();

  getApi().restoreBackup(backup);
  await phone.sync();

  expect(await (await createTestDevice(getApi())).media.ensureScore(mediaId)).toBe("ready");
});

test("an unused score is deleted only after the retention period", async () => {
  const { phone } = await createPairWithScore();
  await detachScore(phone);
  await phone.media.deleteExpiredScores();
  expect([await getScoreSize(phone), getServerScore()?.length]).toEqual([
    scoreBytes.length,
    expect.any(Number),
  ]);

  jest.spyOn(Date, "now").mockReturnValue(Date.now() + UNUSED_SCORE_RETENTION_MS);
  await phone.media.reset();
  await phone.media.deleteExpiredScores();
  await phone.sync();

  expect([await getScoreSize(phone), getServerScore()]).toEqual([null, undefined]);
});

test("removing unused scores frees the device and the server at once", async () => {
  const { phone } = await createPairWithScore();
  await detachScore(phone);

  await phone.media.deleteUnusedScores();
  await phone.sync();

  expect([await getScoreSize(phone), getServerScore()]).toEqual([null, undefined]);
});

test("an account that is too full to accept edits can still remove unused scores", async () => {
  const { phone } = await createPairWithScore();
  await phone.sync();
  getApi().setInterceptor((request, response, next) =>
    request.method === "POST" && getServerScore()
      ? response.status(413).json({ code: "quota_exceeded" })
      : next(),
  );
  await phone.write(updateRecord("piece", piece.id, { pdfRef: null }));

  await phone.media.deleteUnusedScores();
  await phone.trySync();
  await phone.trySync();

  expect([getServerScore(), await phone.getPendingCount()]).toEqual([undefined, 0]);
});

test("a score that a replaced edit refers to is not unused", async () => {
  const { phone, tablet } = await createPairWithScore();
  jest.spyOn(Date, "now").mockReturnValue(Date.now() + 1_000);
  await tablet.write(updateRecord("piece", piece.id, { pdfRef: createId() }));

  await syncInOrder(tablet, phone);

  expect(await phone.getReplacedEdits()).toHaveLength(1);
  expect(await phone.media.listUnusedScores()).toEqual([]);
});
