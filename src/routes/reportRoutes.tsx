import { ReportPreviewScreen } from "../screens/reports/ReportPreviewScreen";
import { ReportsScreen } from "../screens/reports/ReportsScreen";
import type { ReportSelection } from "../screens/reports/useReportTargetIds";
import { TermGradesScreen } from "../screens/termGrades/TermGradesScreen";
import type { FeatureRoutes } from "./featureRoutes";

export type ReportParamList = {
  /** With `termId` it opens on every student of `groupId`, or of individual classes. */
  Reports: { studentId?: string; groupId?: string; termId?: string } | undefined;
  /** `sections` is a comma-separated list of section names; omitted, all are included. */
  ReportPreview: ReportSelection & { sections?: string };
  TermGrades: { groupId?: string } | undefined;
};

export const reportRoutes: FeatureRoutes<ReportParamList> = {
  Reports: { component: ReportsScreen, path: "reports" },
  ReportPreview: { component: ReportPreviewScreen, path: "reports/:kind" },
  TermGrades: { component: TermGradesScreen, path: "term-grades" },
};
