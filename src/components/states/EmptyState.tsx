import { View } from "react-native";

import { Button, type ButtonProps } from "../buttons/Button";
import type { IconName } from "../icons/Icon";
import { IconTile } from "../icons/IconTile";
import { StaffDrawing } from "../icons/StaffDrawing";
import { AppText } from "../text/AppText";

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Replaces the staff drawing. */
  icon?: IconName;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
}

export function EmptyState({ title, message, icon, action, secondaryAction }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center px-6 pb-16 pt-8">
      {icon ? <IconTile icon={icon} tone="neutral" size="large" /> : <StaffDrawing />}
      <AppText role="heading" variant="figure" className="mt-5 text-center">
        {title}
      </AppText>
      {message ? (
        <AppText color="textMuted" className="mt-2 max-w-[300px] text-center">
          {message}
        </AppText>
      ) : null}
      <View className="mt-5 min-w-[220px] max-w-full gap-1.5">
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="text" {...secondaryAction} />}
      </View>
    </View>
  );
}
