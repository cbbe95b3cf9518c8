import type { DeviceSettings } from "../src/models/deviceSettings";
import type { RecordChange } from "../src/models/recordChange";
import type { NotebookName } from "./notebooks/generateNotebook";
import type { StandIns, StandInState } from "./standIns/createStandIns";

/** Applied only while the database has no course, so a reload keeps what has changed since. */
export interface InitialData {
  notebook?: NotebookName;
  seed?: number;
  /** Past courses of the usual size. */
  archivedYearCount?: number;
  /** Written after the notebook. */
  changes?: RecordChange[];
  deviceSettings?: Partial<DeviceSettings>;
}

/** What browser automation can set before the preview starts. */
export interface LaunchOptions extends InitialData {
  apiUrl?: string;
  /** False leaves out what only a phone has, as the desktop app does. */
  hasStandIns?: boolean;
  standIns?: StandInState;
  /** Reported by `useWindowDimensions`, so that layouts adapt. It does not resize any text. */
  fontScale?: number;
}

declare global {
  interface Window {
    launchOptions?: LaunchOptions;
    standIns: StandIns;
  }
}
