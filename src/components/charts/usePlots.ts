import { useFocusEffect } from "@react-navigation/native";
import { noop } from "es-toolkit";
import { useCallback, useEffect, useState } from "react";

import { useServices } from "../../hooks/useServices";
import { loadPlots, type Plots } from "./loadPlots";

export type PlotsState = Plots | "loading" | "failed";

let loadedPlots: Plots | undefined;

async function loadAndCachePlots(): Promise<Plots> {
  loadedPlots = await loadPlots();
  return loadedPlots;
}

/** Uses state instead of Suspense, which holds a fallback on screen for at least 300 ms. */
export function usePlots(): PlotsState {
  const [state, setState] = useState<PlotsState>(loadedPlots ?? "loading");

  useEffect(() => {
    loadAndCachePlots().then(setState, () => setState("failed"));
  }, []);

  return state;
}

/** For a screen that leads to charts. `usePlots` tries again after a failure, and reports it. */
export function usePreloadPlots(): void {
  const { device } = useServices();
  useFocusEffect(
    useCallback(() => {
      device.waitForIdle().then(loadAndCachePlots).catch(noop);
    }, [device]),
  );
}
