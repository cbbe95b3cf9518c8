import { useTranslation } from "react-i18next";

import { Button } from "../../components/buttons/Button";
import { SectionedCardList } from "../../components/lists/SectionedCardList";
import { EmptyState } from "../../components/states/EmptyState";
import { QueryContent } from "../../components/states/QueryContent";
import { useCourse } from "../../hooks/useCourse";
import { useFocusedQuery } from "../../hooks/useFocusedQuery";
import { useFormatter } from "../../hooks/useFormatter";
import { useToday } from "../../hooks/useNow";
import { calendarApi } from "../../store/calendarApi";
import { DayEntryRow } from "./DayEntryRow";
import { buildDaySections, getDayEntryKey } from "./daySections";
import { useCalendarNavigation } from "./useCalendarNavigation";
import { type CalendarScope, usePeriodQuery } from "./usePeriodQuery";

interface AgendaViewProps {
  scope: CalendarScope;
  date: string;
  onShowNext: () => void;
}

/** Lists the seven days from `date`. */
export function AgendaView({ scope, date, onShowNext }: AgendaViewProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const course = useCourse();
  const today = useToday();
  const { planActivityOn } = useCalendarNavigation();
  const periodQuery = usePeriodQuery("agenda", date, scope);
  const { currentData, isError, refetch } = useFocusedQuery(
    calendarApi.endpoints.getCalendarItems,
    periodQuery,
  );
  const isFiltered = scope.type !== undefined || scope.targetIds !== undefined;

  return (
    <QueryContent query={{ data: currentData, isError, refetch }}>
      {(items) => (
        <SectionedCardList
          scrollResetKey={date}
          sections={buildDaySections(course, periodQuery, items, today, formatter)}
          getItemKey={getDayEntryKey}
          renderItem={(entry) => <DayEntryRow entry={entry} />}
          emptyState={
            <EmptyState
              title={t("calendar.nothingPlanned")}
              message={isFiltered ? t("calendar.noMatchHint") : t("calendar.nothingPlannedHint")}
              action={{
                label: t("calendar.planActivity"),
                variant: "tonal",
                onPress: () => planActivityOn(date),
              }}
            />
          }
          footer={<Button variant="text" label={t("calendar.next.agenda")} onPress={onShowNext} />}
        />
      )}
    </QueryContent>
  );
}
