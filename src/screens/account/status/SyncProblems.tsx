import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/feedback/Banner";
import { useScoreTransfers, useSyncState } from "../../../hooks/useSync";
import { useGetSyncNoticesQuery } from "../../../store/syncApi";

export function SyncProblems() {
  const { t } = useTranslation();
  const { failure, oversizedCount } = useSyncState();
  const unreadableCount = useGetSyncNoticesQuery().data?.unreadableCount ?? 0;
  const transfers = Object.values(useScoreTransfers());
  const statuses = transfers.map(({ status }) => status);
  const failedUpload = transfers.find((transfer) => transfer.status === "uploadFailed");
  const tooLargeCount = statuses.filter((status) => status === "tooLarge").length;
  const shownFailure =
    failure ?? failedUpload?.failure ?? (statuses.includes("quotaExceeded") ? "quota" : null);

  return (
    <>
      {shownFailure && <Banner message={t(`sync.failure.${shownFailure}`)} />}
      {failedUpload && <Banner message={t("sync.scoresNotUploaded")} />}
      {tooLargeCount > 0 && <Banner message={t("sync.scoresTooLarge", { count: tooLargeCount })} />}
      {oversizedCount > 0 && <Banner message={t("sync.oversized", { count: oversizedCount })} />}
      {unreadableCount > 0 && <Banner message={t("sync.unreadable", { count: unreadableCount })} />}
    </>
  );
}
