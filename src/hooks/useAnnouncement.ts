import { NavigationContext } from "@react-navigation/native";
import { use, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/**
 * Has the screen reader speak `message` when it appears, or when its hidden screen is next shown.
 * Phones do not announce `role="alert"`.
 */
export function useAnnouncement(message: string | undefined): void {
  // Undefined outside a navigator, as on the lock screen.
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (!message) return;
    if (!navigation || navigation.isFocused()) {
      AccessibilityInfo.announceForAccessibility(message);
      return;
    }
    const unsubscribe = navigation.addListener("focus", () => {
      unsubscribe();
      AccessibilityInfo.announceForAccessibility(message);
    });
    return unsubscribe;
  }, [message, navigation]);
}
