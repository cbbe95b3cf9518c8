import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import { useWindowLayout } from "../hooks/useWindowLayout";
import { CalendarScreen } from "../screens/calendar/CalendarScreen";
import { useRevokedCalendarToast } from "../screens/calendar/useRevokedCalendarToast";
import { GroupsScreen } from "../screens/groups/GroupsScreen";
import { HomeScreen } from "../screens/home/HomeScreen";
import { MoreScreen } from "../screens/more/MoreScreen";
import { useReminderTaps } from "../screens/reminders/useReminderTaps";
import { RepertoireScreen } from "../screens/repertoire/RepertoireScreen";
import { StudentsScreen } from "../screens/students/StudentsScreen";
import { TabBar, type TabName } from "./TabBar";

export type TabParamList = Record<TabName, undefined>;

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { isWide } = useWindowLayout();
  useReminderTaps();
  useRevokedCalendarToast();

  return (
    <Tab.Navigator
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} isSidebar={isWide} />}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? "left" : "bottom" }}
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
