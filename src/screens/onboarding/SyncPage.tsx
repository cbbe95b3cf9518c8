import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/buttons/Button";
import { Banner } from "../../components/feedback/Banner";
import { IconTile } from "../../components/icons/IconTile";
import { CardList } from "../../components/lists/CardList";
import { MenuRow } from "../../components/lists/MenuRow";
import { useLinkedAccount } from "../../hooks/useSync";
import { describeSaveError } from "../../translations/describeError";
import { OnboardingPage, type PagePosition } from "./OnboardingPage";

interface SyncPageProps extends PagePosition {
  isSaving: boolean;
  saveError: unknown;
  onStart: () => void;
}

/** Precedes the creation of the course, so that signing in to an existing notebook adds none. */
export function SyncPage({ isSaving, saveError, onStart, ...position }: SyncPageProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useLinkedAccount();
  return (
    <OnboardingPage
      {...position}
      illustration={<IconTile icon="devices" tone="tutoring" size="large" />}
      title={t("account.onboardingTitle")}
      message={t("account.onboardingMessage")}
      actions={<Button label={t("onboarding.start")} isLoading={isSaving} onPress={onStart} />}
    >
      <CardList>
        {account?.status === "signedIn" ? (
          <MenuRow
            icon="cloud-done"
            tone="success"
            title={t("account.signedIn")}
            subtitle={account.email}
            hasChevron={false}
          />
        ) : (
          <MenuRow
            icon="cloud-sync"
            tone="tutoring"
            title={t("account.signInToSync")}
            onPress={() => navigation.navigate("SignIn")}
          />
        )}
      </CardList>
      {saveError ? <Banner tone="danger" message={describeSaveError(saveError)} /> : null}
    </OnboardingPage>
  );
}
