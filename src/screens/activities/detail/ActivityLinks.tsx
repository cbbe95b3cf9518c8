import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { CardList } from "../../../components/lists/CardList";
import { ListRow } from "../../../components/lists/ListRow";
import { MenuRow } from "../../../components/lists/MenuRow";
import { useOpenUrl } from "../../../hooks/useOpenUrl";
import type { AgendaItem } from "../../../models/occurrences";
import { describeTarget } from "../describeActivity";
import { TargetAvatar } from "../TargetAvatar";

/** Leads to the recording and to the page of the student or group. */
export function ActivityLinks({ item: { activity, target } }: { item: AgendaItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();

  function openTarget() {
    if (target.kind === "group") navigation.navigate("GroupDetail", { groupId: target.group.id });
    else navigation.navigate("StudentDetail", { studentId: target.student.id });
  }

  return (
    <CardList className="mt-2">
      {activity.recordingUrl ? (
        <MenuRow
          role="link"
          icon="play-arrow"
          tone="recital"
          title={t("activities.openRecording")}
          subtitle={activity.recordingUrl}
          onPress={() => openUrl(activity.recordingUrl)}
        />
      ) : null}
      <ListRow
        hasChevron
        title={t(target.kind === "group" ? "activities.openGroup" : "activities.openStudent")}
        subtitle={describeTarget(t, target)}
        leading={<TargetAvatar target={target} />}
        onPress={openTarget}
      />
    </CardList>
  );
}
