import { CourseFormScreen } from "../screens/course/CourseFormScreen";
import type { FeatureRoutes } from "./featureRoutes";

export type CourseParamList = {
  CourseForm: undefined;
};

export const courseRoutes: FeatureRoutes<CourseParamList> = {
  CourseForm: { component: CourseFormScreen, path: "course/edit", isForm: true },
};
