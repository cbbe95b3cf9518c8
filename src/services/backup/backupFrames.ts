import { concatBytes } from "@noble/hashes/utils.js";
import { z } from "zod";

import type { FilePath, FileStore } from "../../interfaces/FileStore";
import { idSchema } from "../../models/fields";
import type { RecordVersion } from "../../models/recordVersion";
import { isValidVersion } from "../../models/sync/mergeVersions";
import { CHUNK_BYTE_COUNT } from "../crypto/fileEncryption";
import { BackupError } from "./BackupError";
import { UUID_BYTE_COUNT } from "./backupHeader";

/** A frame is its kind (1 byte), its payload's length (4 bytes, big-endian) and the payload. */
const FRAME_HEADER_BYTE_COUNT = 5;

export const FrameKind = { records: 1, score: 2 } as const;

export interface FileRange {
  path: FilePath;
  offset: number;
  byteCount: number;
}

export interface Frame {
  kind: number;
  payload: FileRange;
}

const versionsSchema = z.array(
  z
    .object({
      id: idSchema,
      type: z.string(),
      data: z.looseObject({}),
      isDeleted: z.boolean(),
      updatedAt: z.int(),
    })
    .refine(isValidVersion),
);

export function appendRecordsFrame(files: FileStore, path: FilePath, versionsJson: string) {
  const payload = new TextEncoder().encode(versionsJson);
  return files.append(
    path,
    concatBytes(buildFrameHeader(FrameKind.records, payload.length), payload),
  );
}

export async function appendScoreFrame(
  files: FileStore,
  path: FilePath,
  mediaId: string,
  score: FileRange,
): Promise<void> {
  const header = buildFrameHeader(FrameKind.score, UUID_BYTE_COUNT + score.byteCount);
  await files.append(path, concatBytes(header, new TextEncoder().encode(mediaId)));
  await appendRange(files, path, score);
}

export async function listFrames(files: FileStore, path: FilePath): Promise<Frame[]> {
  const fileByteCount = (await files.getByteCount(path)) ?? 0;
  const frames: Frame[] = [];
  let offset = 0;
  while (offset + FRAME_HEADER_BYTE_COUNT <= fileByteCount) {
    const header = await files.read(path, offset, FRAME_HEADER_BYTE_COUNT);
    const view = new DataView(header.buffer, header.byteOffset);
    const byteCount = view.getUint32(1);
    offset += FRAME_HEADER_BYTE_COUNT;
    frames.push({ kind: view.getUint8(0), payload: { path, offset, byteCount } });
    offset += byteCount;
  }
  if (offset !== fileByteCount) throw new BackupError("damaged");
  return frames;
}

export async function readRecordsFrame(
  files: FileStore,
  { payload }: Frame,
): Promise<RecordVersion[]> {
  const text = await readText(files, payload);
  try {
    return versionsSchema.parse(JSON.parse(text));
  } catch (cause) {
    throw new BackupError("damaged", { cause });
  }
}

export async function readScoreFrame(files: FileStore, { payload }: Frame) {
  const mediaId = await readText(files, { ...payload, byteCount: UUID_BYTE_COUNT });
  const score: FileRange = {
    path: payload.path,
    offset: payload.offset + UUID_BYTE_COUNT,
    byteCount: payload.byteCount - UUID_BYTE_COUNT,
  };
  return { mediaId, score };
}

/** Holds one chunk in memory at a time. */
export async function appendRange(
  files: FileStore,
  destination: FilePath,
  { path, offset, byteCount }: FileRange,
): Promise<void> {
  for (let copiedCount = 0; copiedCount < byteCount; copiedCount += CHUNK_BYTE_COUNT) {
    const length = Math.min(CHUNK_BYTE_COUNT, byteCount - copiedCount);
    await files.append(destination, await files.read(path, offset + copiedCount, length));
  }
}

function buildFrameHeader(kind: number, byteCount: number): Uint8Array {
  const view = new DataView(new ArrayBuffer(FRAME_HEADER_BYTE_COUNT));
  view.setUint8(0, kind);
  view.setUint32(1, byteCount);
  return new Uint8Array(view.buffer);
}

async function readText(files: FileStore, { path, offset, byteCount }: FileRange) {
  return new TextDecoder().decode(await files.read(path, offset, byteCount));
}
