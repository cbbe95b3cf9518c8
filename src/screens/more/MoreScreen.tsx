import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { usePreloadPlots } from "../../components/charts/usePlots";
import { Columns } from "../../components/layout/Columns";
import { TabScreen } from "../../components/layout/TabScreen";
import { CardList } from "../../components/lists/CardList";
import { MenuRow } from "../../components/lists/MenuRow";
import { Section } from "../../components/lists/Section";
import { useCourse } from "../../hooks/useCourse";
import { useServices } from "../../hooks/useServices";
import { useSyncSummary } from "../account/useSyncSummary";
import { UnreadBadge } from "../inbox/UnreadBadge";

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const course = useCourse();
  const syncSummary = useSyncSummary();
  const { extraScreens = [] } = useServices();
  usePreloadPlots();

  return (
    <TabScreen title={t("common.tabs.more")} eyebrow={syncSummary ?? course.name}>
      <Columns>
        <Section title={t("more.teaching")}>
          <CardList>
            <MenuRow
              icon="inbox"
              tone="tutoring"
              title={t("more.inbox")}
              trailing={<UnreadBadge />}
              onPress={() => navigation.navigate("Inbox")}
            />
            <MenuRow
              icon="contacts"
              tone="recital"
              title={t("more.contacts")}
              onPress={() => navigation.navigate("Contacts")}
            />
            <MenuRow
              icon="rule"
              tone="concert"
              title={t("more.rubrics")}
              onPress={() => navigation.navigate("Rubrics")}
            />
          </CardList>
        </Section>
        <Section title={t("more.results")}>
          <CardList>
            <MenuRow
              icon="bar-chart"
              tone="class"
              title={t("more.statistics")}
              onPress={() => navigation.navigate("Statistics")}
            />
            <MenuRow
              icon="workspace-premium"
              tone="concert"
              title={t("reports.termGrades.title")}
              onPress={() => navigation.navigate("TermGrades")}
            />
            <MenuRow
              icon="description"
              tone="exam"
              title={t("more.reports")}
              onPress={() => navigation.navigate("Reports")}
            />
          </CardList>
        </Section>
        <Section title={t("more.notebook")}>
          <CardList>
            <MenuRow
              icon="swap-vert"
              tone="success"
              title={t("more.importExport")}
              onPress={() => navigation.navigate("ImportExport")}
            />
            <MenuRow
              icon="event-repeat"
              tone="tutoring"
              title={t("more.courseChange")}
              onPress={() => navigation.navigate("CourseChange")}
            />
            <MenuRow
              icon="inventory-2"
              tone="concert"
              title={t("more.archive")}
              onPress={() => navigation.navigate("Archive")}
            />
            <MenuRow
              icon="settings"
              tone="recital"
              title={t("settings.title")}
              onPress={() => navigation.navigate("Settings")}
            />
            {extraScreens.map(({ title, icon }) => (
              <MenuRow
                key={title}
                icon={icon}
                tone="neutral"
                title={title}
                onPress={() => navigation.navigate("ExtraScreen", { title })}
              />
            ))}
          </CardList>
        </Section>
      </Columns>
    </TabScreen>
  );
}
