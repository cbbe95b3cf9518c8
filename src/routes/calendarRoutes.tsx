import { SystemCalendarScreen } from "../screens/calendar/SystemCalendarScreen";
import { RemindersScreen } from "../screens/reminders/RemindersScreen";
import type { FeatureRoutes } from "./featureRoutes";

export type CalendarParamList = {
  Reminders: undefined;
  SystemCalendar: undefined;
};

export const calendarRoutes: FeatureRoutes<CalendarParamList> = {
  Reminders: { component: RemindersScreen, path: "settings/reminders" },
  SystemCalendar: { component: SystemCalendarScreen, path: "settings/calendar" },
};
