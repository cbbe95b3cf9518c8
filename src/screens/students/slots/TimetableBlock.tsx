import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Icon, type IconName } from "../../../components/icons/Icon";
import { AppText } from "../../../components/text/AppText";
import { useFormatter } from "../../../hooks/useFormatter";
import type { TimetableEntry } from "../../../models/timetable";
import { type Tone, TONES } from "../../../theme/tones";
import { joinDetails } from "../../../translations/joinDetails";

const OWNER_STYLES = {
  student: { icon: "music-note", tone: "class" },
  group: { icon: "groups", tone: "recital" },
  subject: { icon: "menu-book", tone: "concert" },
} satisfies Record<TimetableEntry["ownerKind"], { icon: IconName; tone: Tone }>;

interface TimetableBlockProps {
  entry: TimetableEntry;
  hasOverlap: boolean;
  onPress?: () => void;
}

export function TimetableBlock({ entry, hasOverlap, onPress }: TimetableBlockProps) {
  const { t } = useTranslation();
  const { formatTimeRange, formatDate } = useFormatter();
  const { startTime, durationMin, room, validUntil } = entry.slot;
  const { icon, tone } = OWNER_STYLES[entry.ownerKind];
  const { foreground, mutedClassName } = TONES[tone];
  return (
    <Pressable
      role={onPress && "button"}
      disabled={!onPress}
      onPress={onPress}
      className={clsx(
        "min-h-11 flex-row items-center gap-2.5 rounded-control px-3 py-2 active:opacity-70",
        mutedClassName,
      )}
    >
      <Icon name={icon} size={20} color={foreground} />
      <View className="flex-1">
        <AppText weight="semibold">
          {entry.ownerKind === "student" ? t("students.individualClass") : entry.ownerName}
        </AppText>
        <AppText variant="caption" color={foreground} isTabular>
          {joinDetails(
            formatTimeRange(startTime, durationMin),
            room,
            validUntil && t("students.slot.untilDate", { date: formatDate(validUntil, "short") }),
          )}
        </AppText>
        {hasOverlap && (
          <View className="flex-row items-center gap-1">
            <Icon name="warning-amber" size={15} color="text" />
            <AppText variant="caption" weight="semibold" color="text" className="shrink">
              {t("students.slot.overlapShort")}
            </AppText>
          </View>
        )}
      </View>
    </Pressable>
  );
}
