import { Pressable } from "react-native";
import Toast from "react-native-toast-message";

import { AppText } from "../text/AppText";
import type { ToastAction } from "./showToast";

export function ToastButton({ label, onPress }: ToastAction) {
  return (
    <Pressable
      role="button"
      className="min-h-12 justify-center px-4 py-2 active:opacity-60"
      onPress={() => {
        Toast.hide();
        onPress();
      }}
    >
      <AppText color="surface" weight="semibold">
        {label}
      </AppText>
    </Pressable>
  );
}
