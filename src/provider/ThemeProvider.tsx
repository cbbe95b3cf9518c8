import { StatusBar } from "expo-status-bar";
import { colorScheme } from "nativewind";
import { useEffect, type ReactNode } from "react";
import { useColorScheme } from "react-native";

import type { ColorScheme } from "../theme/colors";
import { ColorSchemeContext } from "./themeContext";
import { ThemeScope } from "./ThemeScope";

interface ThemeProviderProps {
  theme: ColorScheme | "system";
  children: ReactNode;
}

export function ThemeProvider({ theme, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = theme === "system" ? systemScheme : theme;

  // Applies the theme to the keyboard and the native pickers.
  useEffect(() => colorScheme.set(theme), [theme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <ThemeScope>{children}</ThemeScope>
    </ColorSchemeContext>
  );
}
