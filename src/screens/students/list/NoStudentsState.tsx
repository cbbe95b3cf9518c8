import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/states/EmptyState";
import { useCourse } from "../../../hooks/useCourse";

export function NoStudentsState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useCourse().archived) return <EmptyState title={t("students.emptyArchived")} />;
  return (
    <EmptyState
      title={t("students.emptyTitle")}
      message={t("students.emptyMessage")}
      action={{
        label: t("common.add"),
        icon: "add",
        onPress: () => navigation.navigate("StudentForm"),
      }}
      secondaryAction={{
        label: t("students.importCsv"),
        onPress: () => navigation.navigate("CsvImport", { entity: "students" }),
      }}
    />
  );
}
