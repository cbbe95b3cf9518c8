import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../components/layout/DetailScreen";
import { CardList } from "../../components/lists/CardList";
import { MenuRow } from "../../components/lists/MenuRow";
import { Section } from "../../components/lists/Section";
import type { ScreenProps } from "../../interfaces/ScreenProps";
import { StorageSection } from "./StorageSection";

export function MaintenanceScreen({ navigation }: ScreenProps<"Maintenance">) {
  const { t } = useTranslation();
  return (
    <DetailScreen isNarrow title={t("settings.maintenance")}>
      <Section title={t("maintenance.backup.section")}>
        <CardList>
          <MenuRow
            icon="save-alt"
            tone="success"
            title={t("maintenance.backup.title")}
            subtitle={t("maintenance.backup.hint")}
            onPress={() => navigation.navigate("Backup")}
          />
          <MenuRow
            icon="settings-backup-restore"
            tone="tutoring"
            title={t("maintenance.restore.title")}
            subtitle={t("maintenance.restore.hint")}
            onPress={() => navigation.navigate("RestoreBackup")}
          />
        </CardList>
      </Section>
      <Section title={t("maintenance.tidyUp")}>
        <CardList>
          <MenuRow
            icon="find-replace"
            tone="class"
            title={t("maintenance.rename.title")}
            subtitle={t("maintenance.rename.hint")}
            onPress={() => navigation.navigate("RenameValues")}
          />
          <MenuRow
            icon="checklist"
            tone="recital"
            title={t("maintenance.editStudents")}
            subtitle={t("maintenance.editStudentsHint")}
            onPress={() => navigation.popTo("Tabs", { screen: "Students" })}
          />
        </CardList>
      </Section>
      <StorageSection />
    </DetailScreen>
  );
}
