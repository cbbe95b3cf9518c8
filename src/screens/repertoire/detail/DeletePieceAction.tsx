import { useTranslation } from "react-i18next";

import { DeleteAction } from "../../../components/lists/DeleteAction";
import { useCourse } from "../../../hooks/useCourse";
import type { Piece } from "../../../models/piece";
import {
  useDeletePieceMutation,
  useLazyGetPieceDependentCountsQuery,
} from "../../../store/repertoireApi";

export function DeletePieceAction({ piece }: { piece: Piece }) {
  const { t } = useTranslation();
  const [getDependentCounts] = useLazyGetPieceDependentCountsQuery();
  const [deletePiece] = useDeletePieceMutation();
  const coursePiece = { courseId: useCourse().id, pieceId: piece.id };

  async function describeConsequences(): Promise<string> {
    const { assignmentCount, activityCount } = await getDependentCounts(coursePiece).unwrap();
    return [
      assignmentCount > 0 && t("repertoire.deletion.assignments", { count: assignmentCount }),
      activityCount > 0 && t("repertoire.deletion.activities", { count: activityCount }),
      piece.pdfRef && t("repertoire.deletion.score"),
      t("repertoire.deletion.archive"),
    ]
      .filter(Boolean)
      .join(" ");
  }

  return (
    <DeleteAction
      label={t("repertoire.deletion.action")}
      confirmationTitle={t("repertoire.deletion.title", { title: piece.title })}
      describeConsequences={describeConsequences}
      onDelete={() => deletePiece(coursePiece).unwrap()}
    />
  );
}
