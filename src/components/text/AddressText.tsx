import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { addAddressBreaks } from "./addAddressBreaks";
import { AppText, type AppTextProps } from "./AppText";

/** Text that can contain an email address or a URL, which large text wraps at its separators. */
export function AddressText({ children = "", ...textProps }: AppTextProps & { children?: string }) {
  const isTextLarge = useIsTextLarge();
  return <AppText {...textProps}>{isTextLarge ? addAddressBreaks(children) : children}</AppText>;
}
