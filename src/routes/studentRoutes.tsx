import type { FeatureRoutes } from "./featureRoutes";

export type StudentParamList = {
  StudentDetail: { studentId: string };
  StudentForm: { studentId?: string } | undefined;
};

export const studentRoutes: FeatureRoutes<StudentParamList> = {};
