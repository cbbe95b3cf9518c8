import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import type { IconName } from "../icons/Icon";

/** A field with an icon has its label and value on one line. Large text needs two, so no icon. */
export function useInlineIcon(icon: IconName | undefined): IconName | undefined {
  return useIsTextLarge() ? undefined : icon;
}
