import { usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/buttons/Button";
import { Banner } from "../../components/feedback/Banner";
import { showToast } from "../../components/feedback/showToast";
import { DetailScreen } from "../../components/layout/DetailScreen";
import { ProgressScreen } from "../../components/layout/ProgressScreen";
import { StatusHeading } from "../../components/layout/StatusHeading";
import { ActionRow } from "../../components/lists/ActionRow";
import { CardList } from "../../components/lists/CardList";
import { MenuRow } from "../../components/lists/MenuRow";
import { useFormatter } from "../../hooks/useFormatter";
import { BackupError } from "../../services/backup/BackupError";
import { useGetActiveCourseQuery } from "../../store/courseApi";
import { EnterRecoveryKeyForm } from "../account/recoveryKey/EnterRecoveryKeyForm";
import { RestoreResultScreen } from "./RestoreResultScreen";
import { useRestore } from "./useRestore";

export function RestoreBackupScreen() {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatter();
  const isOnboarding = !useGetActiveCourseQuery().data;
  const { task, backup, error, chooseFile, restoreWithKey } = useRestore(() => {
    // The first course closes this screen before it can show the result.
    if (isOnboarding) showToast(t("maintenance.restore.doneTitle"));
  });

  usePreventRemove(task.status === "running", () => undefined);

  if (task.status === "done") return <RestoreResultScreen result={task.result} />;
  if (task.status === "running") {
    return (
      <ProgressScreen
        icon="settings-backup-restore"
        tone="tutoring"
        title={t("maintenance.restore.progress")}
        progress={task.progress}
        caption={t("maintenance.keepOpen")}
      />
    );
  }

  const problem = error instanceof BackupError ? error.problem : "failed";
  const canRestore = backup && !(error instanceof BackupError);
  const key = canRestore ? backup.key : null;
  const needsKey = canRestore && !key;
  const footer = key ? (
    <Button label={t("maintenance.restore.start")} onPress={() => restoreWithKey(key)} />
  ) : (
    <Button label={t("maintenance.restore.chooseFile")} onPress={chooseFile} />
  );

  return (
    <DetailScreen isNarrow footer={!needsKey && footer}>
      <StatusHeading
        icon={needsKey ? "vpn-key" : "settings-backup-restore"}
        tone="tutoring"
        title={t("maintenance.restore.title")}
        message={t(needsKey ? "maintenance.restore.keyMessage" : "maintenance.restore.message")}
      />
      {error !== undefined && (
        <Banner
          tone="danger"
          message={`${t(`maintenance.restore.problem.${problem}`)} ${t("maintenance.nothingChanged")}`}
        />
      )}
      {canRestore && (
        <CardList>
          <MenuRow
            hasChevron={false}
            icon="insert-drive-file"
            tone="tutoring"
            title={backup.file.fileName}
            subtitle={formatFileSize(backup.file.byteCount)}
          />
          <ActionRow icon="folder-open" label={t("csv.chooseAnotherFile")} onPress={chooseFile} />
        </CardList>
      )}
      {needsKey && (
        <EnterRecoveryKeyForm
          mismatchMessage={t("maintenance.restore.problem.wrongKey")}
          onSubmit={restoreWithKey}
        />
      )}
    </DetailScreen>
  );
}
