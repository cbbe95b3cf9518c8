import { useIsFocused } from "@react-navigation/native";

import { buildWeekDays, isEmptyWeekendDay } from "../../components/calendar/weekDays";
import { WeekGrid } from "../../components/calendar/WeekGrid";
import { QueryContent } from "../../components/states/QueryContent";
import { useCourse } from "../../hooks/useCourse";
import { useToday } from "../../hooks/useNow";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import { useGetCalendarItemsQuery } from "../../store/calendarApi";
import { useLatestData } from "../home/useLatestData";
import { useCalendarNavigation } from "./useCalendarNavigation";
import { type CalendarScope, usePeriodQuery } from "./usePeriodQuery";

interface WeekViewProps {
  scope: CalendarScope;
  date: string;
  onOpenDay: (date: string) => void;
}

export function WeekView({ scope, date, onOpenDay }: WeekViewProps) {
  const course = useCourse();
  const today = useToday();
  const { isWide } = useWindowLayout();
  const { openItem, planActivity } = useCalendarNavigation();
  const periodQuery = usePeriodQuery("week", date, scope);
  // Otherwise every Complete on Home would also load and render the covered week.
  const query = useGetCalendarItemsQuery(periodQuery, { skip: !useIsFocused() });
  const data = useLatestData(query);

  return (
    <QueryContent query={{ ...query, data }}>
      {(items) => (
        <WeekGrid
          days={buildWeekDays(course, periodQuery, items).filter(
            (day) => isWide || day.date === today || !isEmptyWeekendDay(day),
          )}
          today={today}
          onOpenItem={openItem}
          onOpenDay={onOpenDay}
          onPlan={planActivity}
        />
      )}
    </QueryContent>
  );
}
