import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Banner } from "../../../components/feedback/Banner";
import { Card } from "../../../components/lists/Card";
import { AppText } from "../../../components/text/AppText";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useSyncServices, useSyncState } from "../../../hooks/useSync";
import { useThemeColors } from "../../../hooks/useThemeColors";

/** Replaces a code that the server has not registered: a companion app would be refused with it. */
export function PendingCodeCard() {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const isOnline = useIsOnline();
  const { engine } = useSyncServices();
  const { isSyncing, failure } = useSyncState();

  if (!isOnline) return <Banner icon="cloud-off" message={t("inbox.codes.shownWhenOnline")} />;
  if (failure && !isSyncing) {
    return (
      <Banner
        tone="danger"
        message={t("inbox.codes.registrationFailed")}
        action={{ label: t("common.retry"), onPress: () => void engine.sync() }}
      />
    );
  }
  return (
    <Card className="min-h-48 items-center justify-center gap-3">
      <ActivityIndicator aria-hidden color={colors.action} />
      <AppText color="textMuted">{t("inbox.codes.registering")}</AppText>
    </Card>
  );
}
