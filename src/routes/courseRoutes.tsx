import type { FeatureRoutes } from "./featureRoutes";

export type CourseParamList = {
  CourseForm: undefined;
  CourseChange: undefined;
};

export const courseRoutes: FeatureRoutes<CourseParamList> = {};
