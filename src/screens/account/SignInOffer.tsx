import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../components/buttons/IconButton";
import { showSaveError } from "../../components/feedback/showSaveError";
import { CardList } from "../../components/lists/CardList";
import { MenuRow } from "../../components/lists/MenuRow";
import { useLinkedAccount } from "../../hooks/useSync";
import { useDeviceSettings, useUpdateDeviceSettingsMutation } from "../../store/settingsApi";

/** Shown until the teacher signs in or dismisses it. */
export function SignInOffer() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useLinkedAccount();
  const { isSignInOfferDismissed } = useDeviceSettings();
  const [updateDeviceSettings] = useUpdateDeviceSettingsMutation();
  if (account || isSignInOfferDismissed) return null;

  return (
    <CardList>
      <MenuRow
        icon="cloud-sync"
        tone="tutoring"
        title={t("account.signInToSync")}
        subtitle={t("account.offerMessage")}
        hasChevron={false}
        onPress={() => navigation.navigate("SignIn")}
        actions={
          <IconButton
            icon="close"
            color="textMuted"
            label={t("sync.dismiss")}
            onPress={() =>
              updateDeviceSettings({ isSignInOfferDismissed: true }).unwrap().catch(showSaveError)
            }
          />
        }
      />
    </CardList>
  );
}
