import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../components/buttons/IconButton";

/** A header button that opens Reports with the student, the group or the term chosen. */
export function ReportButton(params: NonNullable<ReactNavigation.RootParamList["Reports"]>) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon="description"
      label={t("reports.create")}
      onPress={() => navigation.navigate("Reports", { ...params })}
    />
  );
}
