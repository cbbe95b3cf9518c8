import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { TargetAvatar } from "../../../components/icons/TargetAvatar";
import { ActionRow } from "../../../components/lists/ActionRow";
import { CardList } from "../../../components/lists/CardList";
import { ListRow } from "../../../components/lists/ListRow";
import { MenuRow } from "../../../components/lists/MenuRow";
import { useCourse } from "../../../hooks/useCourse";
import { useOpenUrl } from "../../../hooks/useOpenUrl";
import type { AgendaItem } from "../../../models/occurrences";
import { isPerformance } from "../../../models/repertoire";
import { describeTarget } from "../describeActivity";
import { RecordingSheet } from "./RecordingSheet";

/** Leads to the recording and to the page of the student or group. */
export function ActivityLinks({ item }: { item: AgendaItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const { archived } = useCourse();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { activity, target } = item;
  const canAddRecording =
    isPerformance(activity) &&
    activity.status === "completed" &&
    !activity.recordingUrl &&
    !archived;

  function openTarget() {
    if (target.kind === "group") navigation.navigate("GroupDetail", { groupId: target.group.id });
    else navigation.navigate("StudentDetail", { studentId: target.student.id });
  }

  return (
    <>
      <CardList className="mt-2">
        {canAddRecording && (
          <ActionRow label={t("activities.addRecording")} onPress={() => setIsSheetOpen(true)} />
        )}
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
      {isSheetOpen && <RecordingSheet item={item} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
