import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "../../components/feedback/Banner";
import { Card } from "../../components/lists/Card";
import { Section } from "../../components/lists/Section";
import { SectionedCardList } from "../../components/lists/SectionedCardList";
import { AppText } from "../../components/text/AppText";
import { useCourse } from "../../hooks/useCourse";
import { useFocusedQuery } from "../../hooks/useFocusedQuery";
import { useNow } from "../../hooks/useNow";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import type { ActivityEntry } from "../../models/activityEntry";
import { countCompletedItems, findCurrentItem, listOpenItems } from "../../models/homeAgenda";
import { homeApi } from "../../store/homeApi";
import { SignInOffer } from "../account/SignInOffer";
import { SyncNotices } from "../account/SyncNotices";
import { useUnreadSection } from "../inbox/useUnreadSection";
import { CurrentActivityCard } from "./CurrentActivityCard";
import { FreeTimeCard } from "./FreeTimeCard";
import { HomeRow } from "./HomeRow";
import {
  buildActivityRow,
  type HomeRowData,
  listAssessmentRows,
  listUncompletedRows,
} from "./homeRows";
import { useRetainedItems } from "./useRetainedItems";

const COLLAPSED_ROW_COUNT = 4;
const COLLAPSED_SCHEDULE_ROW_COUNT = 12;

interface HomeAgendaProps {
  today: string;
  todayEntries: ActivityEntry[];
}

/** Mounts once today's activities are loaded, so its own queries never delay them. */
export function HomeAgenda({ today, todayEntries }: HomeAgendaProps) {
  const { t } = useTranslation();
  const courseId = useCourse().id;
  const now = useNow();
  const { isSplit } = useWindowLayout();
  const homeQuery = { courseId, today };
  const uncompletedQuery = useFocusedQuery(homeApi.endpoints.getUncompletedItems, homeQuery);
  const assessmentsQuery = useFocusedQuery(homeApi.endpoints.getUpcomingAssessments, homeQuery);
  const unreadSection = useUnreadSection();
  const { retainedItems, retainItem } = useRetainedItems();
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);

  /** Shows a few rows and one that reveals the others, unless that would hide only one. */
  function collapseRows(
    key: string,
    rows: HomeRowData[],
    preferredRows?: HomeRowData[],
  ): HomeRowData[] {
    const visibleRows = preferredRows ?? rows.slice(0, COLLAPSED_ROW_COUNT);
    if (expandedKeys.includes(key) || rows.length <= visibleRows.length + 1) return rows;
    const onPress = () => setExpandedKeys([...expandedKeys, key]);
    return [...visibleRows, { kind: "showAll", key: "showAll", totalCount: rows.length, onPress }];
  }

  // Below the last hook, because React Compiler cannot memoize a value across a hook call.
  const uncompletedItems = uncompletedQuery.data ?? [];
  const assessments = assessmentsQuery.data;
  const retainedIds = new Set(retainedItems.map((item) => item.activity.id));
  const currentEntry = findCurrentItem(todayEntries, now, retainedIds);
  const counts = countCompletedItems(todayEntries);
  const failedQuery = [uncompletedQuery, assessmentsQuery].find((query) => query.isError);
  const scheduleEntries = todayEntries.filter((entry) => entry !== currentEntry);
  const openEntries = listOpenItems(
    scheduleEntries,
    COLLAPSED_SCHEDULE_ROW_COUNT,
    now,
    retainedIds,
  );
  const buildScheduleRows = (entries: ActivityEntry[]) =>
    entries.map((entry) => buildActivityRow(entry, "time"));
  const sections = [
    {
      key: "schedule",
      title: t("home.schedule"),
      caption: counts.totalCount > 0 ? t("home.progress", counts) : undefined,
      items: collapseRows(
        "schedule",
        buildScheduleRows(scheduleEntries),
        buildScheduleRows(openEntries),
      ),
    },
    unreadSection,
    {
      key: "uncompleted",
      title: t("home.toComplete"),
      caption: t("home.toCompletePeriod"),
      items: collapseRows(
        "uncompleted",
        listUncompletedRows(uncompletedItems, retainedItems, today),
      ),
    },
    {
      key: "assessments",
      title: t("home.nextDays"),
      items: collapseRows("assessments", assessments ? listAssessmentRows(assessments) : []),
    },
  ];

  const header = (
    <View className="gap-3 pb-2 pt-1">
      <SyncNotices />
      {currentEntry ? (
        <CurrentActivityCard entry={currentEntry} now={now} onCompleted={retainItem} />
      ) : (
        <FreeTimeCard today={today} hadActivities={counts.totalCount > 0} />
      )}
      <SignInOffer />
      {failedQuery && (
        <Banner
          tone="danger"
          message={t("common.loadFailed")}
          action={{ label: t("common.retry"), onPress: () => void failedQuery.refetch() }}
        />
      )}
    </View>
  );
  const listProps = {
    getItemKey: (row: HomeRowData) => row.key,
    renderItem: (row: HomeRowData) => <HomeRow row={row} now={now} onCompleted={retainItem} />,
  };

  if (!isSplit) return <SectionedCardList sections={sections} header={header} {...listProps} />;
  return (
    <View className="flex-1 flex-row">
      <View className="flex-[6]">
        <SectionedCardList sections={sections.slice(0, 1)} header={header} {...listProps} />
      </View>
      <View className="-ml-2 flex-[5]">
        <SectionedCardList
          sections={sections.slice(1)}
          emptyState={
            assessments && (
              <Section title={t("home.nextDays")}>
                <Card>
                  <AppText color="textMuted">{t("home.noAssessments")}</AppText>
                </Card>
              </Section>
            )
          }
          {...listProps}
        />
      </View>
    </View>
  );
}
