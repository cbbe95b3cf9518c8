import { useTranslation } from "react-i18next";

import type { Option } from "../inputs/option";
import { ChoiceRow } from "../lists/ChoiceRow";
import { SectionedCardList } from "../lists/SectionedCardList";
import { EmptyState } from "../states/EmptyState";

interface OptionListProps<Value> {
  options: readonly Option<Value>[];
  role: "radio" | "checkbox";
  isSelected: (value: Value) => boolean;
  onPress: (value: Value) => void;
}

export function OptionList<Value>({ options, role, isSelected, onPress }: OptionListProps<Value>) {
  const { t } = useTranslation();
  return (
    <SectionedCardList
      sections={[{ key: "options", items: options }]}
      getItemKey={(option) => String(option.value)}
      emptyState={<EmptyState icon="search-off" title={t("common.noResults")} />}
      renderItem={(option) => (
        <ChoiceRow
          role={role}
          title={option.label}
          subtitle={option.description}
          leading={option.leading}
          value={option.count?.toString()}
          isSelected={isSelected(option.value)}
          onPress={() => onPress(option.value)}
        />
      )}
    />
  );
}
