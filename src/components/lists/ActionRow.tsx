import { Icon, type IconName } from "../icons/Icon";
import { ListRow } from "./ListRow";

interface ActionRowProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isDestructive?: boolean;
}

/** A command inside a card list, such as "Add guardian" or "Delete student". */
export function ActionRow({ label, onPress, icon = "add", isDestructive = false }: ActionRowProps) {
  const color = isDestructive ? "danger" : "action";
  return (
    <ListRow
      title={label}
      titleColor={color}
      leading={<Icon name={icon} color={color} />}
      onPress={onPress}
    />
  );
}
