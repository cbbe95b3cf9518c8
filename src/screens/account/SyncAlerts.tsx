import { useNavigation } from "@react-navigation/native";
import { use, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "../../components/feedback/showToast";
import { useScoreTransfers, useSyncServices } from "../../hooks/useSync";
import { CourseContext } from "../../provider/appContexts";
import { useGetSyncNoticesQuery } from "../../store/syncApi";

/** Reports what sync finds while any screen is open. Renders nothing. */
export function SyncAlerts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useSyncServices();
  // Without a course there is no edit to replace, and each refetch would delay the first download.
  const hasCourse = use(CourseContext) !== null;
  const { data: notices } = useGetSyncNoticesQuery(undefined, { skip: !hasCourse });
  const transfers = Object.values(useScoreTransfers());
  const tooLargeCount = transfers.filter(({ status }) => status === "tooLarge").length;
  const overQuotaCount = transfers.filter(({ status }) => status === "quotaExceeded").length;

  useEffect(
    () =>
      account.state.subscribe(() => {
        if (account.state.getValue()?.status === "expired") navigation.navigate("SignIn");
      }),
    [account, navigation],
  );
  useOnIncrease(notices?.replacedEditCount, (count) =>
    showToast(t("sync.replaced.notice", { count }), {
      label: t("sync.review"),
      onPress: () => navigation.navigate("ReplacedEdits"),
    }),
  );
  useOnIncrease(tooLargeCount, (count) => showToast(t("sync.scoresTooLarge", { count })));
  useOnIncrease(overQuotaCount, () => showToast(t("sync.failure.quota")));

  return null;
}

function useOnIncrease(count: number | undefined, onIncrease: (increase: number) => void): void {
  const previousCount = useRef(count);
  useEffect(() => {
    const increase = (count ?? 0) - (previousCount.current ?? Infinity);
    previousCount.current = count;
    if (increase > 0) onIncrease(increase);
  }, [count, onIncrease]);
}
