import type { ComponentType } from "react";

import type { AppInfo } from "./AppInfo";
import type { Biometrics } from "./Biometrics";
import type { CalendarSync } from "./CalendarSync";
import type { CreateCipher } from "./Cipher";
import type { Connectivity } from "./Connectivity";
import type { DateTimeInputProps } from "./DateTimeInput";
import type { Device } from "./Device";
import type { PickDocument } from "./DocumentPicker";
import type { ExtraScreen } from "./ExtraScreen";
import type { FileStore } from "./FileStore";
import type { FileTransfer } from "./FileTransfer";
import type { Notifier } from "./Notifier";
import type { PdfViewProps } from "./PdfView";
import type { Printer } from "./Printer";
import type { ScoreReaders } from "./ScoreReaders";
import type { SecretStore } from "./SecretStore";
import type { Sharing } from "./Sharing";
import type { SqlConnection } from "./SqlConnection";
import type { SystemDialogs } from "./SystemDialogs";

/** Everything that the app needs from a platform. What a platform cannot do is null. */
export interface Services {
  /** Base URL of the server, without a trailing slash. */
  apiUrl: string;
  appInfo: AppInfo;
  openDatabase: () => Promise<SqlConnection>;
  createCipher: CreateCipher;
  secrets: SecretStore;
  biometrics: Biometrics | null;
  systemDialogs: SystemDialogs;
  calendarSync: CalendarSync | null;
  notifier: Notifier | null;
  connectivity: Connectivity;
  device: Device;
  files: FileStore;
  fileTransfer: FileTransfer;
  pickDocument: PickDocument;
  sharing: Sharing;
  printer: Printer;
  /** Null except on tablets. */
  scoreReaders: ScoreReaders | null;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  PdfView: ComponentType<PdfViewProps>;
  extraScreens?: ExtraScreen[];
}
