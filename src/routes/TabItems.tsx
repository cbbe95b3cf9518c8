import { useTranslation } from "react-i18next";

import { useUnreadCount } from "../screens/inbox/useUnreadCount";
import { TabBarItem } from "./TabBarItem";
import { type TabName, TABS } from "./tabs";

interface TabItemsProps {
  selectedName: string | undefined;
  isInSidebar: boolean;
  onSelect: (name: TabName) => void;
}

const MAX_BADGE_COUNT = 99;

export function TabItems({ selectedName, isInSidebar, onSelect }: TabItemsProps) {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  const unreadBadge = unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount;

  return TABS.map(({ name, icon, labelKey }) => (
    <TabBarItem
      key={name}
      name={name}
      icon={icon}
      label={t(labelKey)}
      badge={name === "More" ? unreadBadge : undefined}
      isSelected={name === selectedName}
      isInSidebar={isInSidebar}
      onSelect={onSelect}
    />
  ));
}
