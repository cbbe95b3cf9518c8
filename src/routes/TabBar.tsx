import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { View } from "react-native";

import { BottomBar } from "../components/layout/BottomBar";
import { TabItems } from "./TabItems";
import type { TabName } from "./tabs";

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  function selectTab(name: TabName) {
    const target = navigation.getState().routes.find((route) => route.name === name)?.key;
    const event = navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View className="bg-surface" style={{ paddingBottom: insets.bottom }}>
      <BottomBar role="tablist" className="flex-row border-t border-border px-1">
        <TabItems
          selectedName={state.routeNames[state.index]}
          isInSidebar={false}
          onSelect={selectTab}
        />
      </BottomBar>
    </View>
  );
}
