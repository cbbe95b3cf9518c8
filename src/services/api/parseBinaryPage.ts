import { bytesToHex } from "@noble/hashes/utils.js";

import type { BinaryRecord } from "../../models/sync/encryptedRecord";
import type { components } from "./generated/schema";

const LENGTH_BYTE_COUNT = 4;
const ID_BYTE_COUNT = 16;
const TIME_BYTE_COUNT = 8;

export type PullPosition = Omit<components["schemas"]["PullResponse"], "records">;

export interface PulledPage extends PullPosition {
  records: BinaryRecord[];
}

/** Reads the binary body of `GET /sync`. It ends with JSON, so a truncated `body` throws. */
export function parseBinaryPage(body: Uint8Array): PulledPage {
  const view = new DataView(body.buffer, body.byteOffset, body.byteLength);
  const recordsEnd = LENGTH_BYTE_COUNT + view.getUint32(0);
  const position = JSON.parse(new TextDecoder().decode(body.subarray(recordsEnd))) as PullPosition;

  const records: BinaryRecord[] = [];
  let offset = LENGTH_BYTE_COUNT;
  while (offset < recordsEnd) {
    const timeOffset = offset + ID_BYTE_COUNT;
    const lengthOffset = timeOffset + TIME_BYTE_COUNT;
    const ciphertextOffset = lengthOffset + LENGTH_BYTE_COUNT;
    const endOffset = ciphertextOffset + view.getUint32(lengthOffset);
    records.push({
      id: formatUuid(body.subarray(offset, timeOffset)),
      updatedAt: Number(view.getBigUint64(timeOffset)),
      ciphertext: body.subarray(ciphertextOffset, endOffset),
    });
    offset = endOffset;
  }
  return { ...position, records };
}

/** Unlike `stringify` of uuid, accepts any version and variant, as the server does. */
function formatUuid(bytes: Uint8Array): string {
  const hex = bytesToHex(bytes);
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`;
}
