import { TextInput } from "react-native";

import type { DateTimeInputProps } from "../../src/interfaces/DateTimeInput";

/** Takes a wall-clock string: `fireEvent.changeText(screen.getByLabelText("Start"), "17:00")`. */
export function FakeDateTimeInput({ value, onChange, label, placeholder }: DateTimeInputProps) {
  return (
    <TextInput
      accessibilityLabel={label}
      placeholder={placeholder}
      value={value ?? ""}
      onChangeText={(text) => onChange(text || null)}
    />
  );
}
