import { startTransition, useEffect, useState } from "react";

import { useServices } from "../hooks/useServices";
import { TABS } from "./tabs";

/** Grows by one each time the app is idle, so that a tab is mounted before its first tap. */
export function usePreloadedTabCount(): number {
  const { device } = useServices();
  const [tabCount, setTabCount] = useState(0);

  useEffect(() => {
    if (tabCount === TABS.length) return;
    void device.waitForIdle().then(() => startTransition(() => setTabCount(tabCount + 1)));
  }, [device, tabCount]);

  return tabCount;
}
