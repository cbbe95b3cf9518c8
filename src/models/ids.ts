import { parse as parseUuid, v4 as uuidV4, v5 as uuidV5 } from "uuid";

// Stored ids depend on this value: changing it would duplicate every derived record.
const ID_NAMESPACE = parseUuid("6f1d3c52-8a47-4be0-9d15-2c7e5a90b3f4");

export function createId(): string {
  return uuidV4();
}

/** Returns the same UUID on every device, so that two devices store one record instead of two. */
export function deriveId(...parts: string[]): string {
  return uuidV5(parts.join("/"), ID_NAMESPACE);
}
