import { createStackNavigator } from "@react-navigation/stack";
import type { ComponentType } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { PendingScreen } from "../components/layout/PendingScreen";
import type { ScreenProps } from "../interfaces/ScreenProps";
import { CourseProvider } from "../provider/CourseProvider";
import { CourseOverviewScreen } from "../screens/archive/CourseOverviewScreen";
import { useGetCourseByIdQuery } from "../store/archiveApi";
import { ARCHIVE_STACK_ROUTES } from "./archiveStackRoutes";
import { ScreenVisibility } from "./ScreenVisibility";
import { REDUCED_MOTION_OPTIONS, SCREEN_OPTIONS } from "./stackOptions";

const Stack = createStackNavigator();

/** Shows the usual detail screens under an archived course, which makes them read-only. */
export function ArchivedCourseNavigator({ route }: ScreenProps<"ArchivedCourse">) {
  const isMotionReduced = useReducedMotion();
  const query = useGetCourseByIdQuery(route.params.courseId);
  const course = query.currentData;

  if (!course?.archived) return <PendingScreen query={{ ...query, data: course && null }} />;
  return (
    <CourseProvider course={course}>
      <Stack.Navigator
        screenOptions={{ ...SCREEN_OPTIONS, ...(isMotionReduced && REDUCED_MOTION_OPTIONS) }}
        screenLayout={({ route: { key }, children }) => (
          <ScreenVisibility routeKey={key}>{children}</ScreenVisibility>
        )}
      >
        <Stack.Screen name="CourseOverview" component={CourseOverviewScreen} />
        {Object.entries(ARCHIVE_STACK_ROUTES).map(([name, { component }]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
    </CourseProvider>
  );
}
