import {
  MaterialIcons,
  type MaterialIconsIconName,
} from "@react-native-vector-icons/material-icons";

import { useThemeColors } from "../../hooks/useThemeColors";
import type { ColorToken } from "../../theme/colors";

export type IconName = MaterialIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = "textMuted" }: IconProps) {
  const colors = useThemeColors();
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
