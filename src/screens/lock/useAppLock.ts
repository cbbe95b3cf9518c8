import { useBackgroundServices } from "../../hooks/useBackgroundServices";
import type { AppLock } from "../../services/lock/AppLock";

export function useAppLock(): AppLock {
  return useBackgroundServices().appLock;
}
