import { memo } from "react";
import { useTranslation } from "react-i18next";

import { ACTIVITY_TYPE_ICONS } from "../../components/icons/activityTypeIcons";
import { IconTile } from "../../components/icons/IconTile";
import { ListRow } from "../../components/lists/ListRow";
import { useCourse } from "../../hooks/useCourse";
import { useFormatter } from "../../hooks/useFormatter";
import { useToday } from "../../hooks/useNow";
import { isPlainClass } from "../../models/activity";
import type { ActivityEntry } from "../../models/activityEntry";
import { getDatePart } from "../../models/dates";
import type { AgendaItem } from "../../models/occurrences";
import { getTargetId, getTargetName } from "../../models/target";
import { joinDetails } from "../../translations/joinDetails";
import { ActivityTime } from "./ActivityTime";
import { CompletionCheck } from "./CompletionCheck";
import { describeResult, getActivityLabel } from "./describeActivity";
import { useCompletion } from "./useCompletion";
import { useOpenActivity } from "./useOpenActivity";

interface ActivityRowProps {
  entry: ActivityEntry;
  /**
   * `time` for a list of one day, `date` for a list across days, and `target` for the page of the
   * student or group `pageTargetId`, where the date is the title.
   */
  layout?: "time" | "date" | "target";
  pageTargetId?: string;
  onCompleted?: (item: AgendaItem) => void;
}

/** Opens the activity. Until today it also completes it in one tap. */
export const ActivityRow = memo(function ActivityRow({
  entry,
  layout = "time",
  pageTargetId,
  onCompleted,
}: ActivityRowProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const course = useCourse();
  const today = useToday();
  const openActivity = useOpenActivity();
  const { status, complete } = useCompletion(entry, onCompleted);

  const { activity, target } = entry;
  const targetName = getTargetName(target);
  const dateTime = formatter.formatRelativeDateTime(activity.start, today);
  const title = layout === "target" ? dateTime : targetName;
  const result = describeResult(t, formatter, entry);
  const memberCount = target.kind === "group" && target.memberCount;
  const details = joinDetails(
    layout === "date" && dateTime,
    layout === "target" && getTargetId(target) !== pageTargetId && targetName,
    !isPlainClass(activity) && getActivityLabel(t, activity),
    result,
    !result && layout === "target" && formatter.formatMinutes(activity.durationMin),
    !result &&
      layout === "time" &&
      !!memberCount &&
      t("common.studentCount", { count: memberCount }),
    !result && layout !== "date" && activity.room,
  );
  const tutoringNotes = layout === "target" && activity.type === "tutoring" && activity.content;
  const canComplete =
    status === "planned" && !course.archived && getDatePart(activity.start) <= today;
  const hasCheck = canComplete || status === "completed";

  return (
    <ListRow
      title={title}
      titleColor={status === "cancelled" ? "textMuted" : "text"}
      subtitle={[details || getActivityLabel(t, activity), tutoringNotes]
        .filter(Boolean)
        .join("\n")}
      leading={
        layout === "time" ? (
          <ActivityTime activity={activity} />
        ) : (
          <IconTile
            icon={ACTIVITY_TYPE_ICONS[activity.type]}
            tone={status === "cancelled" ? "neutral" : activity.type}
          />
        )
      }
      hasChevron={!hasCheck}
      actions={
        hasCheck && (
          <CompletionCheck isCompleted={!canComplete} activityName={title} onComplete={complete} />
        )
      }
      onPress={() => openActivity(activity)}
    />
  );
});
