import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useOptionSearch } from "../../hooks/useOptionSearch";
import type { Option } from "../inputs/option";
import { SearchBox } from "../inputs/SearchBox";
import { CardList } from "../lists/CardList";
import { ChoiceRow } from "../lists/ChoiceRow";
import { OptionList } from "./OptionList";
import { Sheet } from "./Sheet";

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

interface SelectSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
  /** Also called after a selection. */
  onClose: () => void;
  footer?: ReactNode;
}

export function SelectSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
  footer,
}: SelectSheetProps<Value>) {
  const { t } = useTranslation();
  const { searchText, setSearchText, matchingOptions } = useOptionSearch(options);

  function selectValue(selectedValue: Value) {
    onClose();
    onSelect(selectedValue);
  }

  if (options.length > 0 && options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} onClose={onClose} footer={footer}>
        <CardList>
          {options.map((option) => (
            <ChoiceRow
              key={String(option.value)}
              title={option.label}
              subtitle={option.description}
              leading={option.leading}
              value={option.count?.toString()}
              isSelected={option.value === value}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </CardList>
      </Sheet>
    );
  }
  return (
    <Sheet hasList title={title} onClose={onClose} footer={footer}>
      <View className="px-4 pb-3">
        <SearchBox
          placeholder={t("common.search")}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <OptionList
        role="radio"
        options={matchingOptions}
        isSelected={(optionValue) => optionValue === value}
        onPress={selectValue}
      />
    </Sheet>
  );
}
