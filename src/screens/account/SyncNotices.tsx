import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Banner } from "../../components/feedback/Banner";
import { showSaveError } from "../../components/feedback/showSaveError";
import { Card } from "../../components/lists/Card";
import { useLinkedAccount, useSyncState } from "../../hooks/useSync";
import { useDismissArchivedWorkNoticeMutation, useGetSyncNoticesQuery } from "../../store/syncApi";
import { CourseQuestion } from "./CourseQuestion";
import { DownloadProgressBar } from "./DownloadProgressBar";

/** What sync has to tell or ask, for Home. Usually nothing. */
export function SyncNotices() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useLinkedAccount();
  const { isSyncing, lastSyncedAt, download, failure, oversizedCount } = useSyncState();
  const { data: notices } = useGetSyncNoticesQuery();
  const [dismissArchivedWorkNotice] = useDismissArchivedWorkNoticeMutation();
  if (!notices) return null;

  const { replacedEditCount, coursesWithArchivedWork, openCourses } = notices;
  // Until the first sync completes, an open course may only lack its archived version.
  const isFirstSync = isSyncing && lastSyncedAt === null;

  return (
    <>
      {isFirstSync && download && (
        <Card>
          <DownloadProgressBar download={download} />
        </Card>
      )}
      {account?.status === "expired" && (
        <Banner
          icon="sync-problem"
          message={t("account.expiredMessage")}
          action={{ label: t("account.signInAgain"), onPress: () => navigation.navigate("SignIn") }}
        />
      )}
      {account?.status === "signedIn" && (failure === "quota" || oversizedCount > 0) && (
        <Banner
          icon="sync-problem"
          message={t("sync.needsAttention")}
          action={{ label: t("sync.review"), onPress: () => navigation.navigate("SyncStatus") }}
        />
      )}
      {replacedEditCount > 0 && (
        <Banner
          icon="history"
          message={t("sync.replaced.notice", { count: replacedEditCount })}
          action={{ label: t("sync.review"), onPress: () => navigation.navigate("ReplacedEdits") }}
        />
      )}
      {coursesWithArchivedWork.length > 0 && (
        <Banner
          icon="inventory-2"
          message={t("sync.archivedWork", {
            name: coursesWithArchivedWork.map(({ name }) => name).join(", "),
          })}
          action={{
            label: t("sync.dismiss"),
            onPress: () => void dismissArchivedWorkNotice().unwrap().catch(showSaveError),
          }}
        />
      )}
      {openCourses.length > 1 && !isFirstSync && <CourseQuestion openCourses={openCourses} />}
    </>
  );
}
