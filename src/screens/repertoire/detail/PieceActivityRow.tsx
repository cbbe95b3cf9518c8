import { useTranslation } from "react-i18next";

import { IconButton } from "../../../components/buttons/IconButton";
import { Badge } from "../../../components/chips/Badge";
import { ACTIVITY_TYPE_ICONS } from "../../../components/icons/activityTypeIcons";
import { IconTile } from "../../../components/icons/IconTile";
import { ListRow } from "../../../components/lists/ListRow";
import type { PieceActivity } from "../../../database/pieces";
import { useFormatter } from "../../../hooks/useFormatter";
import { useOpenUrl } from "../../../hooks/useOpenUrl";
import { isPlainClass } from "../../../models/activity";
import { getTargetName } from "../../../models/target";
import { joinDetails } from "../../../translations/joinDetails";
import { getActivityLabel } from "../../activities/describeActivity";
import { useOpenActivity } from "../../activities/useOpenActivity";

const OUTCOME_TONES = { planned: "tutoring", played: "success", missed: "neutral" } as const;

export function PieceActivityRow({ item }: { item: PieceActivity }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const openActivity = useOpenActivity();
  const openUrl = useOpenUrl();
  const { activity, target, outcome } = item;
  const targetName = getTargetName(target);
  const outcomeLabel = t(`repertoire.outcomes.${outcome}`);
  // A phone has no room for both the badge and the play button.
  const hasRecording = activity.recordingUrl !== "";

  return (
    <ListRow
      title={isPlainClass(activity) ? targetName : getActivityLabel(t, activity)}
      subtitle={joinDetails(
        hasRecording && outcomeLabel,
        formatDate(activity.start, "short"),
        !isPlainClass(activity) && targetName,
      )}
      leading={<IconTile icon={ACTIVITY_TYPE_ICONS[activity.type]} tone={activity.type} />}
      trailing={!hasRecording && <Badge label={outcomeLabel} tone={OUTCOME_TONES[outcome]} />}
      actions={
        hasRecording && (
          <IconButton
            icon="play-arrow"
            variant="tonal"
            label={t("activities.openRecording")}
            onPress={() => openUrl(activity.recordingUrl)}
          />
        )
      }
      onPress={() => openActivity(activity)}
    />
  );
}
