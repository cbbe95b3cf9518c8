import { useMemo, useState } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { View } from "react-native";

import { createSearchMatcher, normalizeSearchText } from "../../models/search";
import { Chip } from "../chips/Chip";
import { ChipRow } from "../chips/ChipRow";
import { TextField, type TextFieldProps } from "./TextField";

const MAX_SUGGESTION_COUNT = 8;

interface SuggestionFieldProps<Values extends FieldValues, Output> extends TextFieldProps<
  Values,
  Output
> {
  /** Distinct values, most useful first. */
  suggestions: readonly string[];
}

/** Suggestions stay after the field loses focus: in a browser, pressing one blurs it first. */
export function SuggestionField<Values extends FieldValues, Output>({
  suggestions,
  ...fieldProps
}: SuggestionFieldProps<Values, Output>) {
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const [hasBeenFocused, setHasBeenFocused] = useState(false);
  const text: string = field.value ?? "";

  const visibleSuggestions = useMemo(() => {
    if (!hasBeenFocused || suggestions.includes(text)) return [];
    const matchesText = createSearchMatcher(text);
    return suggestions
      .filter((suggestion) => matchesText(normalizeSearchText(suggestion)))
      .slice(0, MAX_SUGGESTION_COUNT);
  }, [hasBeenFocused, suggestions, text]);

  return (
    <TextField
      {...fieldProps}
      onFocus={() => setHasBeenFocused(true)}
      footer={
        visibleSuggestions.length > 0 && (
          <View className="pb-2.5">
            <ChipRow>
              {visibleSuggestions.map((suggestion) => (
                <Chip
                  key={suggestion}
                  isOnSurface
                  label={suggestion}
                  onPress={() => field.onChange(suggestion)}
                />
              ))}
            </ChipRow>
          </View>
        )
      }
    />
  );
}
