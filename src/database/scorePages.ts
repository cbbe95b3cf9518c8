import { z } from "zod";

import type { SqlReader } from "../interfaces/SqlConnection";
import { selectDeviceValue, storeDeviceValue } from "./deviceValues";
import type { Transaction } from "./Notebook";

const KEY_PREFIX = "scorePage/";

/** The page last viewed on this device; 1 for a score that was never opened. */
export async function selectScorePage(reader: SqlReader, scoreId: string): Promise<number> {
  return (await selectDeviceValue(reader, KEY_PREFIX + scoreId, z.number())) ?? 1;
}

export function storeScorePage(
  transaction: Transaction,
  { scoreId, pageNumber }: { scoreId: string; pageNumber: number },
): Promise<void> {
  return storeDeviceValue(transaction, KEY_PREFIX + scoreId, pageNumber);
}
