import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProgressBar } from "../../components/feedback/ProgressBar";
import { IconTile } from "../../components/icons/IconTile";
import { AppText } from "../../components/text/AppText";
import { useFormatter } from "../../hooks/useFormatter";

export function ScoreDownloadProgress({ fraction }: { fraction: number | undefined }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const title = t("scores.downloadTitle");
  return (
    <View className="w-full max-w-[300px] grow items-center justify-center gap-4 self-center pb-16">
      <IconTile icon="cloud-download" tone="neutral" size="large" />
      <AppText role="heading" variant="figure" className="text-center">
        {title}
      </AppText>
      <ProgressBar label={title} progress={fraction} />
      <AppText isTabular color="textMuted">
        {fraction === undefined ? " " : formatPercent(fraction)}
      </AppText>
    </View>
  );
}
