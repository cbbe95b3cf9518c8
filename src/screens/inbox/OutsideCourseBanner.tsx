import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Banner } from "../../components/feedback/Banner";

export function OutsideCourseBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      message={t("inbox.outsideCourse")}
      action={{ label: t("settings.shareCodes"), onPress: () => navigation.navigate("ShareCodes") }}
    />
  );
}
