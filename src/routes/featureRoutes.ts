import type { ComponentType } from "react";

import type { ScreenProps } from "../interfaces/ScreenProps";

export interface RouteDefinition<Props> {
  component: ComponentType<Props>;
  /** The URL pattern, such as "students/:studentId". Other parameters become query strings. */
  path: string;
  /** A form slides up from the bottom and has no back swipe. */
  isForm?: boolean;
  /** The screen can open during onboarding, and must not call `useCourse`. */
  isAvailableWithoutCourse?: boolean;
}

export type FeatureRoutes<ParamList> = {
  [Name in keyof ParamList]?: RouteDefinition<
    ScreenProps<Name & keyof ReactNavigation.RootParamList>
  >;
};
