import type { Tone } from "../../theme/tones";
import type { IconName } from "../icons/Icon";
import { IconTile } from "../icons/IconTile";
import { ListRow, type ListRowProps } from "./ListRow";

interface MenuRowProps extends Omit<ListRowProps, "leading"> {
  icon: IconName;
  tone: Tone;
}

/** A row with a tinted icon that leads to another screen. */
export function MenuRow({ icon, tone, ...rowProps }: MenuRowProps) {
  return <ListRow hasChevron leading={<IconTile icon={icon} tone={tone} />} {...rowProps} />;
}
