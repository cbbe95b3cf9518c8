import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { IconName } from "../icons/Icon";
import { AppText } from "../text/AppText";
import { FieldError } from "./FieldError";
import { InlineLabel } from "./InlineLabel";

interface FieldFrameProps {
  label: string;
  icon?: IconName;
  error?: string;
  isFocused?: boolean;
  /** The control, at least 44 points high. */
  children: ReactNode;
  /** Shown under the control, such as suggestions. */
  footer?: ReactNode;
}

export function FieldFrame({
  label,
  icon,
  error,
  isFocused = false,
  children,
  footer,
}: FieldFrameProps) {
  const focusColor = isFocused ? "text" : undefined;
  const labelColor = error ? "danger" : focusColor;
  return (
    <View className={clsx("px-3.5", error && "pb-2.5")}>
      {icon ? (
        <View className="min-h-[52px] flex-row items-center gap-3">
          <InlineLabel icon={icon} label={label} color={labelColor} />
          <View className="flex-1 flex-row items-center justify-end gap-1">{children}</View>
        </View>
      ) : (
        <>
          <AppText variant="caption" color={labelColor} className="-mb-2.5 pt-2.5">
            {label}
          </AppText>
          <View className="flex-row items-center gap-1">{children}</View>
        </>
      )}
      {footer}
      <FieldError message={error} />
    </View>
  );
}
