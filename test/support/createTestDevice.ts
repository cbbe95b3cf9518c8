import type { StandInApi } from "../../dev/standInApi/startStandInApi";
import { openNotebook } from "../../src/database/openNotebook";
import { selectRecord } from "../../src/database/selectRecords";
import { selectReplacedEdits } from "../../src/database/sync/replacedEdits";
import { countQueueEntries } from "../../src/database/syncQueue";
import type { SqlConnection } from "../../src/interfaces/SqlConnection";
import type { EntityType } from "../../src/models/entities";
import type { RecordChange } from "../../src/models/recordChange";
import type { RecoveryKey } from "../../src/services/crypto/recoveryKey";
import { createSyncServices, type SyncPlatform } from "../../src/services/sync/createSyncServices";
import { createNodeCipher } from "../fakes/createNodeCipher";
import { createNodeFileTransfer } from "../fakes/createNodeFileTransfer";
import { createSqliteConnection } from "../fakes/createSqliteConnection";
import { FakeConnectivity } from "../fakes/FakeConnectivity";
import { FakeFileStore } from "../fakes/FakeFileStore";
import { FakeSecretStore } from "../fakes/FakeSecretStore";
import { applyTestChanges, storeTestRecords, type TestRecords } from "./createTestNotebook";

export const TEST_EMAIL = "teacher@example.org";
export const TEST_RECOVERY_KEY = "7Q2MX9KD4HRT0BVC8NWE5ZJA3GPY6FS1" as RecoveryKey;

export interface TestServerAccess {
  url: string;
  getSignInCode: (email: string) => string | Promise<string>;
}

/** The fake services of `renderApp` fit too. */
export type TestDeviceServices = SyncPlatform & { openDatabase: () => Promise<SqlConnection> };

export function createTestDeviceServices(apiUrl: string): TestDeviceServices {
  const files = new FakeFileStore();
  const connection = createSqliteConnection();
  return {
    apiUrl,
    appInfo: {
      version: "1.0.0",
      deviceName: "Test tablet",
      formFactor: "tablet",
      languageTags: ["en-GB"],
      regionCode: "GB",
    },
    openDatabase: async () => connection,
    secrets: new FakeSecretStore(),
    createCipher: createNodeCipher,
    connectivity: new FakeConnectivity(),
    files,
    fileTransfer: createNodeFileTransfer(files),
  };
}

/** A device without screens or timers: it syncs only when told to. The same `services` restart it. */
export async function openTestDevice(services: TestDeviceServices) {
  const notebook = await openNotebook(await services.openDatabase());
  const syncServices = await createSyncServices(notebook, services);
  const { engine, media } = syncServices;

  async function trySync(): Promise<void> {
    await engine.sync();
    await media.waitForUploads();
  }

  return {
    ...syncServices,
    services,
    notebook,
    trySync,
    /** Rejects if the cycle fails. */
    sync: async () => {
      await trySync();
      const { failure } = engine.state.getValue();
      if (failure) throw new Error(`Sync failed (failure=${failure})`);
    },
    write: (...changes: RecordChange[]) => applyTestChanges(notebook, ...changes),
    getRecord: <Type extends EntityType>(type: Type, id: string) =>
      notebook.read((reader) => selectRecord(reader, type, id)),
    getReplacedEdits: () => notebook.read(selectReplacedEdits),
    getPendingCount: () => notebook.read(countQueueEntries),
  };
}

export type TestDevice = Awaited<ReturnType<typeof openTestDevice>>;

export async function signInTestDevice(
  device: TestDevice,
  server: TestServerAccess,
  email = TEST_EMAIL,
): Promise<void> {
  await device.signIn.requestCode(email, "en");
  const session = await device.signIn.verifyCode(email, await server.getSignInCode(email));
  await device.signIn.completeWithKey(session, TEST_RECOVERY_KEY);
  await device.sync();
}

interface TestDeviceOptions {
  /** Stored, with `COURSE`, before signing in. */
  records?: TestRecords;
  email?: string;
  services?: TestDeviceServices;
}

/** Returns a device that is signed in and has completed a sync. */
export async function createTestDevice(
  server: TestServerAccess,
  { records, email, services = createTestDeviceServices(server.url) }: TestDeviceOptions = {},
): Promise<TestDevice> {
  const device = await openTestDevice(services);
  if (records) await storeTestRecords(device.notebook, records);
  await signInTestDevice(device, server, email);
  return device;
}

/** Two devices of one account that both hold `records`. */
export async function createDevicePair(api: StandInApi, records: TestRecords) {
  const phone = await createTestDevice(api, { records });
  return { phone, tablet: await createTestDevice(api) };
}

export async function syncInOrder(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) await device.sync();
}
