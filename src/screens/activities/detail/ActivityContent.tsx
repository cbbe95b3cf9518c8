import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { DeferredContent } from "../../../components/layout/DeferredContent";
import { DetailScreen } from "../../../components/layout/DetailScreen";
import { Card } from "../../../components/lists/Card";
import type { ActivityDetail } from "../../../database/activityDetail";
import { useCourse } from "../../../hooks/useCourse";
import { getDatePart } from "../../../models/dates";
import { CompleteButton } from "../CompleteButton";
import { ActivityPiecesSection } from "../../repertoire/activities/ActivityPiecesSection";
import { LastTasks } from "../LastTasks";
import { useCompletion } from "../useCompletion";
import { ActivityHeading } from "./ActivityHeading";
import { ActivityLinks } from "./ActivityLinks";
import { ActivityMenu } from "./ActivityMenu";
import { CancellationCard } from "./CancellationCard";
import { GroupResults } from "./GroupResults";
import { NotesSection } from "./NotesSection";
import { StudentResults } from "./StudentResults";

// The footer outlasts a double tap, whose second tap would otherwise hit an attendance button.
const COMPLETED_FOOTER_DURATION_MS = 1200;

interface ActivityContentProps {
  detail: ActivityDetail;
  onDeleted: () => void;
}

export function ActivityContent({ detail, onDeleted }: ActivityContentProps) {
  const navigation = useNavigation();
  const isEditable = !useCourse().archived;
  const { item, lastClass } = detail;
  const { activity, target } = item;
  const [isJustCompleted, setIsJustCompleted] = useState(false);
  const { status, complete } = useCompletion(item, () => setIsJustCompleted(true));
  const isCancelled = status === "cancelled";

  useEffect(() => {
    if (!isJustCompleted) return;
    const timer = setTimeout(() => setIsJustCompleted(false), COMPLETED_FOOTER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isJustCompleted]);

  function openEditor() {
    navigation.navigate("ActivityForm", {
      activityId: activity.id,
      date: getDatePart(activity.start),
    });
  }

  return (
    <DetailScreen
      isNarrow
      onEdit={isEditable ? openEditor : undefined}
      actions={isEditable && <ActivityMenu detail={detail} onDeleted={onDeleted} />}
      footer={
        isEditable &&
        (status === "planned" || (status === "completed" && isJustCompleted)) && (
          <CompleteButton isCompleted={status === "completed"} onComplete={complete} />
        )
      }
    >
      <ActivityHeading item={item} status={status} />
      {!isCancelled && activity.type === "class" && lastClass?.tasks ? (
        <Card>
          <LastTasks lastClass={lastClass} />
        </Card>
      ) : null}
      {isCancelled && isEditable && <CancellationCard item={item} />}
      {!isCancelled && target.kind === "group" && <GroupResults detail={detail} />}
      {!isCancelled && target.kind === "student" && <StudentResults detail={detail} />}
      <DeferredContent>
        <ActivityPiecesSection item={item} />
        <NotesSection item={item} />
        <ActivityLinks item={item} />
      </DeferredContent>
    </DetailScreen>
  );
}
