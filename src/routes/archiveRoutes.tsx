import type { NavigatorScreenParams } from "@react-navigation/native";

import { ArchiveScreen } from "../screens/archive/ArchiveScreen";
import { CourseChangeScreen } from "../screens/courseChange/CourseChangeScreen";
import { ArchivedCourseNavigator } from "./ArchivedCourseNavigator";
import type { FeatureRoutes } from "./featureRoutes";
import type { StudentParamList } from "./studentRoutes";

/** The screens of the archive's stack that are opened from outside it. */
type ArchiveEntryParamList = {
  CourseOverview: undefined;
  StudentDetail: StudentParamList["StudentDetail"];
};

export type ArchiveParamList = {
  CourseChange: undefined;
  Archive: undefined;
  ArchivedCourse: { courseId: string } & NavigatorScreenParams<ArchiveEntryParamList>;
};

export const archiveRoutes: FeatureRoutes<ArchiveParamList> = {
  CourseChange: { component: CourseChangeScreen, path: "course/change" },
  Archive: { component: ArchiveScreen, path: "archive" },
  ArchivedCourse: { component: ArchivedCourseNavigator, path: "archive/:courseId" },
};
