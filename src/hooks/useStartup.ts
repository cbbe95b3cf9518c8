import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState } from "react";

import type { Services } from "../interfaces/Services";
import { startApp, type AppRuntime } from "../provider/startApp";

type StartupState =
  | { status: "starting" }
  | { status: "ready"; runtime: AppRuntime }
  | { status: "failed"; error: unknown };

export function useStartup(services: Services) {
  const [startup, setStartup] = useState<StartupState>({ status: "starting" });
  const isStarting = startup.status === "starting";

  useEffect(() => {
    if (!isStarting) {
      hideSplashScreen();
      return;
    }
    startApp(services).then(
      (runtime) => setStartup({ status: "ready", runtime }),
      (error: unknown) => setStartup({ status: "failed", error }),
    );
  }, [services, isStarting]);

  return { startup, retryStartup: () => setStartup({ status: "starting" }) };
}
