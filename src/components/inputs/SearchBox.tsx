import { clsx } from "clsx";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { IconButton } from "../buttons/IconButton";
import { Icon } from "../icons/Icon";
import { AppTextInput } from "./AppTextInput";

interface SearchBoxProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. Large text has room only for "Search". */
  placeholder: string;
}

export function SearchBox({ value, onChangeText, placeholder }: SearchBoxProps) {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={clsx(
        "flex-row items-center gap-2 rounded-control border bg-surface pl-3",
        isFocused ? "border-text-muted" : "border-surface",
      )}
    >
      <Icon name="search" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={isTextLarge ? t("common.search") : placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-11 flex-1"
      />
      {value !== "" && (
        <IconButton
          icon="cancel"
          iconSize={18}
          color="textMuted"
          label={t("common.clearSearch")}
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}
