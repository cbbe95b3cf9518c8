import { BackgroundServicesContext } from "../provider/appContexts";
import type { BackgroundServices } from "../services/backgroundServices";
import { useRequiredContext } from "./useRequiredContext";

export function useBackgroundServices(): BackgroundServices {
  return useRequiredContext(BackgroundServicesContext, "BackgroundServicesProvider");
}
