import { useTranslation } from "react-i18next";

import { DetailScreen } from "../../components/layout/DetailScreen";
import { CardList } from "../../components/lists/CardList";
import { MenuRow } from "../../components/lists/MenuRow";
import { Section } from "../../components/lists/Section";
import type { ScreenProps } from "../../interfaces/ScreenProps";
import { ReminderProblem } from "../reminders/ReminderProblem";
import { DisplaySettings } from "./DisplaySettings";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">) {
  const { t } = useTranslation();
  return (
    <DetailScreen isNarrow title={t("settings.title")}>
      <Section title={t("settings.display")}>
        <DisplaySettings />
      </Section>
      <Section title={t("settings.planning")}>
        <CardList>
          <MenuRow
            icon="date-range"
            tone="concert"
            title={t("settings.course")}
            onPress={() => navigation.navigate("CourseForm")}
          />
          <MenuRow
            icon="notifications"
            tone="exam"
            title={t("settings.reminders")}
            onPress={() => navigation.navigate("Reminders")}
          />
          <MenuRow
            icon="event-available"
            tone="success"
            title={t("settings.systemCalendar")}
            onPress={() => navigation.navigate("SystemCalendar")}
          />
        </CardList>
        <ReminderProblem />
      </Section>
      <Section title={t("settings.privacy")}>
        <CardList>
          <MenuRow
            icon="lock"
            tone="class"
            title={t("settings.protection")}
            onPress={() => navigation.navigate("Protection")}
          />
          <MenuRow
            icon="sync"
            tone="tutoring"
            title={t("settings.syncStatus")}
            onPress={() => navigation.navigate("SyncStatus")}
          />
          <MenuRow
            icon="qr-code-2"
            tone="recital"
            title={t("settings.shareCodes")}
            onPress={() => navigation.navigate("ShareCodes")}
          />
        </CardList>
      </Section>
      <Section title={t("common.appName")}>
        <CardList>
          <MenuRow
            icon="build"
            tone="concert"
            title={t("settings.maintenance")}
            onPress={() => navigation.navigate("Maintenance")}
          />
          <MenuRow
            icon="info"
            tone="neutral"
            title={t("settings.about")}
            onPress={() => navigation.navigate("About")}
          />
        </CardList>
      </Section>
    </DetailScreen>
  );
}
