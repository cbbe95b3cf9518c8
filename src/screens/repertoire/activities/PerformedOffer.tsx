import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/feedback/Banner";
import { useGetUnperformedAssignmentsQuery } from "../../../store/repertoireApi";
import { useMarkPerformed } from "./useMarkPerformed";

/** Stays on a completed recital or concert until its pieces are marked as performed. */
export function PerformedOffer({ activityId }: { activityId: string }) {
  const { t } = useTranslation();
  const { currentData: assignments } = useGetUnperformedAssignmentsQuery(activityId);
  const action = useMarkPerformed(activityId);
  const count = new Set(assignments?.map(({ pieceId }) => pieceId)).size;
  if (count === 0) return null;
  return (
    <Banner
      tone="recital"
      icon="library-music"
      message={t("repertoire.performed.offer", { count })}
      action={action}
    />
  );
}
