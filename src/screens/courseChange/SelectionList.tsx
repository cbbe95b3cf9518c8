import { xor } from "es-toolkit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Option } from "../../components/inputs/option";
import { SearchBox } from "../../components/inputs/SearchBox";
import { ChoiceRow } from "../../components/lists/ChoiceRow";
import { SectionedCardList } from "../../components/lists/SectionedCardList";
import { SelectionHeader } from "../../components/lists/SelectionHeader";
import { NoResultsState } from "../../components/states/NoResultsState";
import { useOptionSearch } from "../../hooks/useOptionSearch";

const MIN_SEARCHABLE_COUNT = 10;

interface SelectionListProps {
  heading: ReactElement;
  options: Option<string>[];
  /** Listed, but left out by "Select all". */
  unlikelyIds?: ReadonlySet<string>;
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function SelectionList({
  heading,
  options,
  unlikelyIds,
  selectedIds,
  onChange,
}: SelectionListProps) {
  const { t } = useTranslation();
  const { searchText, setSearchText, matchingOptions } = useOptionSearch(options);
  const selectedIdSet = new Set(selectedIds);
  const listedIds = matchingOptions.map(({ value }) => value).filter((id) => !unlikelyIds?.has(id));

  return (
    <SectionedCardList
      sections={[{ key: "options", items: matchingOptions }]}
      getItemKey={({ value }) => value}
      header={
        <View>
          {heading}
          {options.length >= MIN_SEARCHABLE_COUNT && (
            <View className="pt-2">
              <SearchBox
                placeholder={t("common.search")}
                value={searchText}
                onChangeText={setSearchText}
              />
            </View>
          )}
          <SelectionHeader selectedIds={selectedIds} listedIds={listedIds} onChange={onChange} />
        </View>
      }
      emptyState={<NoResultsState onClear={() => setSearchText("")} />}
      renderItem={({ value, label, description, leading }) => (
        <ChoiceRow
          role="checkbox"
          title={label}
          subtitle={description}
          leading={leading}
          isSelected={selectedIdSet.has(value)}
          onPress={() => onChange(xor(selectedIds, [value]))}
        />
      )}
    />
  );
}
