import { useNavigation } from "@react-navigation/native";
import { partition } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/buttons/Button";
import { showSaveError } from "../../components/feedback/showSaveError";
import { Logo } from "../../components/icons/Logo";
import { CardList } from "../../components/lists/CardList";
import { ChoiceRow } from "../../components/lists/ChoiceRow";
import { MenuRow } from "../../components/lists/MenuRow";
import { useLanguage } from "../../hooks/useLanguage";
import { useServices } from "../../hooks/useServices";
import { useIsSignedIn } from "../../hooks/useSync";
import { useUpdateDeviceSettingsMutation } from "../../store/settingsApi";
import { LANGUAGE_OPTIONS, resolveLanguage } from "../../translations/languages";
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
  const deviceLanguage = resolveLanguage(useServices().appInfo.languageTags);
  // A small phone shows only three rows, so the preselected language comes first.
  const options = partition(LANGUAGE_OPTIONS, ({ value }) => value === deviceLanguage).flat();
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
        {options.map(({ value, label }) => (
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
