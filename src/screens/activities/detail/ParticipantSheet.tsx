import type { ActivityDetail } from "../../../database/activityDetail";
import type { Participant } from "../../../models/attendance";
import { GradingSheet } from "./GradingSheet";
import { ParticipantCard } from "./ParticipantCard";
import { ResultEditor } from "./ResultEditor";

interface ParticipantSheetProps {
  detail: ActivityDetail;
  /** In the order of the attendance list. */
  participants: Participant[];
  initialStudentId: string;
  /** Puts the caret in each student's grade field. */
  isGrading: boolean;
  onClose: () => void;
}

/** Steps through the group, one student's grade, attendance and comment at a time. */
export function ParticipantSheet({
  detail,
  participants,
  initialStudentId,
  isGrading,
  onClose,
}: ParticipantSheetProps) {
  return (
    <GradingSheet entries={participants} initialStudentId={initialStudentId} onClose={onClose}>
      {(participant, entryOptions) => (
        <>
          {detail.item.activity.status === "completed" && participant.participation && (
            <ResultEditor
              detail={detail}
              participation={participant.participation}
              autoFocus={isGrading}
              {...entryOptions}
            />
          )}
          <ParticipantCard item={detail.item} participant={participant} />
        </>
      )}
    </GradingSheet>
  );
}
