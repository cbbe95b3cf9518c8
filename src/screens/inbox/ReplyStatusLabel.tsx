import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "../../components/icons/Icon";
import { AppText } from "../../components/text/AppText";
import type { ReplyStatus } from "../../models/sharedItem";
import { TONES } from "../../theme/tones";
import { REPLY_STYLES } from "./describeItem";

export function ReplyStatusLabel({ status }: { status: ReplyStatus }) {
  const { t } = useTranslation();
  const { icon, tone } = REPLY_STYLES[status];
  const color = TONES[tone].foreground;
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={15} color={color} />
      <AppText variant="caption" weight="medium" color={color} className="shrink">
        {t(`inbox.replyStatus.${status}`)}
      </AppText>
    </View>
  );
}
