import { View } from "react-native";

import { FLOATING_SHADOW } from "../../theme/colors";
import { AppText } from "../text/AppText";
import type { ToastActions } from "./showToast";
import { ToastButton } from "./ToastButton";

export function ToastMessage({ message, action, followUp }: ToastActions & { message?: string }) {
  return (
    <View className="w-full max-w-lg px-4">
      <View className="rounded-button bg-text" style={FLOATING_SHADOW}>
        <View className="min-h-12 flex-row items-center">
          <AppText role="status" color="surface" weight="medium" className="flex-1 px-4 py-3">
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
    </View>
  );
}
