import { skipToken } from "@reduxjs/toolkit/query";
import { useTranslation } from "react-i18next";

import { useCourse } from "../../../hooks/useCourse";
import { countRepertoirePieces } from "../../../models/repertoire";
import { hasOneTarget, type TargetReference } from "../../../models/target";
import { useGetRepertoireQuery } from "../../../store/repertoireApi";

/** The query is skipped while `reference` names no student or group. */
export function useRepertoire(reference: TargetReference) {
  const courseId = useCourse().id;
  const { studentId, groupId } = reference;
  return useGetRepertoireQuery(
    hasOneTarget(reference) ? { courseId, studentId, groupId } : skipToken,
  );
}

/** The Pieces tile of a student or a group. */
export function usePieceStat(reference: TargetReference) {
  const { t } = useTranslation();
  const { data: entries } = useRepertoire(reference);
  return {
    label: t("repertoire.pieces"),
    value: entries ? String(countRepertoirePieces(entries)) : "–",
  };
}
