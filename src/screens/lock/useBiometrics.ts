import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../hooks/useServices";
import type { BiometricType } from "../../interfaces/Biometrics";

const BIOMETRIC_ICONS = { face: "face", fingerprint: "fingerprint" } as const;

/** Null until the device reports an enrolled face or fingerprint. */
export function useBiometrics() {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const [type, setType] = useState<BiometricType | null>(null);

  useEffect(() => {
    void biometrics?.getEnrolledType().then(setType);
  }, [biometrics]);

  if (!biometrics || !type) return null;
  return {
    icon: BIOMETRIC_ICONS[type],
    label: t(`lock.biometric.${type}`),
    authenticate: async () =>
      (await biometrics.authenticate(t("lock.unlockPrompt"), t("common.cancel"))) === "success",
  };
}
