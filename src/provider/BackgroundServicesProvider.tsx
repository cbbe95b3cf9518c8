import { compact } from "es-toolkit";
import { useEffect, type ReactNode } from "react";
import { AppState } from "react-native";

import type { BackgroundService, BackgroundServices } from "../services/backgroundServices";
import { BackgroundServicesContext } from "./appContexts";

interface BackgroundServicesProviderProps {
  services: BackgroundServices;
  children: ReactNode;
}

/** Runs the background services while it is mounted. */
export function BackgroundServicesProvider({
  services,
  children,
}: BackgroundServicesProviderProps) {
  useEffect(() => {
    const availableServices = compact<BackgroundService | null>(Object.values(services));
    const stopFunctions = availableServices.map((service) => service.start());
    const subscription = AppState.addEventListener("change", (appState) => {
      for (const service of availableServices) {
        if (appState === "active") service.handleForeground?.();
        if (appState === "background") service.handleBackground?.();
      }
    });
    return () => {
      subscription.remove();
      stopFunctions.forEach((stop) => stop());
    };
  }, [services]);

  return <BackgroundServicesContext value={services}>{children}</BackgroundServicesContext>;
}
