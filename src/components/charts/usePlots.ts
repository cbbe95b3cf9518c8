import { useEffect, useState } from "react";

import { loadPlots, type Plots } from "./loadPlots";

export type PlotsState = Plots | "loading" | "failed";

let loadedPlots: Plots | undefined;

/** Uses state instead of Suspense, which holds a fallback on screen for at least 300 ms. */
export function usePlots(): PlotsState {
  const [state, setState] = useState<PlotsState>(loadedPlots ?? "loading");

  useEffect(() => {
    loadPlots().then(
      (plots) => {
        loadedPlots = plots;
        setState(plots);
      },
      () => setState("failed"),
    );
  }, []);

  return state;
}
