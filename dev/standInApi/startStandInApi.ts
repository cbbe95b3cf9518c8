import { randomUUID } from "node:crypto";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import express, { type RequestHandler } from "express";
import { storeCompanionItem } from "../../server/src/controllers/companion";
import { authenticateCompanion } from "../../server/src/middleware/authentication";
import { handleErrors, rejectUnknownRoute } from "../../server/src/middleware/errorHandler";
import { validateInput } from "../../server/src/middleware/validation";
import type { Models } from "../../server/src/models/types";
import { createApiRouter } from "../../server/src/routes";
import { companionItemSchema } from "../../server/src/schemas/companion";
import type { Services, SignInCodeMessage } from "../../server/src/services";
import { createAccountModel, createSessionModel, createSignInCodeModel } from "./accountModels";
import {
  createInboxModel,
  createMediaModel,
  createRecordModel,
  createShareCodeModel,
} from "./contentModels";
import { cloneState, type State } from "./state";

export interface StandInApi {
  url: string;
  /** Oldest first. */
  sentMessages: SignInCodeMessage[];
  /** The last sign-in code sent to `email`. */
  getSignInCode: (email: string) => string;
  /** Runs before every route, to fail, delay or drop requests. Null removes it. */
  setInterceptor: (interceptor: RequestHandler | null) => void;
  /** Makes every token invalid, so that the next request gets 401. */
  deleteSessions: () => void;
  createBackup: () => State;
  /** Does what an operator does: restores the data, then changes every account's epoch. */
  restoreBackup: (backup: State) => void;
  close: () => Promise<void>;
}

function createMemoryModels(state: State): Models {
  return {
    checkConnection: async () => {},
    signInCodes: createSignInCodeModel(),
    // Without rate limits no long code is issued.
    longSignInCodes: { addCode: async () => false, deleteCode: async () => false },
    accounts: createAccountModel(state),
    sessions: createSessionModel(state),
    records: createRecordModel(state),
    media: createMediaModel(state),
    shareCodes: createShareCodeModel(state),
    inbox: createInboxModel(state),
  };
}

/** Takes `{ shareCode, text }` and responds with the `{ id }` under which the reply is read. */
function injectQuestion(models: Models): RequestHandler {
  return async (request, response) => {
    const { shareCode = "", text } = request.body as { shareCode?: string; text?: string };
    const item = validateInput(companionItemSchema, {
      id: randomUUID(),
      kind: "question",
      payload: { date: new Date().toISOString().slice(0, 10), text },
    });
    await storeCompanionItem(models, await authenticateCompanion(models, shareCode), item);
    response.status(201).json({ id: item.id });
  };
}

/** Serves the server's routes from in-memory maps on a free port, without rate limits or a quota. */
export async function startStandInApi(): Promise<StandInApi> {
  const state: State = { accounts: new Map() };
  const sentMessages: SignInCodeMessage[] = [];
  const services: Services = {
    models: createMemoryModels(state),
    mailer: { sendSignInCode: async (message) => void sentMessages.push(message) },
    rateLimiter: {
      consume: async () => {},
      checkCapacity: async () => {},
      reset: async () => {},
    },
    authSecret: randomUUID(),
  };
  let interceptor: RequestHandler | null = null;

  const app = express()
    .set("etag", false)
    .use((request, response, next) => (interceptor ? interceptor(request, response, next) : next()))
    .post("/stand-in/questions", express.json(), injectQuestion(services.models))
    .use(createApiRouter(services), rejectUnknownRoute)
    .use(handleErrors(console.error));
  const server = createServer(app);
  await new Promise<void>((resolve) => server.listen(0, "127.0.0.1", resolve));

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    sentMessages,
    getSignInCode(email) {
      const message = sentMessages.findLast((sent) => sent.email === email);
      if (!message) throw new Error(`No sign-in code was sent to ${email}`);
      return message.code;
    },
    setInterceptor(handler) {
      interceptor = handler;
    },
    deleteSessions: () => state.accounts.forEach((account) => account.sessions.clear()),
    createBackup: () => cloneState(state),
    restoreBackup(backup) {
      state.accounts = cloneState(backup).accounts;
      for (const account of state.accounts.values()) {
        account.epoch = randomUUID();
        account.deletionScheduledAt = null;
        account.receipts.clear();
      }
    },
    close() {
      const closed = new Promise<void>((resolve) => server.close(() => resolve()));
      server.closeAllConnections();
      return closed;
    },
  };
}
