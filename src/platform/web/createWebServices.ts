import { osName } from "expo-device";

import type { Services } from "../../interfaces/Services";
import { getApiUrl, getAppInfo } from "../common/appSettings";
import { createConnectivity } from "../common/createConnectivity";
import { createSystemDialogs } from "../common/createSystemDialogs";
import { openSqliteConnection } from "../common/openSqliteConnection";
import { deleteDirectory } from "./blobStore";
import { createWebCipher } from "./createWebCipher";
import { createWebNotifier } from "./createWebNotifier";
import { createWebSecretStore } from "./createWebSecretStore";
import { pickWebDocument } from "./pickWebDocument";
import { WebDateTimeInput } from "./WebDateTimeInput";
import { webDevice } from "./webDevice";
import { webFileStore } from "./webFileStore";
import { webFileTransfer } from "./webFileTransfer";
import { WebPdfView } from "./WebPdfView";
import { webPrinter } from "./webPrinter";
import { webSharing } from "./webSharing";

export function createWebServices(apiUrl = getApiUrl()): Services {
  const systemDialogs = createSystemDialogs();

  return {
    apiUrl,
    appInfo: getAppInfo(osName ? `Web (${osName})` : "Web", "desktop"),
    async openDatabase() {
      // Only the tab that holds the notebook gets here, so no other tab is using these files.
      await deleteDirectory("temporary");
      return openSqliteConnection();
    },
    createCipher: createWebCipher,
    secrets: createWebSecretStore(),
    biometrics: null,
    systemDialogs,
    calendarSync: null,
    notifier: createWebNotifier(),
    connectivity: createConnectivity(apiUrl),
    device: webDevice,
    files: webFileStore,
    fileTransfer: webFileTransfer,
    pickDocument: pickWebDocument,
    sharing: webSharing,
    printer: webPrinter,
    scoreReaders: null,
    DateTimeInput: WebDateTimeInput,
    PdfView: WebPdfView,
  };
}
