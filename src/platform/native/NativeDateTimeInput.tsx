import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Keyboard, Platform, Pressable, View } from "react-native";

import { FieldValue } from "../../components/fields/FieldValue";
import type { DateTimeInputProps } from "../../interfaces/DateTimeInput";
import { uses24HourClock } from "../../translations/formatter";
import { formatPickerValue, fromPickerDate, PICKER_TIME_ZONE, toPickerDate } from "./wallClock";

export function NativeDateTimeInput(props: DateTimeInputProps) {
  const { mode, value, onChange, label, placeholder, locale, leading } = props;
  const [isExpanded, setIsExpanded] = useState(false);
  const pickerDate = toPickerDate(value, mode);
  const displayText = value === null ? placeholder : formatPickerValue(value, mode, locale);

  function openAndroidDialog(dialogMode: "date" | "time", initialDate: Date) {
    DateTimePickerAndroid.open({
      mode: dialogMode,
      value: initialDate,
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: uses24HourClock(locale),
      onValueChange(_event, date) {
        // Android has no combined dialog, so the time follows the date.
        if (mode === "datetime" && dialogMode === "date") openAndroidDialog("time", date);
        else onChange(fromPickerDate(date, mode));
      },
    });
  }

  function handlePress() {
    Keyboard.dismiss();
    if (Platform.OS === "android") {
      openAndroidDialog(mode === "time" ? "time" : "date", pickerDate);
      return;
    }
    // The wheels report only changes, so the value they start on could not be chosen otherwise.
    if (!isExpanded && value === null) onChange(fromPickerDate(pickerDate, mode));
    setIsExpanded(!isExpanded);
  }

  return (
    <View className="w-full">
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={label}
        accessibilityValue={{ text: displayText }}
        accessibilityState={{ expanded: isExpanded }}
        className="min-h-11 flex-row items-center gap-3 active:opacity-60"
        onPress={handlePress}
      >
        {leading}
        <FieldValue text={displayText} isPlaceholder={value === null} isInline={Boolean(leading)} />
      </Pressable>
      {isExpanded && (
        <DateTimePicker
          mode={mode}
          display="spinner"
          value={pickerDate}
          locale={locale}
          timeZoneName={PICKER_TIME_ZONE}
          onValueChange={(_event, date) => onChange(fromPickerDate(date, mode))}
        />
      )}
    </View>
  );
}
