import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { showSaveError } from "../../../components/feedback/showSaveError";
import { TargetAvatar } from "../../../components/icons/TargetAvatar";
import { ListRow } from "../../../components/lists/ListRow";
import { PagedCardList } from "../../../components/lists/PagedCardList";
import { Section } from "../../../components/lists/Section";
import { QueryContent } from "../../../components/states/QueryContent";
import type { TargetAssignment } from "../../../database/assignments";
import { useCourse } from "../../../hooks/useCourse";
import { useFormatter } from "../../../hooks/useFormatter";
import { getTextComparator } from "../../../models/collation";
import type { Piece } from "../../../models/piece";
import { isInProgress } from "../../../models/repertoire";
import { getTargetName, getTargetReference, type Target } from "../../../models/target";
import { useAssignPiecesMutation, useGetPieceAssignmentsQuery } from "../../../store/repertoireApi";
import { joinDetails } from "../../../translations/joinDetails";
import { TargetPickerSheet } from "../../activities/editor/TargetPickerSheet";
import { describeStart } from "../assignments/describeAssignment";
import { StatusButton } from "../assignments/StatusButton";

/** The students and groups that have the piece, those who are still working on it first. */
export function PieceAssignmentsSection({ piece }: { piece: Piece }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { id: courseId, archived } = useCourse();
  const query = useGetPieceAssignmentsQuery({ courseId, pieceId: piece.id });
  const [assignPieces] = useAssignPiecesMutation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const compareText = getTextComparator(formatter.language);

  const compareAssignments = (left: TargetAssignment, right: TargetAssignment) =>
    Number(isInProgress(right.assignment)) - Number(isInProgress(left.assignment)) ||
    compareText(getTargetName(left.target), getTargetName(right.target));

  function assignPiece(target: Target) {
    assignPieces({ courseId, ...getTargetReference(target), pieceIds: [piece.id] })
      .unwrap()
      .catch(showSaveError);
  }

  function openTarget(target: Target) {
    if (target.kind === "group") navigation.navigate("GroupDetail", { groupId: target.group.id });
    else navigation.navigate("StudentDetail", { studentId: target.student.id, tab: "repertoire" });
  }

  function renderRow({ assignment, target }: TargetAssignment) {
    const name = getTargetName(target);
    const isWithdrawn = target.kind === "student" && target.student.withdrawnAt !== null;
    return (
      <ListRow
        key={assignment.id}
        title={name}
        subtitle={joinDetails(
          isWithdrawn && t("students.withdrawn"),
          describeStart(t, formatter, assignment),
        )}
        leading={<TargetAvatar target={target} />}
        actions={<StatusButton assignment={assignment} name={name} />}
        onPress={() => openTarget(target)}
      />
    );
  }

  const assignAction = { label: t("repertoire.assign"), onPress: () => setIsPickerOpen(true) };
  return (
    <Section title={t("repertoire.whoPlays")} action={archived ? undefined : assignAction}>
      <QueryContent query={query}>
        {(assignments) => (
          <PagedCardList
            items={[...assignments].sort(compareAssignments)}
            renderItem={renderRow}
            emptyMessage={t("repertoire.noPlayers")}
          />
        )}
      </QueryContent>
      {isPickerOpen && (
        <TargetPickerSheet
          target={null}
          onSelect={assignPiece}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
