import { skipToken } from "@reduxjs/toolkit/query";
import { groupBy } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ChipGroup } from "../../components/chips/ChipGroup";
import { SectionedCardList } from "../../components/lists/SectionedCardList";
import { EmptyState } from "../../components/states/EmptyState";
import { QueryContent } from "../../components/states/QueryContent";
import { useCourse } from "../../hooks/useCourse";
import { useFormatter } from "../../hooks/useFormatter";
import type { ActivityEntry } from "../../models/activityEntry";
import { getDatePart } from "../../models/dates";
import { useGetActivityMonthsQuery, useGetMonthActivitiesQuery } from "../../store/archiveApi";
import { ActivityRow } from "../activities/ActivityRow";

/** The stored activities, one month at a time. */
export function ArchivedActivities() {
  const { t } = useTranslation();
  const { formatDateHeading } = useFormatter();
  const courseId = useCourse().id;
  const monthsQuery = useGetActivityMonthsQuery(courseId);
  const [chosenMonth, setChosenMonth] = useState<string>();
  const month = chosenMonth ?? monthsQuery.data?.[0];
  const entriesQuery = useGetMonthActivitiesQuery(month ? { courseId, month } : skipToken);

  function sectionByDay(entries: ActivityEntry[]) {
    const entriesByDate = groupBy(entries, ({ activity }) => getDatePart(activity.start));
    return Object.entries(entriesByDate).map(([date, items]) => ({
      key: date,
      title: formatDateHeading(date),
      items,
    }));
  }

  const emptyState = <EmptyState title={t("archive.noActivities")} />;
  if (!month) return <QueryContent query={monthsQuery}>{() => emptyState}</QueryContent>;
  return (
    <>
      <View className="px-4 pb-1">
        <ChipGroup
          label={t("archive.month")}
          options={(monthsQuery.data ?? []).map((value) => ({
            value,
            label: formatDateHeading(`${value}-01`, "month"),
          }))}
          value={month}
          onChange={setChosenMonth}
        />
      </View>
      <QueryContent query={entriesQuery}>
        {(entries) => (
          <SectionedCardList
            sections={sectionByDay(entries)}
            getItemKey={({ activity }) => activity.id}
            scrollResetKey={month}
            emptyState={emptyState}
            renderItem={(entry) => <ActivityRow entry={entry} />}
          />
        )}
      </QueryContent>
    </>
  );
}
