import type { z } from "zod";

import type { SqlReader } from "../interfaces/SqlConnection";
import type { Transaction } from "./Notebook";

/** Reads a JSON value that stays on this device; null if `key` was never stored. */
export async function selectDeviceValue<Value>(
  reader: SqlReader,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const [row] = await reader.query<{ value: string }>(
    "SELECT value FROM device_values WHERE key = ?",
    [key],
  );
  return row ? schema.parse(JSON.parse(row.value)) : null;
}

export function storeDeviceValue(
  transaction: Transaction,
  key: string,
  value: unknown,
): Promise<void> {
  return transaction.run("INSERT OR REPLACE INTO device_values (key, value) VALUES (?, ?)", [
    key,
    JSON.stringify(value),
  ]);
}

export function deleteDeviceValue(transaction: Transaction, key: string): Promise<void> {
  return transaction.run("DELETE FROM device_values WHERE key = ?", [key]);
}
