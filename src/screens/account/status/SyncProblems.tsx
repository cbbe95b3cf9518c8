import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/feedback/Banner";
import { useScoreTransfers, useSyncState } from "../../../hooks/useSync";
import { useGetSyncNoticesQuery } from "../../../store/syncApi";

export function SyncProblems() {
  const { t } = useTranslation();
  const { failure, oversizedCount } = useSyncState();
  const unreadableCount = useGetSyncNoticesQuery().data?.unreadableCount ?? 0;
  const statuses = Object.values(useScoreTransfers()).map(({ status }) => status);
  const tooLargeCount = statuses.filter((status) => status === "tooLarge").length;
  const shownFailure = failure ?? (statuses.includes("quotaExceeded") ? "quota" : null);

  return (
    <>
      {shownFailure && <Banner message={t(`sync.failure.${shownFailure}`)} />}
      {tooLargeCount > 0 && <Banner message={t("sync.scoresTooLarge", { count: tooLargeCount })} />}
      {oversizedCount > 0 && <Banner message={t("sync.oversized", { count: oversizedCount })} />}
      {unreadableCount > 0 && <Banner message={t("sync.unreadable", { count: unreadableCount })} />}
    </>
  );
}
