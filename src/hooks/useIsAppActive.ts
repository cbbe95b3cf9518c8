import { useEffect, useState } from "react";
import { AppState } from "react-native";

/** False in the background and, on iOS, in the app switcher or under a system prompt. */
export function useIsAppActive(): boolean {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) =>
      setIsActive(appState === "active"),
    );
    return () => subscription.remove();
  }, []);
  return isActive;
}
