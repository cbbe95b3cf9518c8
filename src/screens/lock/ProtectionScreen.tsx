import { useTranslation } from "react-i18next";

import { showSaveError } from "../../components/feedback/showSaveError";
import { IconTile } from "../../components/icons/IconTile";
import { DetailScreen } from "../../components/layout/DetailScreen";
import { CardList } from "../../components/lists/CardList";
import { MenuRow } from "../../components/lists/MenuRow";
import { Section } from "../../components/lists/Section";
import { SelectRow } from "../../components/lists/SelectRow";
import { SwitchRow } from "../../components/lists/SwitchRow";
import { useServices } from "../../hooks/useServices";
import type { ScreenProps } from "../../interfaces/ScreenProps";
import type { DeviceSettings } from "../../models/deviceSettings";
import { useDeviceSettings, useUpdateDeviceSettingsMutation } from "../../store/settingsApi";
import { useRecoveryKey } from "../account/recoveryKey/useRecoveryKey";
import { useBiometrics } from "./useBiometrics";

const LOCK_TIMEOUT_MINUTES = [0, 1, 5, 15, 60];

export function ProtectionScreen({ navigation }: ScreenProps<"Protection">) {
  const { t } = useTranslation();
  const services = useServices();
  const biometrics = useBiometrics();
  const { requireSavedKey } = useRecoveryKey();
  const { isPasscodeSet, biometric, lockTimeoutMin } = useDeviceSettings();
  const [updateDeviceSettings] = useUpdateDeviceSettingsMutation();

  function saveSettings(fields: Partial<DeviceSettings>) {
    updateDeviceSettings(fields).unwrap().catch(showSaveError);
  }

  async function togglePasscode() {
    if (isPasscodeSet) return navigation.navigate("Passcode", { action: "remove" });
    // Without a device lock, only the recovery key can reset a forgotten passcode.
    const isResettable = (await services.biometrics?.hasDeviceLock()) || (await requireSavedKey());
    if (isResettable) navigation.navigate("Passcode", { action: "set" });
  }

  async function toggleBiometrics() {
    if (biometric || (await biometrics?.authenticate())) saveSettings({ biometric: !biometric });
  }

  return (
    <DetailScreen isNarrow title={t("settings.protection")}>
      <Section title={t("lock.appLock")} footnote={t("lock.explanation")}>
        <CardList>
          <SwitchRow
            leading={<IconTile icon="lock" tone="class" />}
            title={t("lock.passcode")}
            value={isPasscodeSet}
            onValueChange={togglePasscode}
          />
          {isPasscodeSet && biometrics && (
            <SwitchRow
              leading={<IconTile icon={biometrics.icon} tone="success" />}
              title={biometrics.label}
              value={biometric}
              onValueChange={toggleBiometrics}
            />
          )}
          {isPasscodeSet && (
            <SelectRow
              icon="timer"
              tone="concert"
              title={t("lock.timeout")}
              options={LOCK_TIMEOUT_MINUTES.map((count) => ({
                value: count,
                label: count === 0 ? t("lock.immediately") : t("lock.afterMinutes", { count }),
              }))}
              value={lockTimeoutMin}
              onChange={(minutes) => saveSettings({ lockTimeoutMin: minutes })}
            />
          )}
          {isPasscodeSet && (
            <MenuRow
              icon="pin"
              tone="tutoring"
              title={t("lock.change")}
              onPress={() => navigation.navigate("Passcode", { action: "set" })}
            />
          )}
        </CardList>
      </Section>
    </DetailScreen>
  );
}
