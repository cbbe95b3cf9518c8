import { useController, type FieldValues } from "react-hook-form";
import type { TextInputProps } from "react-native";

import { describeFieldError } from "../../translations/describeError";
import type { FieldProps } from "./fieldProps";
import { LabeledInput, type LabeledInputProps } from "./LabeledInput";

// Autofill is off: it would offer the teacher's own details for a student or a colleague.
const KIND_PROPS = {
  text: { autoComplete: "off" },
  multiline: { multiline: true },
  name: { autoCapitalize: "words", autoCorrect: false, autoComplete: "off" },
  email: { inputMode: "email", autoCapitalize: "none", autoCorrect: false, autoComplete: "off" },
  phone: { inputMode: "tel", autoComplete: "off" },
  url: { inputMode: "url", autoCapitalize: "none", autoCorrect: false, autoComplete: "off" },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps<Values extends FieldValues, Output>
  extends
    FieldProps<Values, Output>,
    Omit<LabeledInputProps, "value" | "onChangeText" | "error" | "ref"> {
  kind?: keyof typeof KIND_PROPS;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  kind = "text",
  onBlur,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState,
  } = useController({ control, name });
  return (
    <LabeledInput
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
      error={describeFieldError(fieldState.error)}
      {...KIND_PROPS[kind]}
      {...inputProps}
    />
  );
}
