import { useTranslation } from "react-i18next";

import { Badge } from "../../../components/chips/Badge";
import { DetailHeading } from "../../../components/layout/DetailHeading";
import { useFormatter } from "../../../hooks/useFormatter";
import type { ActivityStatus } from "../../../models/activity";
import type { AgendaItem } from "../../../models/occurrences";
import { getTargetName } from "../../../models/target";
import { getActivityTypeLabel } from "../../../translations/describeActivityFields";
import { joinDetails } from "../../../translations/joinDetails";

const STATUS_TONES = { planned: "neutral", completed: "success", cancelled: "danger" } as const;

interface ActivityHeadingProps {
  item: AgendaItem;
  status: ActivityStatus;
}

export function ActivityHeading({ item: { activity, target }, status }: ActivityHeadingProps) {
  const { t } = useTranslation();
  const { formatDateHeading, formatTimeRange } = useFormatter();
  const targetName = getTargetName(target);
  return (
    <DetailHeading
      title={activity.title || targetName}
      subtitle={joinDetails(
        activity.title && targetName,
        formatDateHeading(activity.start, "weekdayShort"),
        formatTimeRange(activity.start, activity.durationMin),
        activity.room,
      )}
      badges={
        <>
          <Badge tone={STATUS_TONES[status]} label={t(`common.activityStatus.${status}`)} />
          <Badge tone={activity.type} label={getActivityTypeLabel(t, activity)} />
        </>
      }
    />
  );
}
