import { usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/buttons/Button";
import { Banner } from "../../components/feedback/Banner";
import { showToast } from "../../components/feedback/showToast";
import { DetailScreen } from "../../components/layout/DetailScreen";
import { ProgressScreen } from "../../components/layout/ProgressScreen";
import { StatusHeading } from "../../components/layout/StatusHeading";
import { CardList } from "../../components/lists/CardList";
import { MenuRow } from "../../components/lists/MenuRow";
import { useFormatter } from "../../hooks/useFormatter";
import { useServices } from "../../hooks/useServices";
import { useSyncServices } from "../../hooks/useSync";
import { useTask } from "../../hooks/useTask";
import { getToday } from "../../models/dates";
import { createBackup, type CreatedBackup } from "../../services/backup/createBackup";
import { joinDetails } from "../../translations/joinDetails";
import { useRecoveryKey } from "../account/recoveryKey/useRecoveryKey";
import { useBackupContext } from "./useBackupContext";

function getFileName(): string {
  return `Ledgerline ${getToday()}.ledgerline`;
}

export function BackupScreen() {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatter();
  const { files, sharing } = useServices();
  const { media } = useSyncServices();
  const { requireSavedKey, showKey } = useRecoveryKey();
  const createContext = useBackupContext();
  const { task, runTask } = useTask<CreatedBackup>();
  const backup = task.status === "done" ? task.result : undefined;

  usePreventRemove(task.status === "running", () => undefined);
  useEffect(() => backup && (() => void files.delete(backup.path)), [backup, files]);

  async function startBackup() {
    const key = await requireSavedKey();
    if (!key) return;
    await runTask(async (onProgress) =>
      createBackup({ ...(await createContext(key)), onProgress }, media),
    );
  }

  function shareBackup({ path }: CreatedBackup) {
    return sharing
      .shareFiles([{ path, fileName: getFileName(), mimeType: "application/octet-stream" }])
      .catch(() => showToast(t("maintenance.backup.shareFailed")));
  }

  if (task.status === "running") {
    return (
      <ProgressScreen
        icon="save-alt"
        tone="success"
        title={t("maintenance.backup.progress")}
        progress={task.progress}
        caption={t("maintenance.keepOpen")}
      />
    );
  }
  return (
    <DetailScreen
      isNarrow
      footer={
        backup ? (
          <Button
            icon="ios-share"
            label={t("maintenance.backup.share")}
            onPress={() => shareBackup(backup)}
          />
        ) : (
          <Button label={t("maintenance.backup.create")} onPress={startBackup} />
        )
      }
    >
      <StatusHeading
        icon={backup ? "check" : "save-alt"}
        tone="success"
        title={t(backup ? "maintenance.backup.readyTitle" : "maintenance.backup.title")}
        message={t(backup ? "maintenance.backup.readyMessage" : "maintenance.backup.message")}
      />
      {task.status === "failed" && (
        <Banner tone="danger" message={t("maintenance.backup.failed")} />
      )}
      {backup && backup.missingScoreCount > 0 && (
        <Banner
          message={t("maintenance.backup.missingScores", { count: backup.missingScoreCount })}
        />
      )}
      <CardList>
        {backup && (
          <MenuRow
            hasChevron={false}
            icon="insert-drive-file"
            tone="tutoring"
            title={getFileName()}
            subtitle={joinDetails(
              formatFileSize(backup.byteCount),
              t("maintenance.scoreCount", { count: backup.scoreCount }),
            )}
          />
        )}
        <MenuRow
          icon="vpn-key"
          tone="concert"
          title={t("account.key.title")}
          subtitle={t("maintenance.backup.keyHint")}
          onPress={showKey}
        />
      </CardList>
    </DetailScreen>
  );
}
