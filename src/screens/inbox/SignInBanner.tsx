import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Banner } from "../../components/feedback/Banner";

export function SignInBanner({ message }: { message: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      tone="tutoring"
      icon="cloud-sync"
      message={message}
      action={{ label: t("account.signInToSync"), onPress: () => navigation.navigate("SignIn") }}
    />
  );
}
