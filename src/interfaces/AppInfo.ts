export interface AppInfo {
  version: string;
  /** Names this device in the account's list of sessions. */
  deviceName: string;
  formFactor: "phone" | "tablet" | "desktop";
  /** BCP 47 tags of the device's languages, most preferred first. */
  languageTags: string[];
  /** ISO 3166-1 alpha-2 code, or null when the device has no region. */
  regionCode: string | null;
}
