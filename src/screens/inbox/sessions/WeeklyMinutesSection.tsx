import { sumBy } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "../../../components/buttons/IconButton";
import { SeriesChart } from "../../../components/charts/SeriesChart";
import { Card } from "../../../components/lists/Card";
import { Section } from "../../../components/lists/Section";
import { AppText } from "../../../components/text/AppText";
import { useCourse } from "../../../hooks/useCourse";
import { useFormatter } from "../../../hooks/useFormatter";
import { useToday } from "../../../hooks/useNow";
import { addDaysToDate } from "../../../models/dates";
import { sumMinutesByWeek } from "../../../models/practiceTime";
import type { SharedItem } from "../../../models/sharedItem";

const WEEK_COUNT = 6;

export function WeeklyMinutesSection({ sessions }: { sessions: SharedItem[] }) {
  const { t } = useTranslation();
  const { firstWeekday, formatDate, formatDateRange, formatDuration, formatNumber } =
    useFormatter();
  const course = useCourse();
  const today = useToday();
  const [pageIndex, setPageIndex] = useState(0);

  const latestDate = course.archived && course.endDate < today ? course.endDate : today;
  const lastDate = addDaysToDate(latestDate, -pageIndex * WEEK_COUNT * 7);
  const weeks = sumMinutesByWeek(sessions, { lastDate, weekCount: WEEK_COUNT, firstWeekday });
  const startDate = weeks[0]?.startDate ?? lastDate;
  const totalMinutes = sumBy(weeks, ({ minutes }) => minutes);
  const title = t("inbox.sessions.minutesPerWeek");

  return (
    <Section title={title}>
      <Card className="gap-2">
        <View className="flex-row items-center">
          <View accessible className="flex-1">
            <AppText variant="figure">{formatDuration(totalMinutes)}</AppText>
            <AppText variant="caption">
              {formatDateRange({ startDate, endDate: weeks.at(-1)?.endDate ?? lastDate }, "short")}
            </AppText>
          </View>
          <IconButton
            icon="chevron-left"
            label={t("inbox.sessions.earlierWeeks")}
            isDisabled={!sessions.some(({ payload }) => payload.date < startDate)}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
          <IconButton
            icon="chevron-right"
            label={t("inbox.sessions.laterWeeks")}
            isDisabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
        </View>
        {totalMinutes === 0 ? (
          <AppText color="textMuted" className="py-16 text-center">
            {t("inbox.sessions.noneInWeeks")}
          </AppText>
        ) : (
          <SeriesChart
            plot="ColumnPlot"
            title={title}
            tone="class"
            data={weeks.map((week) => ({
              label: formatDate(week.startDate, "short"),
              value: week.minutes,
              valueLabel: formatNumber(week.minutes),
            }))}
          />
        )}
      </Card>
    </Section>
  );
}
