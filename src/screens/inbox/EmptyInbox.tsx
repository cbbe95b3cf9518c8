import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../components/states/EmptyState";
import { useIsSignedIn } from "../../hooks/useSync";

export function EmptyInbox() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  return (
    <EmptyState
      title={t("inbox.emptyTitle")}
      message={t("inbox.emptyMessage")}
      action={
        isSignedIn
          ? {
              label: t("settings.shareCodes"),
              icon: "qr-code-2",
              onPress: () => navigation.navigate("ShareCodes"),
            }
          : { label: t("account.signInToSync"), onPress: () => navigation.navigate("SignIn") }
      }
    />
  );
}
