import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Badge } from "../../components/chips/Badge";
import { Icon } from "../../components/icons/Icon";
import { TargetAvatar } from "../../components/icons/TargetAvatar";
import { Card } from "../../components/lists/Card";
import { AppText } from "../../components/text/AppText";
import { useFormatter } from "../../hooks/useFormatter";
import type { ActivityEntry } from "../../models/activityEntry";
import { toInstant } from "../../models/dates";
import type { AgendaItem } from "../../models/occurrences";
import { getTargetName } from "../../models/target";
import { getActivityTypeLabel } from "../../translations/describeActivityFields";
import { joinDetails } from "../../translations/joinDetails";
import { CompleteButton } from "../activities/CompleteButton";
import { describeResult, describeTarget } from "../activities/describeActivity";
import { LastTasks } from "../activities/LastTasks";
import { useCompletion } from "../activities/useCompletion";
import { useLastClass } from "../activities/useLastClass";
import { useOpenActivity } from "../activities/useOpenActivity";
import { useUpcomingPieces } from "../repertoire/activities/useUpcomingPieces";

interface CurrentActivityCardProps {
  entry: ActivityEntry;
  now: string;
  onCompleted: (item: AgendaItem) => void;
}

export function CurrentActivityCard({ entry, now, onCompleted }: CurrentActivityCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const openActivity = useOpenActivity();
  const { activity, target } = entry;
  const { status, complete } = useCompletion(entry, onCompleted);
  const lastClass = useLastClass(activity);

  const pieces = useUpcomingPieces(activity);
  const minutesUntilStart = differenceInMinutes(toInstant(activity.start), toInstant(now));
  const countdown =
    minutesUntilStart > 0
      ? t("home.startsIn", { duration: formatter.formatDuration(minutesUntilStart) })
      : t("home.now");
  const result = describeResult(t, formatter, entry);
  const hasResult =
    activity.status === "completed" && (entry.participation ?? entry.attendanceCounts);
  const description =
    activity.title || activity.content || (pieces ? "" : describeTarget(t, target));
  const subtitle = status === "planned" ? joinDetails(result, description) : description;

  return (
    <Card className="gap-2.5">
      <Pressable
        role="button"
        onPress={() => openActivity(activity)}
        className="gap-2.5 active:opacity-70"
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Badge
            tone={activity.type}
            label={joinDetails(getActivityTypeLabel(t, activity), countdown)}
          />
          <AppText variant="caption" className="shrink">
            {joinDetails(
              formatter.formatTimeRange(activity.start, activity.durationMin),
              activity.room,
            )}
          </AppText>
        </View>
        <View className="flex-row items-center gap-3">
          <TargetAvatar target={target} size="large" />
          <View className="flex-1">
            <AppText variant="name">{getTargetName(target)}</AppText>
            {subtitle ? (
              <AppText variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.5}>
                {subtitle}
              </AppText>
            ) : null}
            {pieces ? (
              <AppText variant="caption" numberOfLines={2} maxFontSizeMultiplier={1.5}>
                {pieces}
              </AppText>
            ) : null}
          </View>
          <Icon name="chevron-right" />
        </View>
        {lastClass?.tasks ? (
          <View className="rounded-control bg-background px-3 py-2.5">
            <LastTasks lastClass={lastClass} numberOfLines={4} />
          </View>
        ) : null}
      </Pressable>
      <CompleteButton
        isCompleted={status !== "planned"}
        result={hasResult ? result : undefined}
        onComplete={complete}
      />
    </Card>
  );
}
