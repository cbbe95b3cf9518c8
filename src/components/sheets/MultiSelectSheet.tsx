import { difference, union, xor } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useOptionSearch } from "../../hooks/useOptionSearch";
import { Button } from "../buttons/Button";
import { TextButton } from "../buttons/TextButton";
import type { Option } from "../inputs/option";
import { SearchBox } from "../inputs/SearchBox";
import { AppText } from "../text/AppText";
import { OptionList } from "./OptionList";
import { Sheet } from "./Sheet";

interface MultiSelectSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  /** Called on every tap, so closing the sheet loses nothing. */
  onChange: (values: Value[]) => void;
  onClose: () => void;
  /** Filters, under the search box. */
  toolbar?: ReactNode;
  footer?: ReactNode;
}

export function MultiSelectSheet<Value>({
  title,
  options,
  values,
  onChange,
  onClose,
  toolbar,
  footer,
}: MultiSelectSheetProps<Value>) {
  const { t } = useTranslation();
  const { searchText, setSearchText, matchingOptions } = useOptionSearch(options);
  const selectedValues = new Set(values);
  const matchingValues = matchingOptions.map((option) => option.value);
  const areAllSelected =
    matchingValues.length > 0 && matchingValues.every((value) => selectedValues.has(value));

  return (
    <Sheet
      hasList
      title={title}
      onClose={onClose}
      footer={
        <>
          {footer}
          <Button label={t("common.done")} onPress={onClose} />
        </>
      }
    >
      <View className="px-4">
        <SearchBox
          placeholder={t("common.search")}
          value={searchText}
          onChangeText={setSearchText}
        />
        {toolbar && <View className="pt-2.5">{toolbar}</View>}
        <View className="flex-row items-center justify-between gap-3 px-1">
          <AppText variant="caption" aria-live="polite">
            {t("common.selectedCount", { count: values.length })}
          </AppText>
          <TextButton
            size="small"
            label={t(areAllSelected ? "common.deselectAll" : "common.selectAll")}
            isDisabled={matchingValues.length === 0}
            onPress={() =>
              onChange(
                areAllSelected ? difference(values, matchingValues) : union(values, matchingValues),
              )
            }
          />
        </View>
      </View>
      <OptionList
        role="checkbox"
        options={matchingOptions}
        isSelected={(value) => selectedValues.has(value)}
        onPress={(value) => onChange(xor(values, [value]))}
      />
    </Sheet>
  );
}
