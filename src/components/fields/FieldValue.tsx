import { clsx } from "clsx";

import { AppText } from "../text/AppText";

interface FieldValueProps {
  text: string | undefined;
  isPlaceholder: boolean;
  isInline: boolean;
}

/** The value of a field that is picked rather than typed. */
export function FieldValue({ text, isPlaceholder, isInline }: FieldValueProps) {
  return (
    <AppText
      variant={isInline && !isPlaceholder ? "rowTitle" : "input"}
      color={isPlaceholder ? "textMuted" : "text"}
      className={clsx("flex-1", isInline && "text-right")}
    >
      {text}
    </AppText>
  );
}
