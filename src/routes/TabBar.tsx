import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Logo } from "../components/icons/Logo";
import { AppText } from "../components/text/AppText";
import { TabBarItem } from "./TabBarItem";

const TABS = {
  Home: { icon: "today", labelKey: "common.tabs.home" },
  Students: { icon: "person", labelKey: "common.tabs.students" },
  Groups: { icon: "groups", labelKey: "common.tabs.groups" },
  Repertoire: { icon: "library-music", labelKey: "common.tabs.repertoire" },
  Calendar: { icon: "calendar-month", labelKey: "common.tabs.calendar" },
  More: { icon: "apps", labelKey: "common.tabs.more" },
} as const;

export type TabName = keyof typeof TABS;

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  isSidebar,
}: BottomTabBarProps & { isSidebar: boolean }) {
  const { t } = useTranslation();

  const items = state.routes.map((route, index) => {
    const { icon, labelKey } = TABS[route.name as TabName];
    return (
      <TabBarItem
        key={route.key}
        icon={icon}
        label={t(labelKey)}
        badge={descriptors[route.key]?.options.tabBarBadge}
        isSelected={index === state.index}
        isInSidebar={isSidebar}
        onPress={() => {
          const event = navigation.emit({
            type: "tabPress",
            target: route.key,
            canPreventDefault: true,
          });
          if (!event.defaultPrevented) navigation.navigate(route.name);
        }}
      />
    );
  });

  if (!isSidebar) {
    return (
      <View
        role="tablist"
        className="flex-row border-t border-border bg-surface px-1"
        style={{ paddingBottom: insets.bottom }}
      >
        {items}
      </View>
    );
  }
  return (
    <View
      className="border-r border-border bg-surface"
      style={{ paddingTop: insets.top, paddingLeft: insets.left }}
    >
      <View className="flex-row items-center gap-3 px-[22px] pb-[18px] pt-[30px]">
        <Logo size={32} />
        <AppText variant="name">{t("common.appName")}</AppText>
      </View>
      <View role="tablist" className="min-w-[209px] px-3">
        {items}
      </View>
    </View>
  );
}
