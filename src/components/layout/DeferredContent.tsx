import { type ReactNode, useDeferredValue } from "react";

/** Mounts `children` in the background, after the first frame. For what starts off screen. */
export function DeferredContent({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
