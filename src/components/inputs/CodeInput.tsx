import { clsx } from "clsx";
import { chunk, range } from "es-toolkit";
import { useState } from "react";
import { TextInput, View } from "react-native";

import { FieldError } from "../fields/FieldError";
import { AppText } from "../text/AppText";

const DIGITS_PER_ROW = 6;

interface CodeInputProps {
  label: string;
  value: string;
  onChangeText: (code: string) => void;
  onComplete?: (code: string) => void;
  digitCount?: number;
  error?: string;
}

/** One transparent input lies over the boxes, so paste and one-time-code autofill work. */
export function CodeInput({
  label,
  value,
  onChangeText,
  onComplete,
  digitCount = 6,
  error,
}: CodeInputProps) {
  const [isFocused, setIsFocused] = useState(false);

  function handleChange(text: string) {
    const code = text.replace(/\D/g, "").slice(0, digitCount);
    onChangeText(code);
    if (code.length === digitCount && code !== value) onComplete?.(code);
  }

  function getBorderClassName(index: number) {
    if (error) return "border-danger";
    return isFocused && index === Math.min(value.length, digitCount - 1)
      ? "border-action"
      : "border-border";
  }

  return (
    <View className="w-full max-w-sm gap-2 self-center">
      <View>
        <View aria-hidden className="gap-2">
          {chunk(range(digitCount), DIGITS_PER_ROW).map((indexes, rowIndex) => (
            <View key={rowIndex} className="flex-row gap-2">
              {indexes.map((index) => (
                <View
                  key={index}
                  className={clsx(
                    "min-h-14 flex-1 items-center justify-center rounded-control border-2 bg-surface",
                    getBorderClassName(index),
                  )}
                >
                  <AppText variant="figure">{value[index]}</AppText>
                </View>
              ))}
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={handleChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          // iOS delivers no touches to a view whose opacity is below 0.01.
          className="absolute inset-0 text-transparent opacity-[0.02]"
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
