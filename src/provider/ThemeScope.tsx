import { kebabCase, mapKeys, mapValues } from "es-toolkit";
import { vars } from "nativewind";
import { use, type ReactNode } from "react";
import { View } from "react-native";

import { THEME_COLORS } from "../theme/colors";
import { ColorSchemeContext } from "./themeContext";

const THEME_VARIABLES = mapValues(THEME_COLORS, (colors) =>
  vars(mapKeys(colors, (_color, token) => `--color-${kebabCase(token)}`)),
);

/** Assigns the colour variables. A Modal needs its own scope: a browser mounts it outside the root. */
export function ThemeScope({ children }: { children: ReactNode }) {
  const scheme = use(ColorSchemeContext);
  return (
    <View
      className={scheme === "dark" ? "flex-1 web:[color-scheme:dark]" : "flex-1"}
      style={THEME_VARIABLES[scheme]}
    >
      {children}
    </View>
  );
}
