import type { Database } from "./accountLock";
import { createAccountModel } from "./accounts";
import { createInboxModel } from "./inbox";
import { createLongSignInCodeModel } from "./longSignInCodes";
import { createMediaModel } from "./media";
import { createRecordModel } from "./records";
import { createSessionModel } from "./sessions";
import { createShareCodeModel } from "./shareCodes";
import { createSignInCodeModel } from "./signInCodes";
import type { Models } from "./types";

export function createPostgresModels(database: Database): Models {
  return {
    async checkConnection() {
      await database.pool.query("SELECT 1");
    },
    signInCodes: createSignInCodeModel(database.pool),
    longSignInCodes: createLongSignInCodeModel(database.pool),
    accounts: createAccountModel(database.pool),
    sessions: createSessionModel(database.pool),
    records: createRecordModel(database),
    media: createMediaModel(database),
    shareCodes: createShareCodeModel(database),
    inbox: createInboxModel(database),
  };
}
