import { clsx } from "clsx";
import { memo } from "react";
import { Pressable, View } from "react-native";

import { Icon, type IconName } from "../components/icons/Icon";
import { AppText } from "../components/text/AppText";
import type { TabName } from "./tabs";

interface TabBarItemProps {
  name: TabName;
  icon: IconName;
  label: string;
  badge?: number | string;
  isSelected: boolean;
  isInSidebar: boolean;
  onSelect: (name: TabName) => void;
}

export const TabBarItem = memo(function TabBarItem({
  name,
  icon,
  label,
  badge,
  isSelected,
  isInSidebar,
  onSelect,
}: TabBarItemProps) {
  const color = isSelected ? "action" : "textMuted";
  return (
    <Pressable
      role="tab"
      aria-label={badge ? `${label}, ${badge}` : label}
      aria-selected={isSelected}
      // Six labels leave no room to scale; iOS shows the label enlarged on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onSelect(name)}
      className={clsx(
        "items-center active:opacity-60",
        isInSidebar
          ? "min-h-[46px] flex-row gap-3 rounded-control px-3"
          : "min-h-[54px] min-w-11 shrink grow justify-center gap-0.5",
        isInSidebar && isSelected && "bg-action-muted",
      )}
    >
      <View>
        <Icon name={icon} size={isInSidebar ? 22 : 24} color={color} />
        {badge ? (
          <View className="absolute -top-1 left-3.5 min-w-4 items-center rounded-full bg-action px-1 py-px">
            <AppText variant="tiny" weight="semibold" color="onAction" allowFontScaling={false}>
              {badge}
            </AppText>
          </View>
        ) : null}
      </View>
      <AppText
        variant={isInSidebar ? "body" : "tiny"}
        weight={isInSidebar || isSelected ? "semibold" : "medium"}
        color={color}
        allowFontScaling={isInSidebar}
        numberOfLines={1}
        className={isInSidebar ? undefined : "min-w-12 max-w-full text-center"}
      >
        {label}
      </AppText>
    </Pressable>
  );
});
