import { clsx } from "clsx";
import { View } from "react-native";

import { ListRow, type ListRowProps } from "./ListRow";

export interface SwitchRowProps extends Pick<
  ListRowProps,
  "title" | "subtitle" | "leading" | "isDisabled"
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one touch target and one screen reader stop. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View
          className={clsx(
            "w-12 rounded-full p-0.5",
            value ? "items-end bg-success" : "items-start bg-text-muted",
          )}
        >
          <View className="h-[25px] w-[25px] rounded-full bg-surface" />
        </View>
      }
      {...rowProps}
    />
  );
}
