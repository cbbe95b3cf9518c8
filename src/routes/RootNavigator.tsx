import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { useMemo, type ComponentType } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { useReducedMotion } from "react-native-reanimated";

import { ErrorFallback } from "../components/states/ErrorFallback";
import { useOpenCourse } from "../hooks/useOpenCourse";
import { useThemeColors } from "../hooks/useThemeColors";
import { CourseProvider } from "../provider/CourseProvider";
import { SyncAlerts } from "../screens/account/SyncAlerts";
import { OnboardingScreen } from "../screens/onboarding/OnboardingScreen";
import { LINKING } from "./linking";
import { navigationRef } from "./navigationRef";
import { FEATURE_ROUTES, type RootStackParamList } from "./rootRoutes";
import { FORM_OPTIONS, REDUCED_MOTION_OPTIONS, SCREEN_OPTIONS } from "./stackOptions";
import { TabNavigator } from "./TabNavigator";

const Stack = createStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const isMotionReduced = useReducedMotion();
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
          screenLayout={({ children }) => (
            <ErrorBoundary
              FallbackComponent={ErrorFallback}
              onReset={() => navigationRef.resetRoot({ routes: [{ name: firstRouteName }] })}
            >
              {children}
            </ErrorBoundary>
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
                  ...(isMotionReduced && REDUCED_MOTION_OPTIONS),
                }}
              />
            ))}
        </Stack.Navigator>
        <SyncAlerts />
      </NavigationContainer>
    </CourseProvider>
  );
}
