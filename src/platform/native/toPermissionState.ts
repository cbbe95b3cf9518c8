import type { PermissionState } from "../../interfaces/Permission";

/** Ignores `status`: Android 13 reports notifications as "denied" before the first request. */
export function toPermissionState(response: {
  granted: boolean;
  canAskAgain: boolean;
}): PermissionState {
  if (response.granted) return "granted";
  return response.canAskAgain ? "undetermined" : "denied";
}
