import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/buttons/Button";
import { DetailScreen } from "../../components/layout/DetailScreen";
import { StatusHeading } from "../../components/layout/StatusHeading";
import type { RestoreResult } from "../../services/backup/restoreBackup";
import { useGetSyncNoticesQuery } from "../../store/syncApi";
import { CourseQuestion } from "../account/CourseQuestion";

export function RestoreResultScreen({ result }: { result: RestoreResult }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openCourses = useGetSyncNoticesQuery().data?.openCourses ?? [];
  const { recordCount, scoreCount } = result;
  const hasRestored = recordCount + scoreCount > 0;

  return (
    <DetailScreen isNarrow footer={<Button label={t("common.done")} onPress={navigation.goBack} />}>
      <StatusHeading
        icon="check"
        tone="success"
        title={t(hasRestored ? "maintenance.restore.doneTitle" : "maintenance.restore.noneTitle")}
        message={
          hasRestored
            ? t("maintenance.restore.doneMessage", {
                records: t("maintenance.recordCount", { count: recordCount }),
                scores: t("maintenance.scoreCount", { count: scoreCount }),
              })
            : t("maintenance.restore.noneMessage")
        }
      />
      {openCourses.length > 1 && <CourseQuestion openCourses={openCourses} />}
    </DetailScreen>
  );
}
