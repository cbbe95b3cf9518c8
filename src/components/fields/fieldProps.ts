import type { Control, FieldPath, FieldValues } from "react-hook-form";

import type { IconName } from "../icons/Icon";

/** Fields are rows: put them in a CardList. */
export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** With an icon, the label and the value share one line; without, the label stands above. */
  icon?: IconName;
}
