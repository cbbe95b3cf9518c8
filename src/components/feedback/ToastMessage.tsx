import { clsx } from "clsx";
import { useSyncExternalStore } from "react";
import { View } from "react-native";

import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { FLOATING_SHADOW } from "../../theme/colors";
import { TransitionView } from "../motion/TransitionView";
import { AppText } from "../text/AppText";
import type { ToastActions } from "./showToast";
import { ToastButton } from "./ToastButton";
import { getToastClearance, subscribeToToastClearance } from "./toastClearance";

interface ToastMessageProps extends ToastActions {
  message?: string;
  isAtBottom: boolean;
}

export function ToastMessage({ message, action, followUp, isAtBottom }: ToastMessageProps) {
  const isTextLarge = useIsTextLarge();
  // The library fixes `bottomOffset` when a toast appears, but the screen under it can change.
  const clearance = useSyncExternalStore(subscribeToToastClearance, getToastClearance);
  return (
    <View
      className="w-full max-w-lg px-4"
      pointerEvents="box-none"
      style={{ paddingBottom: isAtBottom ? clearance : 0 }}
    >
      <TransitionView effect="fade">
        <View className="rounded-button bg-text" style={FLOATING_SHADOW}>
          <View className={clsx("min-h-12", isTextLarge ? "items-start" : "flex-row items-center")}>
            <AppText
              role="status"
              color="surface"
              weight="medium"
              className={clsx("px-4 py-3", !isTextLarge && "flex-1")}
            >
              {message}
            </AppText>
            {action && <ToastButton {...action} />}
          </View>
          {followUp && (
            <View className="border-t border-text-muted">
              <ToastButton {...followUp} />
            </View>
          )}
        </View>
      </TransitionView>
    </View>
  );
}
