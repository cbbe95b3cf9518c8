import { Icon, type IconName } from "../icons/Icon";
import { ListRow, type ListRowProps } from "./ListRow";

const INDICATOR_ICONS = {
  radio: { checked: "radio-button-checked", unchecked: "radio-button-unchecked" },
  checkbox: { checked: "check-box", unchecked: "check-box-outline-blank" },
} satisfies Record<string, Record<string, IconName>>;

interface ChoiceRowProps extends Omit<ListRowProps, "trailing" | "role"> {
  isSelected: boolean;
  role?: keyof typeof INDICATOR_ICONS;
}

export function ChoiceRow({ isSelected, role = "radio", ...rowProps }: ChoiceRowProps) {
  const icon = INDICATOR_ICONS[role][isSelected ? "checked" : "unchecked"];
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      trailing={<Icon name={icon} size={24} color={isSelected ? "action" : "textMuted"} />}
      {...rowProps}
    />
  );
}
