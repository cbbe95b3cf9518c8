import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { useMemo, type ComponentType } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { useReducedMotion } from "react-native-reanimated";

import { ErrorFallback } from "../components/states/ErrorFallback";
import { useOpenCourse } from "../hooks/useOpenCourse";
import { useThemeColors } from "../hooks/useThemeColors";
import { useWindowLayout } from "../hooks/useWindowLayout";
import { CourseProvider } from "../provider/CourseProvider";
import { SyncAlerts } from "../screens/account/SyncAlerts";
import { OnboardingScreen } from "../screens/onboarding/OnboardingScreen";
import { LINKING } from "./linking";
import { navigationRef } from "./navigationRef";
import { FEATURE_ROUTES, type RootStackParamList } from "./rootRoutes";
import { RouteContent } from "./RouteContent";
import { ScreenVisibility } from "./ScreenVisibility";
import { FORM_OPTIONS, REDUCED_MOTION_OPTIONS, SCREEN_OPTIONS } from "./stackOptions";
import { TabNavigator } from "./TabNavigator";
import { WindowLayout } from "./WindowLayout";

const Stack = createStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const isMotionReduced = useReducedMotion();
  const { isWide } = useWindowLayout();
  const course = useOpenCourse();

  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      colors: {
        primary: colors.action,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.action,
      },
    }),
    [colors],
  );
  const firstRouteName = course ? "Tabs" : "Onboarding";

  return (
    <CourseProvider course={course}>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        linking={LINKING}
        documentTitle={{ formatter: () => t("common.appName") }}
      >
        <Stack.Navigator
          screenOptions={SCREEN_OPTIONS}
          layout={({ state, children }) => <WindowLayout state={state}>{children}</WindowLayout>}
          screenLayout={({ route, children }) => (
            <ScreenVisibility routeKey={route.key}>
              <ErrorBoundary
                FallbackComponent={ErrorFallback}
                onReset={() => navigationRef.resetRoot({ routes: [{ name: firstRouteName }] })}
              >
                <RouteContent name={route.name}>{children}</RouteContent>
              </ErrorBoundary>
            </ScreenVisibility>
          )}
        >
          {course ? (
            <Stack.Screen name="Tabs" component={TabNavigator} />
          ) : (
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          )}
          {Object.entries(FEATURE_ROUTES)
            .filter(([, route]) => course || route.isAvailableWithoutCourse)
            .map(([name, route]) => (
              <Stack.Screen
                key={name}
                // FeatureRoutes has checked each component against its name; Object.entries drops that link.
                name={name as keyof RootStackParamList}
                component={route.component as ComponentType}
                // Closes the screens opened from onboarding once there is a course.
                navigationKey={firstRouteName}
                options={{
                  ...(route.isForm && FORM_OPTIONS),
                  // On a wide window the stack changes its width as the list pane comes and goes.
                  ...((isMotionReduced || isWide) && REDUCED_MOTION_OPTIONS),
                }}
              />
            ))}
        </Stack.Navigator>
        <SyncAlerts />
      </NavigationContainer>
    </CourseProvider>
  );
}
