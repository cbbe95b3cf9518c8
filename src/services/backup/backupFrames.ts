import { isPlainObject } from "es-toolkit";
import { z } from "zod";

import type { FilePath, FileStore, StoredFile } from "../../interfaces/FileStore";
import { idSchema } from "../../models/fields";
import type { RecordData } from "../../models/recordChange";
import type { RecordVersion } from "../../models/recordVersion";
import { isValidVersion } from "../../models/sync/mergeVersions";
import type { EncryptedFileReader } from "../crypto/EncryptedFileReader";
import type { EncryptedFileWriter } from "../crypto/EncryptedFileWriter";
import { BackupError } from "./BackupError";
import { UUID_BYTE_COUNT } from "./backupHeader";

/** A frame is its kind (1 byte), its payload's length (4 bytes, big-endian) and the payload. */
const FRAME_HEADER_BYTE_COUNT = 5;

const FrameKind = { records: 1, score: 2 } as const;

export interface ScoreFrame {
  kind: "score";
  mediaId: string;
  /** Appends the PDF to `path`. Valid until the next frame is requested. */
  appendTo: (files: FileStore, path: FilePath) => Promise<void>;
}

type Frame = { kind: "records"; versions: RecordVersion[] } | ScoreFrame;

const versionsSchema = z.array(
  z
    .object({
      id: idSchema,
      type: z.string(),
      // `z.looseObject` would copy every record.
      data: z.custom<RecordData>(isPlainObject),
      isDeleted: z.boolean(),
      updatedAt: z.int(),
    })
    .refine(isValidVersion),
);

export async function appendRecordsFrame(writer: EncryptedFileWriter, versionsJson: string) {
  const payload = new TextEncoder().encode(versionsJson);
  await writer.append(buildFrameHeader(FrameKind.records, payload.length));
  await writer.append(payload);
}

export async function appendScoreFrame(
  writer: EncryptedFileWriter,
  mediaId: string,
  score: StoredFile,
): Promise<void> {
  await writer.append(buildFrameHeader(FrameKind.score, UUID_BYTE_COUNT + score.byteCount));
  await writer.append(new TextEncoder().encode(mediaId));
  await writer.appendFile(score);
}

export async function* readFrames(reader: EncryptedFileReader): AsyncGenerator<Frame, void> {
  while (!reader.isAtEnd) {
    const header = await reader.read(FRAME_HEADER_BYTE_COUNT);
    const view = new DataView(header.buffer, header.byteOffset);
    const [kind, byteCount] = [view.getUint8(0), view.getUint32(1)];
    const endOffset = reader.offset + byteCount;
    const readPart = () => reader.readPart(endOffset - reader.offset);

    if (kind === FrameKind.records) {
      yield { kind: "records", versions: parseVersions(await reader.read(byteCount)) };
    } else if (kind === FrameKind.score) {
      yield {
        kind: "score",
        mediaId: new TextDecoder().decode(await reader.read(UUID_BYTE_COUNT)),
        async appendTo(files, path) {
          while (reader.offset < endOffset) await files.append(path, await readPart());
        },
      };
    }
    // Authenticates a skipped payload too, so that a restore reports damage anywhere in the file.
    while (reader.offset < endOffset) await readPart();
  }
}

function parseVersions(payload: Uint8Array): RecordVersion[] {
  try {
    return versionsSchema.parse(JSON.parse(new TextDecoder().decode(payload)));
  } catch (cause) {
    throw new BackupError("damaged", { cause });
  }
}

function buildFrameHeader(kind: number, byteCount: number): Uint8Array {
  const view = new DataView(new ArrayBuffer(FRAME_HEADER_BYTE_COUNT));
  view.setUint8(0, kind);
  view.setUint32(1, byteCount);
  return new Uint8Array(view.buffer);
}
