import {
  createTestDevice,
  TEST_EMAIL,
  TEST_RECOVERY_KEY,
  type TestDevice,
} from "../../support/createTestDevice";
import type { TestRecords } from "../../support/createTestNotebook";
import type { AppDriver } from "./AppDriver";
import type { TestServer } from "./TestServer";

/** A device in the test process that has uploaded `records` to the real server. */
export function createRemoteDevice(
  server: TestServer,
  records?: TestRecords,
  email = TEST_EMAIL,
): Promise<TestDevice> {
  const getSignInCode = (address: string) => server.readSignInCode(address);
  return createTestDevice({ url: server.url, getSignInCode }, { records, email });
}

/** Fills in the first two steps of the open sign-in screen. */
export async function enterEmailAndCode(
  app: AppDriver,
  server: Pick<TestServer, "readSignInCode">,
  email = TEST_EMAIL,
) {
  await app.fill(app.t("common.email"), email);
  await app.press(app.t("account.sendCode"));
  await app.fill(app.t("account.codeLabel"), await server.readSignInCode(email));
}

/** Confirms the recovery key that a new account is shown, and returns it. */
export async function saveRecoveryKey(app: AppDriver): Promise<string> {
  const keyLabel = await (await app.findControl(/^Recovery key/, "img")).getAttribute("aria-label");
  await app.press("I have saved my key", "switch");
  await app.press("Continue");
  return keyLabel!.replace("Recovery key: ", "");
}

export async function enterRecoveryKey(app: AppDriver, key: string = TEST_RECOVERY_KEY) {
  await app.fill(app.t("account.key.title"), key);
  await app.press(app.t("common.continue"));
}

/** Launches a fresh install and signs in to the account that `createRemoteDevice` made. */
export async function signInFreshInstall(app: AppDriver, server: TestServer) {
  await app.open({ apiUrl: server.url });
  await app.press(app.t("account.haveNotebook"));
  await enterEmailAndCode(app, server);
  await enterRecoveryKey(app);
}
