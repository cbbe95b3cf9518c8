import { z } from "zod";

import type { SqlReader } from "../../interfaces/SqlConnection";
import { selectDeviceValue, storeDeviceValue } from "../deviceValues";
import type { Transaction } from "../Notebook";

const ACCOUNT_KEY = "linkedAccount";

const linkedAccountSchema = z.object({
  accountId: z.string(),
  email: z.string(),
  sessionId: z.string(),
  /** "expired": the server refused the session, and the teacher has to sign in again. */
  status: z.enum(["signedIn", "expired", "signedOut"]),
});

/** The account that this notebook last synced with. It is kept after signing out. */
export type LinkedAccount = z.infer<typeof linkedAccountSchema>;

export function selectLinkedAccount(reader: SqlReader): Promise<LinkedAccount | null> {
  return selectDeviceValue(reader, ACCOUNT_KEY, linkedAccountSchema);
}

export function storeLinkedAccount(
  transaction: Transaction,
  account: LinkedAccount,
): Promise<void> {
  return storeDeviceValue(transaction, ACCOUNT_KEY, account);
}
