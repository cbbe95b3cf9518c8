import { use } from "react";

import { ColorSchemeContext } from "../provider/themeContext";
import { THEME_COLORS, type ThemeColors } from "../theme/colors";

/** Colour values for what takes no class name: icons, SVG, charts and navigation. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[use(ColorSchemeContext)];
}
