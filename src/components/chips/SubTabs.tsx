import type { ParseKeys } from "i18next";
import { type ComponentType, useState } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "./ChipGroup";

export interface SubTab<Props> {
  id: string;
  labelKey: ParseKeys;
  Content: ComponentType<Props>;
}

interface SubTabsProps<Props> {
  label: string;
  tabs: readonly [SubTab<Props>, ...SubTab<Props>[]];
  /** Defaults to the first tab. */
  initialTabId?: string;
  contentProps: Props;
}

/** Mounts only the selected tab, so the others run no queries. */
export function SubTabs<Props extends object>({
  label,
  tabs,
  initialTabId,
  contentProps,
}: SubTabsProps<Props>) {
  const { t } = useTranslation();
  const [tabId, setTabId] = useState(initialTabId);
  const { id, Content } = tabs.find((tab) => tab.id === tabId) ?? tabs[0];
  return (
    <>
      <ChipGroup
        role="tab"
        label={label}
        options={tabs.map((tab) => ({ value: tab.id, label: t(tab.labelKey) }))}
        value={id}
        onChange={setTabId}
      />
      <Content {...contentProps} />
    </>
  );
}
