import { useTranslation } from "react-i18next";

import { TabBarItem } from "./TabBarItem";
import { type TabName, TABS } from "./tabs";

interface TabItemsProps {
  selectedName: string | undefined;
  isInSidebar: boolean;
  onSelect: (name: TabName) => void;
}

export function TabItems({ selectedName, isInSidebar, onSelect }: TabItemsProps) {
  const { t } = useTranslation();

  return TABS.map(({ name, icon, labelKey }) => (
    <TabBarItem
      key={name}
      icon={icon}
      label={t(labelKey)}
      isSelected={name === selectedName}
      isInSidebar={isInSidebar}
      onPress={() => onSelect(name)}
    />
  ));
}
