/** "undetermined" means that the system can still ask the user. */
export type PermissionState = "granted" | "denied" | "undetermined";
