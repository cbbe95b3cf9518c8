import { useState } from "react";

import { parseDecimal } from "../models/decimal";
import { useFormatter } from "./useFormatter";

/** Text input props for a number. What was typed ("7,") stays while it still means `value`. */
export function useDecimalText(value: number | null, onChange: (value: number | null) => void) {
  const { decimalSeparator } = useFormatter();
  const [typedText, setTypedText] = useState("");
  const formattedValue = String(value ?? "").replace(".", decimalSeparator);
  return {
    value: Object.is(parseDecimal(typedText), value) ? typedText : formattedValue,
    onChangeText: (text: string) => {
      setTypedText(text);
      onChange(parseDecimal(text));
    },
  };
}
