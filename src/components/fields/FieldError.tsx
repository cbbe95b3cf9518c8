import { View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Icon } from "../icons/Icon";
import { AppText } from "../text/AppText";

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View className="flex-row gap-1">
      <Icon name="error-outline" size={17} color="danger" />
      <AppText role="alert" variant="caption" color="danger" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
