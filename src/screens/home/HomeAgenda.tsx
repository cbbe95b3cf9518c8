import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "../../components/feedback/Banner";
import { type CardSection, SectionedCardList } from "../../components/lists/SectionedCardList";
import { useCourse } from "../../hooks/useCourse";
import { useNow } from "../../hooks/useNow";
import type { ActivityEntry } from "../../models/activityEntry";
import { countCompletedItems, findCurrentItem } from "../../models/homeAgenda";
import { useGetUncompletedItemsQuery, useGetUpcomingAssessmentsQuery } from "../../store/homeApi";
import { SignInOffer } from "../account/SignInOffer";
import { SyncNotices } from "../account/SyncNotices";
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

interface HomeAgendaProps {
  today: string;
  todayEntries: ActivityEntry[];
}

/** Mounts once today's activities are loaded, so its own queries never delay them. */
export function HomeAgenda({ today, todayEntries }: HomeAgendaProps) {
  const { t } = useTranslation();
  const courseId = useCourse().id;
  const now = useNow();
  const uncompletedQuery = useGetUncompletedItemsQuery({ courseId, today });
  const assessmentsQuery = useGetUpcomingAssessmentsQuery({ courseId, today });
  const { retainedItems, retainItem } = useRetainedItems();
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);

  function collapseSection(section: CardSection<HomeRowData>): CardSection<HomeRowData> {
    const { key, items } = section;
    if (expandedKeys.includes(key) || items.length <= COLLAPSED_ROW_COUNT + 1) return section;
    const showAllRow: HomeRowData = {
      kind: "showAll",
      key: "showAll",
      totalCount: items.length,
      onPress: () => setExpandedKeys([...expandedKeys, key]),
    };
    return { ...section, items: [...items.slice(0, COLLAPSED_ROW_COUNT), showAllRow] };
  }

  const retainedIds = new Set(retainedItems.map((item) => item.activity.id));
  const currentEntry = findCurrentItem(todayEntries, now, retainedIds);
  const counts = countCompletedItems(todayEntries);
  const failedQuery = [uncompletedQuery, assessmentsQuery].find((query) => query.isError);
  const sections = [
    {
      key: "schedule",
      title: t("home.schedule"),
      caption: counts.totalCount > 0 ? t("home.progress", counts) : undefined,
      items: todayEntries
        .filter((entry) => entry !== currentEntry)
        .map((entry) => buildActivityRow(entry, "time")),
    },
    collapseSection({
      key: "uncompleted",
      title: t("home.toComplete"),
      caption: t("home.toCompletePeriod"),
      items: listUncompletedRows(uncompletedQuery.data ?? [], retainedItems, today),
    }),
    collapseSection({
      key: "assessments",
      title: t("home.nextDays"),
      items: assessmentsQuery.data ? listAssessmentRows(assessmentsQuery.data) : [],
    }),
  ];

  return (
    <SectionedCardList
      sections={sections}
      getItemKey={(row) => row.key}
      renderItem={(row) => <HomeRow row={row} today={today} onCompleted={retainItem} />}
      header={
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
      }
    />
  );
}
