import { deviceType, DeviceType, modelName } from "expo-device";
import { lockAsync, OrientationLock } from "expo-screen-orientation";
import { Platform } from "react-native";

import type { Services } from "../../interfaces/Services";
import { getApiUrl, getAppInfo } from "../common/appSettings";
import { createConnectivity } from "../common/createConnectivity";
import { createSystemDialogs } from "../common/createSystemDialogs";
import { openSqliteConnection } from "../common/openSqliteConnection";
import { createNativeBiometrics } from "./createNativeBiometrics";
import { createNativeCalendarSync } from "./createNativeCalendarSync";
import { createNativeCipher } from "./createNativeCipher";
import { createNativeDocumentPicker } from "./createNativeDocumentPicker";
import { createNativeNotifier } from "./createNativeNotifier";
import { createNativePrinter } from "./createNativePrinter";
import { createNativeScoreReaders } from "./createNativeScoreReaders";
import { createNativeSharing } from "./createNativeSharing";
import { NativeDateTimeInput } from "./NativeDateTimeInput";
import { nativeDevice } from "./nativeDevice";
import { deleteTemporaryFiles, nativeFileStore } from "./nativeFileStore";
import { nativeFileTransfer } from "./nativeFileTransfer";
import { NativePdfView } from "./NativePdfView";
import { nativeSecretStore } from "./nativeSecretStore";

/** Call once, at launch: it also empties the temporary directory and sets the orientation. */
export function createNativeServices(apiUrl = getApiUrl()): Services {
  const isTablet = deviceType === DeviceType.TABLET;
  const systemDialogs = createSystemDialogs();
  const sharing = createNativeSharing(systemDialogs);

  deleteTemporaryFiles();
  // On iOS, Info.plist has separate orientations for iPhone and iPad.
  if (Platform.OS === "android" && !isTablet) void lockAsync(OrientationLock.PORTRAIT_UP);

  return {
    apiUrl,
    // The model, because the name that the owner gave a device often contains their own.
    appInfo: getAppInfo(modelName ?? Platform.OS, isTablet ? "tablet" : "phone"),
    openDatabase: openSqliteConnection,
    createCipher: createNativeCipher,
    secrets: nativeSecretStore,
    biometrics: createNativeBiometrics(systemDialogs),
    systemDialogs,
    calendarSync: createNativeCalendarSync(systemDialogs),
    notifier: createNativeNotifier(systemDialogs),
    connectivity: createConnectivity(apiUrl),
    device: nativeDevice,
    files: nativeFileStore,
    fileTransfer: nativeFileTransfer,
    pickDocument: createNativeDocumentPicker(systemDialogs),
    sharing,
    printer: createNativePrinter(systemDialogs),
    scoreReaders: isTablet ? createNativeScoreReaders(sharing) : null,
    DateTimeInput: NativeDateTimeInput,
    PdfView: NativePdfView,
  };
}
