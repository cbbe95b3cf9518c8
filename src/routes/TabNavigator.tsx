import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { useLanguage } from "../hooks/useLanguage";
import { useServices } from "../hooks/useServices";
import { useWindowLayout } from "../hooks/useWindowLayout";
import { CalendarScreen } from "../screens/calendar/CalendarScreen";
import { useRevokedCalendarToast } from "../screens/calendar/useRevokedCalendarToast";
import { GroupsScreen } from "../screens/groups/GroupsScreen";
import { HomeScreen } from "../screens/home/HomeScreen";
import { MoreScreen } from "../screens/more/MoreScreen";
import { useReminderTaps } from "../screens/reminders/useReminderTaps";
import { RepertoireScreen } from "../screens/repertoire/RepertoireScreen";
import { StudentsScreen } from "../screens/students/StudentsScreen";
import { RouteContent } from "./RouteContent";
import { ScreenVisibility } from "./ScreenVisibility";
import { TabBar } from "./TabBar";
import { type TabName, TABS } from "./tabs";
import { usePreloadedTabCount } from "./usePreloadedTabCount";

export type TabParamList = Record<TabName, undefined>;

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { isWide } = useWindowLayout();
  const isDesktop = useServices().appInfo.formFactor === "desktop";
  const language = useLanguage();
  const preloadedTabs = TABS.slice(0, usePreloadedTabCount());
  useReminderTaps();
  useRevokedCalendarToast();

  return (
    <Tab.Navigator
      // A browser's Back button retraces every step; Android's returns to the first tab.
      backBehavior={isDesktop ? "fullHistory" : "firstRoute"}
      tabBar={(tabBarProps) => !isWide && <TabBar {...tabBarProps} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        lazy: !preloadedTabs.some(({ name }) => name === route.name),
      })}
      screenLayout={({ route, children }) => (
        <ScreenVisibility routeKey={route.key}>
          {/* A new language remounts the tabs, whose memoized texts would otherwise stay. */}
          <RouteContent key={language} name={route.name}>
            {children}
          </RouteContent>
        </ScreenVisibility>
      )}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Students" component={StudentsScreen} />
      <Tab.Screen name="Groups" component={GroupsScreen} />
      <Tab.Screen name="Repertoire" component={RepertoireScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
