import type { FeatureRoutes } from "./featureRoutes";

export type CalendarParamList = {
  Reminders: undefined;
  SystemCalendar: undefined;
};

export const calendarRoutes: FeatureRoutes<CalendarParamList> = {};
