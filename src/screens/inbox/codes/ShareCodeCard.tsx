import { useTranslation } from "react-i18next";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { Button } from "../../../components/buttons/Button";
import { showToast } from "../../../components/feedback/showToast";
import { Card } from "../../../components/lists/Card";
import { AppText } from "../../../components/text/AppText";
import { useServices } from "../../../hooks/useServices";
import { formatShareCode } from "../../../models/shareCode";
import { THEME_COLORS } from "../../../theme/colors";

const QR_CODE_SIZE = 168;
// Scanners need dark modules on a light ground and a margin of four modules, in either theme.
const QR_COLORS = THEME_COLORS.light;

export function ShareCodeCard({ code }: { code: string }) {
  const { t } = useTranslation();
  const { device, sharing } = useServices();
  const codeText = formatShareCode(code);
  const showFailure = () => showToast(t("inbox.codes.shareFailed"));

  async function shareCode() {
    const outcome = await sharing.shareText(t("inbox.codes.shareMessage", { code: codeText }));
    if (outcome === "copied") showToast(t("common.copied"));
  }

  async function copyCode() {
    await device.copyText(codeText);
    showToast(t("common.copied"));
  }

  return (
    <Card className="gap-3">
      <View
        accessible
        role="img"
        aria-label={t("inbox.codes.qrCode")}
        className="self-center rounded-card p-7"
        style={{ backgroundColor: QR_COLORS.surface }}
      >
        <QRCode
          value={codeText}
          size={QR_CODE_SIZE}
          color={QR_COLORS.text}
          backgroundColor={QR_COLORS.surface}
        />
      </View>
      <View className="rounded-control bg-surface-muted px-2 py-3">
        <AppText selectable variant="name" weight="semibold" isTabular className="text-center">
          {codeText}
        </AppText>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          icon="ios-share"
          label={t("common.share")}
          className="grow"
          onPress={() => shareCode().catch(showFailure)}
        />
        <Button
          variant="tonal"
          icon="content-copy"
          label={t("common.copy")}
          className="grow"
          onPress={() => copyCode().catch(showFailure)}
        />
      </View>
    </Card>
  );
}
