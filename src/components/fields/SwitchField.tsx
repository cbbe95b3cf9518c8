import { useController, type FieldValues } from "react-hook-form";

import { Icon } from "../icons/Icon";
import { SwitchRow } from "../lists/SwitchRow";
import type { FieldProps } from "./fieldProps";

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  icon,
  description,
}: FieldProps<Values, Output> & { description?: string }) {
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      title={label}
      subtitle={description}
      leading={icon && <Icon name={icon} />}
      value={field.value === true}
      onValueChange={field.onChange}
    />
  );
}
