import { RubricFormScreen } from "../screens/rubrics/RubricFormScreen";
import { RubricsScreen } from "../screens/rubrics/RubricsScreen";
import type { FeatureRoutes } from "./featureRoutes";

export type RubricParamList = {
  Rubrics: undefined;
  RubricForm: { rubricId?: string } | undefined;
};

export const rubricRoutes: FeatureRoutes<RubricParamList> = {
  Rubrics: { component: RubricsScreen, path: "rubrics" },
  RubricForm: { component: RubricFormScreen, path: "rubrics/edit", isForm: true },
};
