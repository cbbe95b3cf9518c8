import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState, BackHandler, Platform } from "react-native";

import { TextButton } from "../../components/buttons/TextButton";
import { Screen } from "../../components/layout/Screen";
import { useDeviceSettings } from "../../store/settingsApi";
import { ChoosePasscode } from "./ChoosePasscode";
import { ForgotPasscode } from "./ForgotPasscode";
import { useAppLock } from "./useAppLock";
import { useBiometrics } from "./useBiometrics";
import { VerifyPasscode } from "./VerifyPasscode";

export function LockScreen() {
  const { t } = useTranslation();
  const appLock = useAppLock();
  const enrolledBiometrics = useBiometrics();
  const biometrics = useDeviceSettings().biometric ? enrolledBiometrics : null;
  const [step, setStep] = useState<"unlock" | "forgot" | "choose">("unlock");

  async function unlockWithBiometrics() {
    if (await biometrics?.authenticate()) await appLock.unlock();
  }

  useOnceInForeground(biometrics !== null, unlockWithBiometrics);
  useEffect(() => {
    if (step !== "choose") return;
    // Otherwise whoever opens the app next could choose the passcode without any verification.
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background") setStep("unlock");
    });
    return () => subscription.remove();
  }, [step]);
  useEffect(() => {
    if (Platform.OS !== "android") return;
    // Android's back button would otherwise navigate the screens under the lock.
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      if (step === "unlock") BackHandler.exitApp();
      else setStep("unlock");
      return true;
    });
    return () => subscription.remove();
  }, [step]);

  return (
    <Screen>
      {step === "unlock" && (
        <VerifyPasscode
          title={t("common.appName")}
          extraKey={
            biometrics
              ? {
                  icon: biometrics.icon,
                  label: biometrics.label,
                  onPress: () => void unlockWithBiometrics(),
                }
              : undefined
          }
          footer={
            <TextButton size="small" label={t("lock.forgot")} onPress={() => setStep("forgot")} />
          }
          onVerified={() => appLock.unlock()}
        />
      )}
      {step === "forgot" && (
        <ForgotPasscode onVerified={() => setStep("choose")} onBack={() => setStep("unlock")} />
      )}
      {step === "choose" && <ChoosePasscode onStored={() => appLock.unlock()} />}
    </Screen>
  );
}

/** Only once: the biometric prompt itself changes the app state, so a repeat would loop. */
function useOnceInForeground(isEnabled: boolean, callback: () => Promise<void>): void {
  const runCallback = useEffectEvent(() => void callback());
  useEffect(() => {
    if (!isEnabled) return;
    if (AppState.currentState !== "background") return runCallback();
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState !== "active") return;
      subscription.remove();
      runCallback();
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
