import type { Notebook } from "../../database/Notebook";
import type { Services } from "../../interfaces/Services";
import { Account } from "../account/Account";
import { SignIn } from "../account/SignIn";
import { RecoveryKeyStore } from "../crypto/RecoveryKeyStore";
import { createInboxStep } from "../inbox/createInboxStep";
import { MediaService } from "../media/MediaService";
import { SyncEngine } from "./SyncEngine";
import { SyncScheduler } from "./SyncScheduler";
import type { SyncStep } from "./SyncStep";

export type SyncPlatform = Pick<
  Services,
  "apiUrl" | "appInfo" | "secrets" | "createCipher" | "connectivity" | "files" | "fileTransfer"
>;

/** Loads the stored session and makes no request. */
export async function createSyncServices(notebook: Notebook, services: SyncPlatform) {
  const recoveryKeys = new RecoveryKeyStore(services.secrets);
  const account = new Account(notebook, recoveryKeys, services);
  const media = new MediaService(notebook, account, services);
  const steps: SyncStep[] = [media, createInboxStep(services.createCipher)];
  const engine = new SyncEngine(notebook, account, steps);
  const signIn = new SignIn({ notebook, account, engine, steps, recoveryKeys, services });
  const scheduler = new SyncScheduler(engine, notebook, services.connectivity);

  await Promise.all([account.loadSession(), engine.loadState()]);
  return {
    recoveryKeys,
    account,
    signIn,
    engine,
    media,
    /** Runs a cycle if possible. Resolves to false if another device may have edits that this one lacks. */
    syncNotebook: async (): Promise<boolean> => {
      const status = account.state.getValue()?.status ?? "signedOut";
      if (status === "signedOut") return true;
      if (!services.connectivity.isOnline()) return false;
      await engine.sync();
      return account.getSession() !== null && engine.state.getValue().failure === null;
    },
    start() {
      // The next launch repeats a failed cleanup.
      media.deleteExpiredScores().catch(() => undefined);
      return scheduler.start();
    },
    handleForeground: () => scheduler.setForeground(true),
    handleBackground: () => scheduler.setForeground(false),
  };
}

export type SyncServices = Awaited<ReturnType<typeof createSyncServices>>;
