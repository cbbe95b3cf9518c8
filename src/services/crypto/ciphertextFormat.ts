/** The first byte of every encrypted record and file. */
export const FORMAT_VERSION = 1;

export class DecryptionError extends Error {
  override name = "DecryptionError";
}

/** The ciphertext was written by a newer version of the app. */
export class UnsupportedFormatError extends Error {
  override name = "UnsupportedFormatError";
}

export function assertFormatVersion(formatVersion: number | undefined): void {
  if (formatVersion === FORMAT_VERSION) return;
  const message = `Ciphertext has formatVersion=${formatVersion}, expected ${FORMAT_VERSION}`;
  const isNewer = formatVersion !== undefined && formatVersion > FORMAT_VERSION;
  throw isNewer ? new UnsupportedFormatError(message) : new DecryptionError(message);
}

const textEncoder = new TextEncoder();

type AdditionalValues = [kind: "record" | "chunk", ...values: (string | number | boolean)[]];

/** `kind` keeps a record's ciphertext from being accepted as a file chunk, and the reverse. */
export function formatAdditionalData(...values: AdditionalValues): string {
  return JSON.stringify([FORMAT_VERSION, ...values]);
}

export function buildAdditionalData(...values: AdditionalValues): Uint8Array {
  return textEncoder.encode(formatAdditionalData(...values));
}
