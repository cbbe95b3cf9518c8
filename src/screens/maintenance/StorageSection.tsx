import { sumBy } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { showToast } from "../../components/feedback/showToast";
import { ActionRow } from "../../components/lists/ActionRow";
import { CardList } from "../../components/lists/CardList";
import { MenuRow } from "../../components/lists/MenuRow";
import { Section } from "../../components/lists/Section";
import { QueryContent } from "../../components/states/QueryContent";
import { useConfirm } from "../../hooks/useConfirm";
import { useFormatter } from "../../hooks/useFormatter";
import { useSyncServices } from "../../hooks/useSync";
import type { StoredFile } from "../../interfaces/FileStore";
import { useScoreStorage } from "./useScoreStorage";

export function StorageSection() {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatter();
  const confirm = useConfirm();
  const { media } = useSyncServices();
  const storage = useScoreStorage();
  const formatSize = (files: StoredFile[]) =>
    formatFileSize(sumBy(files, ({ byteCount }) => byteCount));

  async function removeUnusedFiles(unusedFiles: StoredFile[]) {
    const size = formatSize(unusedFiles);
    const isConfirmed = await confirm({
      title: t("maintenance.storage.removeTitle", { count: unusedFiles.length }),
      message: t("maintenance.storage.removeMessage", { size }),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await media.deleteUnusedScores().then(
      () => showToast(t("maintenance.storage.removed", { size })),
      () => showToast(t("maintenance.storage.removeFailed")),
    );
    await storage.refetch();
  }

  return (
    <Section title={t("maintenance.storage.title")} footnote={t("maintenance.storage.hint")}>
      <QueryContent query={storage}>
        {({ storedFiles, unusedFiles }) => (
          <CardList>
            <MenuRow
              hasChevron={false}
              icon="picture-as-pdf"
              tone="exam"
              title={t("maintenance.storage.scores")}
              subtitle={t("maintenance.storage.fileCount", { count: storedFiles.length })}
              value={formatSize(storedFiles)}
            />
            <MenuRow
              hasChevron={false}
              icon="link-off"
              tone="neutral"
              title={t("maintenance.storage.unused")}
              subtitle={t("maintenance.storage.fileCount", { count: unusedFiles.length })}
              value={formatSize(unusedFiles)}
            />
            {unusedFiles.length > 0 && (
              <ActionRow
                isDestructive
                icon="delete-sweep"
                label={t("maintenance.storage.remove")}
                onPress={() => removeUnusedFiles(unusedFiles)}
              />
            )}
          </CardList>
        )}
      </QueryContent>
    </Section>
  );
}
