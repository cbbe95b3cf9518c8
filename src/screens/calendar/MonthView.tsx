import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MonthGrid } from "../../components/calendar/MonthGrid";
import { ActionRow } from "../../components/lists/ActionRow";
import { CardList } from "../../components/lists/CardList";
import { SectionedCardList } from "../../components/lists/SectionedCardList";
import { SectionHeader } from "../../components/lists/SectionHeader";
import { ErrorState } from "../../components/states/ErrorState";
import { useCourse } from "../../hooks/useCourse";
import { useFocusedQuery } from "../../hooks/useFocusedQuery";
import { useFormatter } from "../../hooks/useFormatter";
import { useToday } from "../../hooks/useNow";
import { calendarApi } from "../../store/calendarApi";
import { DayEntryRow } from "./DayEntryRow";
import { buildDaySections, getDayEntryKey } from "./daySections";
import { useCalendarNavigation } from "./useCalendarNavigation";
import { type CalendarScope, usePeriodQuery } from "./usePeriodQuery";

interface MonthViewProps {
  scope: CalendarScope;
  date: string;
  onSelectDate: (date: string) => void;
}

/** The month's grid above the list of the selected day. */
export function MonthView({ scope, date, onSelectDate }: MonthViewProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const course = useCourse();
  const today = useToday();
  const { planActivityOn } = useCalendarNavigation();
  const periodQuery = usePeriodQuery("month", date, scope);
  const monthResult = useFocusedQuery(calendarApi.endpoints.getTypesByDate, periodQuery);
  const dayRange = { startDate: date, endDate: date };
  const dayResult = useFocusedQuery(calendarApi.endpoints.getCalendarItems, {
    ...scope,
    ...dayRange,
  });

  const failedResult = [monthResult, dayResult].find((result) => result.isError);
  if (failedResult) return <ErrorState onRetry={failedResult.refetch} />;

  const items = dayResult.currentData;
  return (
    <SectionedCardList
      sections={buildDaySections(course, dayRange, items ?? [], today, formatter)}
      getItemKey={getDayEntryKey}
      renderItem={(entry) => <DayEntryRow entry={entry} />}
      header={
        <View className="pb-1">
          <MonthGrid
            course={course}
            range={periodQuery}
            selectedDate={date}
            today={today}
            typesByDate={monthResult.currentData ?? {}}
            onSelectDate={onSelectDate}
          />
        </View>
      }
      emptyState={
        <SectionHeader
          title={formatter.formatDateHeading(date)}
          caption={items && t("calendar.nothingPlanned")}
        />
      }
      footer={
        items && (
          <CardList>
            <ActionRow label={t("calendar.planActivity")} onPress={() => planActivityOn(date)} />
          </CardList>
        )
      }
    />
  );
}
