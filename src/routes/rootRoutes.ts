import type { NavigatorScreenParams } from "@react-navigation/native";

import { accountRoutes, type AccountParamList } from "./accountRoutes";
import { activityRoutes, type ActivityParamList } from "./activityRoutes";
import { archiveRoutes, type ArchiveParamList } from "./archiveRoutes";
import { calendarRoutes, type CalendarParamList } from "./calendarRoutes";
import { contactRoutes, type ContactParamList } from "./contactRoutes";
import { courseRoutes, type CourseParamList } from "./courseRoutes";
import { csvRoutes, type CsvParamList } from "./csvRoutes";
import { groupRoutes, type GroupParamList } from "./groupRoutes";
import { inboxRoutes, type InboxParamList } from "./inboxRoutes";
import { lockRoutes, type LockParamList } from "./lockRoutes";
import { maintenanceRoutes, type MaintenanceParamList } from "./maintenanceRoutes";
import { repertoireRoutes, type RepertoireParamList } from "./repertoireRoutes";
import { reportRoutes, type ReportParamList } from "./reportRoutes";
import { rubricRoutes, type RubricParamList } from "./rubricRoutes";
import { settingsRoutes, type SettingsParamList } from "./settingsRoutes";
import { statisticsRoutes, type StatisticsParamList } from "./statisticsRoutes";
import { studentRoutes, type StudentParamList } from "./studentRoutes";
import type { TabParamList } from "./TabNavigator";

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Onboarding: undefined;
} & AccountParamList &
  ActivityParamList &
  ArchiveParamList &
  CalendarParamList &
  ContactParamList &
  CourseParamList &
  CsvParamList &
  GroupParamList &
  InboxParamList &
  LockParamList &
  MaintenanceParamList &
  RepertoireParamList &
  ReportParamList &
  RubricParamList &
  SettingsParamList &
  StatisticsParamList &
  StudentParamList;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Merges into the library's interface.
    interface RootParamList extends RootStackParamList {}
  }
}

export const FEATURE_ROUTES = {
  ...accountRoutes,
  ...activityRoutes,
  ...archiveRoutes,
  ...calendarRoutes,
  ...contactRoutes,
  ...courseRoutes,
  ...csvRoutes,
  ...groupRoutes,
  ...inboxRoutes,
  ...lockRoutes,
  ...maintenanceRoutes,
  ...repertoireRoutes,
  ...reportRoutes,
  ...rubricRoutes,
  ...settingsRoutes,
  ...statisticsRoutes,
  ...studentRoutes,
};
