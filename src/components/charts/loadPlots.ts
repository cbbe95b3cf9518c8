export type Plots = typeof import("./plots");

/** The dynamic import keeps victory-native off the start-up path. */
export function loadPlots(): Promise<Plots> {
  return import("./plots");
}
