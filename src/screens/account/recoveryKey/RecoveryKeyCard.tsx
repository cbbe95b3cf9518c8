import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../components/buttons/Button";
import { FieldError } from "../../../components/fields/FieldError";
import { Card } from "../../../components/lists/Card";
import { AppText } from "../../../components/text/AppText";
import { useServices } from "../../../hooks/useServices";
import {
  formatRecoveryKey,
  type RecoveryKey,
  splitRecoveryKey,
} from "../../../services/crypto/recoveryKey";
import { useRequest } from "../useRequest";

export function RecoveryKeyCard({ recoveryKey }: { recoveryKey: RecoveryKey }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { runRequest, error } = useRequest();
  const [isCopied, setIsCopied] = useState(false);
  const keyText = formatRecoveryKey(recoveryKey);

  async function copyKey() {
    await device.copyText(keyText);
    setIsCopied(true);
  }

  return (
    <Card className="gap-3">
      <View
        accessible
        role="img"
        aria-label={`${t("account.key.title")}: ${keyText}`}
        className="flex-row flex-wrap justify-center gap-1.5"
      >
        {splitRecoveryKey(recoveryKey).map((group, index) => (
          <View key={index} className="min-w-[22%] grow rounded-lg bg-surface-muted py-2">
            <AppText variant="sectionTitle" isTabular className="text-center tracking-wider">
              {group}
            </AppText>
          </View>
        ))}
      </View>
      <Button
        variant="tonal"
        icon={isCopied ? "check" : "content-copy"}
        label={isCopied ? t("common.copied") : t("common.copy")}
        onPress={() => runRequest(copyKey)}
      />
      <FieldError message={error} />
    </Card>
  );
}
