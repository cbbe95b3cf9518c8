import { buildWeekDays, isEmptyWeekendDay } from "../../components/calendar/weekDays";
import { WeekGrid } from "../../components/calendar/WeekGrid";
import { QueryContent } from "../../components/states/QueryContent";
import { useCourse } from "../../hooks/useCourse";
import { useFocusedQuery } from "../../hooks/useFocusedQuery";
import { useToday } from "../../hooks/useNow";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import { calendarApi } from "../../store/calendarApi";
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
  const query = useFocusedQuery(calendarApi.endpoints.getCalendarItems, periodQuery);

  return (
    <QueryContent query={query}>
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
