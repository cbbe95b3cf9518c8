import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { KeypadKey, type KeypadKeyProps } from "./KeypadKey";

const DIGIT_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"],
];

interface KeypadProps {
  onDigit: (digit: string) => void;
  onDelete: () => void;
  isDisabled: boolean;
  isCompact: boolean;
  /** Takes the free position beside the zero. */
  extraKey?: KeypadKeyProps;
}

export function Keypad({ onDigit, onDelete, isDisabled, isCompact, extraKey }: KeypadProps) {
  const { t } = useTranslation();
  const renderDigit = (digit: string) => (
    <KeypadKey key={digit} label={digit} isDisabled={isDisabled} onPress={() => onDigit(digit)} />
  );
  return (
    <View className={clsx(isCompact ? "w-[228px] gap-2.5" : "w-[276px] gap-3.5")}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits.join()} className="flex-row gap-6">
          {digits.map(renderDigit)}
        </View>
      ))}
      <View className="flex-row gap-6">
        {extraKey ? <KeypadKey {...extraKey} /> : <View className="flex-1" />}
        {renderDigit("0")}
        <KeypadKey
          icon="backspace"
          label={t("lock.deleteDigit")}
          isDisabled={isDisabled}
          onPress={onDelete}
        />
      </View>
    </View>
  );
}
