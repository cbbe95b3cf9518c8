import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProgressBar } from "../../components/feedback/ProgressBar";
import { AppText } from "../../components/text/AppText";
import type { DownloadProgress } from "../../services/sync/pullRecords";

/** `download` is null until the first page has arrived. */
export function DownloadProgressBar({ download }: { download: DownloadProgress | null }) {
  const { t } = useTranslation();
  const hasTotal = download !== null && download.totalCount > 0;
  return (
    <View className="gap-2">
      <ProgressBar
        label={t("sync.syncing")}
        progress={hasTotal ? download.recordCount / download.totalCount : 0}
        isAnimated={false}
      />
      <AppText variant="caption" isTabular className="text-center">
        {hasTotal ? t("sync.downloadProgress", { ...download }) : t("sync.syncing")}
      </AppText>
    </View>
  );
}
