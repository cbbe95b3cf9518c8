import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon } from "../../components/icons/Icon";
import { IconTile } from "../../components/icons/IconTile";
import { StudentAvatar } from "../../components/icons/StudentAvatar";
import { AppText } from "../../components/text/AppText";
import type { InboxEntry } from "../../database/inbox/sharedItems";
import { useFormatter } from "../../hooks/useFormatter";
import { getFullName } from "../../models/studentName";
import { TONES } from "../../theme/tones";
import { joinDetails } from "../../translations/joinDetails";
import { describeItem, KIND_STYLES } from "./describeItem";
import { ReplyStatusLabel } from "./ReplyStatusLabel";

interface InboxRowProps {
  entry: InboxEntry;
  /** The time or day at the end of the first line. */
  timeLabel?: string;
  /** Replaces the student's name and avatar, where the screen already shows them. */
  title?: string;
  onPress: () => void;
}

export function InboxRow({ entry, timeLabel, title, onPress }: InboxRowProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { item, student, replyStatus } = entry;
  const kindStyle = KIND_STYLES[item.kind];
  const heading = title ?? getFullName(student);
  const description = describeItem(item, formatter);

  return (
    <Pressable
      role="button"
      aria-label={joinDetails(
        !item.read && t("inbox.unread"),
        heading,
        description,
        item.payload.text,
        timeLabel,
        replyStatus && t(`inbox.replyStatus.${replyStatus}`),
      )}
      onPress={() => onPress()}
      className="flex-row gap-3 px-3.5 py-3 active:bg-surface-muted web:-outline-offset-2"
    >
      {title ? <IconTile {...kindStyle} /> : <StudentAvatar student={student} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <AppText variant="rowTitle" weight={item.read ? "medium" : "semibold"} className="flex-1">
            {heading}
          </AppText>
          {timeLabel ? (
            <AppText variant="caption" isTabular maxFontSizeMultiplier={1.3}>
              {timeLabel}
            </AppText>
          ) : null}
          {!item.read && <View className="h-2.5 w-2.5 rounded-full bg-action" />}
        </View>
        <View className="flex-row gap-1">
          {!title && (
            <View className="pt-px">
              <Icon name={kindStyle.icon} size={15} color={TONES[kindStyle.tone].foreground} />
            </View>
          )}
          <AppText variant="caption" numberOfLines={2} className="flex-1">
            {description}
          </AppText>
        </View>
        {item.payload.text ? (
          <AppText variant="subtitle" color={item.read ? "textMuted" : "text"} numberOfLines={2}>
            {item.payload.text}
          </AppText>
        ) : null}
        {replyStatus && <ReplyStatusLabel status={replyStatus} />}
      </View>
    </Pressable>
  );
}
