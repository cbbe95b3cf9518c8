import tokens from "./tokens.json";

export type ColorScheme = keyof typeof tokens;
export type ThemeColors = typeof tokens.light;
export type ColorToken = keyof ThemeColors;

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = tokens;

export const CARD_SHADOW = { boxShadow: "0 1px 2px rgba(23, 26, 43, 0.06)" };
export const RAISED_SHADOW = { boxShadow: "0 1px 3px rgba(23, 26, 43, 0.18)" };
export const FLOATING_SHADOW = { boxShadow: "0 6px 16px rgba(23, 26, 43, 0.25)" };
