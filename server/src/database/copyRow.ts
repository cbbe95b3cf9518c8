import type { Pool } from "pg";
import { to as copyTo } from "pg-copy-streams";

// COPY's binary format: an 11-byte signature, flags, and the length of an extension, which is 0.
const HEADER_BYTES = 19;
const FIELD_COUNT_BYTES = 2;
const FIELD_LENGTH_BYTES = 4;

function splitFields(output: Buffer): (Buffer | null)[] {
  let offset = HEADER_BYTES + FIELD_COUNT_BYTES;
  return Array.from({ length: output.readInt16BE(HEADER_BYTES) }, () => {
    const byteLength = output.readInt32BE(offset);
    const start = offset + FIELD_LENGTH_BYTES;
    offset = start + Math.max(0, byteLength);
    return byteLength < 0 ? null : output.subarray(start, offset);
  });
}

/**
 * Returns the fields of the single row of `query` in PostgreSQL's binary format. pg's own results
 * are text, in which a bytea is hex. COPY takes no parameters: escape values with `escapeLiteral`.
 */
export async function copyRow(pool: Pool, query: string): Promise<(Buffer | null)[]> {
  const client = await pool.connect();
  let hasFailed = true;
  try {
    const output = await new Promise<Buffer>((resolve, reject) => {
      const chunks: Buffer[] = [];
      client
        .query(copyTo(`COPY (${query}) TO STDOUT (FORMAT binary)`))
        .on("data", (chunk: Buffer) => chunks.push(chunk))
        .on("end", () => resolve(Buffer.concat(chunks)))
        // The listener stays after "end": the connection can fail before the statement completes.
        .on("error", reject);
    });
    hasFailed = false;
    return splitFields(output);
  } finally {
    client.release(hasFailed);
  }
}
