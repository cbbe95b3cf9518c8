import { deleteInboxCursor } from "../../database/inbox/envelopes";
import { resetReplyDeliveries } from "../../database/inbox/replies";
import { resetShareCodeStates } from "../../database/inbox/shareCodes";
import type { CreateCipher } from "../../interfaces/Cipher";
import type { SyncStep } from "../sync/SyncStep";
import { pullInbox } from "./pullInbox";
import { pushReplies } from "./pushReplies";
import { pushShareCodes } from "./pushShareCodes";

export function createInboxStep(createCipher: CreateCipher): SyncStep {
  return {
    async run(context) {
      await pushShareCodes(context);
      await pullInbox(context, createCipher);
      await pushReplies(context, createCipher);
    },
    async reset(transaction) {
      await deleteInboxCursor(transaction);
      await resetShareCodeStates(transaction);
      await resetReplyDeliveries(transaction);
    },
  };
}
