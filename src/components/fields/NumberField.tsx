import { useController, type FieldValues } from "react-hook-form";

import { useDecimalText } from "../../hooks/useDecimalText";
import { describeFieldError } from "../../translations/describeError";
import type { FieldProps } from "./fieldProps";
import { LabeledInput, type LabeledInputProps } from "./LabeledInput";

interface NumberFieldProps<Values extends FieldValues, Output>
  extends
    FieldProps<Values, Output>,
    Pick<
      LabeledInputProps,
      "unit" | "placeholder" | "trailing" | "footer" | "autoFocus" | "aria-label"
    > {
  isInteger?: boolean;
}

/** The value is null when blank and NaN when the text is no number, which the schema rejects. */
export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  isInteger = false,
  ...inputProps
}: NumberFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const textProps = useDecimalText(value ?? null, onChange);
  return (
    <LabeledInput
      ref={ref}
      onBlur={onBlur}
      inputMode={isInteger ? "numeric" : "decimal"}
      selectTextOnFocus
      error={describeFieldError(fieldState.error)}
      {...textProps}
      {...inputProps}
    />
  );
}
