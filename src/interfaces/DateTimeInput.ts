import type { ReactNode } from "react";

export type DateTimeMode = "date" | "time" | "datetime";

/**
 * The control inside a field: it fills its parent's width and draws no label, border or padding.
 * Values are wall-clock strings: `YYYY-MM-DD`, `HH:mm` or `YYYY-MM-DDTHH:mm`, by `mode`.
 */
export interface DateTimeInputProps {
  mode: DateTimeMode;
  /** Null while the field is empty. */
  value: string | null;
  /** Receives null when the user erases the value, which only a browser's input allows. */
  onChange: (value: string | null) => void;
  /** The field's label, for screen readers and the picker's title. */
  label: string;
  /** Shown while `value` is null. */
  placeholder?: string;
  /** BCP 47 tag for the displayed value. */
  locale: string;
  /** Shown before the value, which then aligns to the end. An inline picker opens under both. */
  leading?: ReactNode;
}
