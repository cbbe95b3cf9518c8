import { Pressable, View } from "react-native";
import Toast from "react-native-toast-message";

import { FLOATING_SHADOW } from "../../theme/colors";
import { AppText } from "../text/AppText";
import type { ToastAction } from "./showToast";

export function ToastMessage({ message, action }: { message?: string; action?: ToastAction }) {
  return (
    <View className="w-full max-w-lg px-4">
      <View
        className="min-h-12 flex-row items-center rounded-button bg-text"
        style={FLOATING_SHADOW}
      >
        <AppText role="status" color="surface" weight="medium" className="flex-1 px-4 py-3">
          {message}
        </AppText>
        {action && (
          <Pressable
            role="button"
            className="min-h-12 justify-center px-4 active:opacity-60"
            onPress={() => {
              Toast.hide();
              action.onPress();
            }}
          >
            <AppText color="surface" weight="semibold">
              {action.label}
            </AppText>
          </Pressable>
        )}
      </View>
    </View>
  );
}
