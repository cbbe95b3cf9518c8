import type { ReactNode } from "react";

export interface Option<Value> {
  value: Value;
  label: string;
  /** The remaining properties show only in picker sheets. */
  description?: string;
  leading?: ReactNode;
  count?: number;
}
