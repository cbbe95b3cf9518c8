import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/buttons/Button";
import { showSaveError } from "../../components/feedback/showSaveError";
import { Logo } from "../../components/icons/Logo";
import { CardList } from "../../components/lists/CardList";
import { ChoiceRow } from "../../components/lists/ChoiceRow";
import { MenuRow } from "../../components/lists/MenuRow";
import { useLanguage } from "../../hooks/useLanguage";
import { useIsSignedIn } from "../../hooks/useSync";
import { useUpdateDeviceSettingsMutation } from "../../store/settingsApi";
import { LANGUAGE_OPTIONS } from "../../translations/languages";
import { OnboardingPage, type PagePosition } from "./OnboardingPage";

export function LanguagePage({
  onContinue,
  ...position
}: PagePosition & { onContinue: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const language = useLanguage();
  const [updateDeviceSettings] = useUpdateDeviceSettingsMutation();
  return (
    <OnboardingPage
      {...position}
      illustration={<Logo />}
      title={t("onboarding.welcomeTitle")}
      message={t("onboarding.welcomeMessage")}
      actions={
        <>
          <Button label={t("common.continue")} onPress={onContinue} />
          {!isSignedIn && (
            <Button
              variant="text"
              label={t("account.haveNotebook")}
              onPress={() => navigation.navigate("SignIn", { expectsNotebook: true })}
            />
          )}
        </>
      }
    >
      <CardList>
        {LANGUAGE_OPTIONS.map(({ value, label }) => (
          <ChoiceRow
            key={value}
            title={label}
            isSelected={value === language}
            onPress={() => updateDeviceSettings({ language: value }).unwrap().catch(showSaveError)}
          />
        ))}
      </CardList>
      <CardList>
        <MenuRow
          icon="settings-backup-restore"
          tone="tutoring"
          title={t("maintenance.restore.title")}
          onPress={() => navigation.navigate("RestoreBackup")}
        />
      </CardList>
    </OnboardingPage>
  );
}
