import { StudentDetailScreen } from "../screens/students/detail/StudentDetailScreen";
import { StudentFormScreen } from "../screens/students/form/StudentFormScreen";
import { TutoringSessionFormScreen } from "../screens/students/form/TutoringSessionFormScreen";
import { ScheduleFormScreen } from "../screens/students/slots/ScheduleFormScreen";
import { AssessmentFormScreen } from "../screens/subjects/AssessmentFormScreen";
import { SubjectDetailScreen } from "../screens/subjects/SubjectDetailScreen";
import { SubjectFormScreen } from "../screens/subjects/SubjectFormScreen";
import type { FeatureRoutes } from "./featureRoutes";

export type StudentParamList = {
  /** `tab` is the id of one of `STUDENT_TABS`. */
  StudentDetail: { studentId: string; tab?: string };
  StudentForm: { studentId?: string } | undefined;
  /** `targetId` is the id of a student or a group. */
  ScheduleForm: { targetId: string };
  TutoringSessionForm: { studentId: string };
  SubjectDetail: { subjectRecordId: string };
  SubjectForm: { studentId: string; subjectRecordId?: string };
  AssessmentForm: { subjectRecordId: string; assessmentId?: string };
};

export const studentRoutes: FeatureRoutes<StudentParamList> = {
  StudentDetail: { component: StudentDetailScreen, path: "students/:studentId" },
  StudentForm: { component: StudentFormScreen, path: "students/edit", isForm: true },
  ScheduleForm: { component: ScheduleFormScreen, path: "schedule/:targetId", isForm: true },
  TutoringSessionForm: {
    component: TutoringSessionFormScreen,
    path: "students/:studentId/tutoring",
    isForm: true,
  },
  SubjectDetail: { component: SubjectDetailScreen, path: "subjects/:subjectRecordId" },
  SubjectForm: { component: SubjectFormScreen, path: "subjects/edit", isForm: true },
  AssessmentForm: {
    component: AssessmentFormScreen,
    path: "subjects/:subjectRecordId/assessment",
    isForm: true,
  },
};
