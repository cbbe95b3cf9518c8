import { once } from "es-toolkit";

import { FakeBiometrics } from "../../dev/standIns/FakeBiometrics";
import { FakeNotifier } from "../../dev/standIns/FakeNotifier";
import type { Services } from "../../src/interfaces/Services";
import { createSystemDialogs } from "../../src/platform/common/createSystemDialogs";
import { createFakePdfView } from "./createFakePdfView";
import { createNodeCipher } from "./createNodeCipher";
import { createNodeFileTransfer } from "./createNodeFileTransfer";
import { createSqliteConnection } from "./createSqliteConnection";
import { FakeCalendarSync } from "./FakeCalendarSync";
import { FakeConnectivity } from "./FakeConnectivity";
import { FakeDateTimeInput } from "./FakeDateTimeInput";
import { FakeDevice } from "./FakeDevice";
import { FakeDocumentPicker } from "./FakeDocumentPicker";
import { FakeFileStore } from "./FakeFileStore";
import { FakePrinter } from "./FakePrinter";
import { FakeSecretStore } from "./FakeSecretStore";
import { FakeSharing } from "./FakeSharing";

function createDefaultFakes() {
  const files = new FakeFileStore();
  const documentPicker = new FakeDocumentPicker(files);

  const services = {
    // The stand-in API's address replaces this in tests that need a server.
    apiUrl: "http://127.0.0.1:0",
    appInfo: {
      version: "1.0.0",
      deviceName: "Test phone",
      formFactor: "phone",
      languageTags: ["en-GB"],
      regionCode: "GB",
    },
    openDatabase: once(async () => createSqliteConnection()),
    createCipher: createNodeCipher,
    secrets: new FakeSecretStore(),
    biometrics: new FakeBiometrics(),
    systemDialogs: createSystemDialogs(),
    calendarSync: new FakeCalendarSync(),
    notifier: new FakeNotifier(),
    connectivity: new FakeConnectivity(),
    device: new FakeDevice(),
    files,
    fileTransfer: createNodeFileTransfer(files),
    pickDocument: documentPicker.pickDocument,
    sharing: new FakeSharing(files),
    printer: new FakePrinter(files),
    scoreReaders: null,
    DateTimeInput: FakeDateTimeInput,
    PdfView: createFakePdfView(files),
  } satisfies Services;

  return { ...services, documentPicker };
}

type DefaultFakes = ReturnType<typeof createDefaultFakes>;

/** The services, typed as their fakes so that a test can inspect and control them. */
export type FakeServices = Omit<DefaultFakes, "appInfo" | "scoreReaders"> & Services;

/** One device. Rendering the app again with the same object is a restart: its storage stays. */
export function createFakeServices(overrides: Partial<Services> = {}): FakeServices {
  return { ...createDefaultFakes(), ...overrides } as FakeServices;
}
