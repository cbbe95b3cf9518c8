import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/buttons/Button";
import { DetailScreen } from "../../components/layout/DetailScreen";
import { StatusHeading } from "../../components/layout/StatusHeading";
import { CardList } from "../../components/lists/CardList";
import { MenuRow } from "../../components/lists/MenuRow";
import type { Course } from "../../models/course";
import type { CourseChangePlan } from "../../models/courseChange";

export function CourseStartedStep({ source, plan }: { source: Course; plan: CourseChangePlan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showStudents = () =>
    navigation.dispatch(StackActions.popTo("Tabs", { screen: "Students" }));

  return (
    <DetailScreen isNarrow footer={<Button label={t("common.done")} onPress={showStudents} />}>
      <StatusHeading
        icon="check"
        tone="success"
        title={t("archive.change.doneTitle", { name: plan.details.name })}
        message={t("archive.change.doneMessage", { name: source.name })}
      />
      <CardList>
        <MenuRow
          icon="date-range"
          tone="concert"
          title={t("archive.change.addTerms")}
          onPress={() => navigation.navigate("CourseForm")}
        />
        <MenuRow
          icon="swap-vert"
          tone="success"
          title={t("archive.change.importStudents")}
          onPress={() => navigation.navigate("CsvImport", { entity: "students" })}
        />
        <MenuRow
          icon="inventory-2"
          tone="tutoring"
          title={t("more.archive")}
          onPress={() => navigation.navigate("Archive")}
        />
      </CardList>
    </DetailScreen>
  );
}
