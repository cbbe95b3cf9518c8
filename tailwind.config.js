const { kebabCase } = require("es-toolkit");

const tokens = require("./src/theme/tokens.json");

// ThemeScope assigns these variables, so one class name serves both themes.
const tokenColors = Object.fromEntries(
  Object.keys(tokens.light).map((token) => [kebabCase(token), `var(--color-${kebabCase(token)})`]),
);

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: {
    relative: true,
    files: ["./src/**/*.{ts,tsx}"],
  },
  presets: [require("nativewind/preset")],
  // Otherwise a browser resolves about 50 custom properties for every element.
  experimental: { optimizeUniversalDefaults: true },
  darkMode: "class",
  // Each weight is its own font file, so `font-semibold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...tokenColors, transparent: "transparent", scrim: "rgba(4, 5, 12, 0.55)" },
    extend: {
      fontFamily: {
        regular: ["Inter_400Regular", "sans-serif"],
        medium: ["Inter_500Medium", "sans-serif"],
        semibold: ["Inter_600SemiBold", "sans-serif"],
        display: ["Fraunces_600SemiBold", "serif"],
      },
      borderRadius: { card: "16px", button: "14px", control: "12px" },
      maxWidth: { form: "640px", page: "1200px" },
    },
  },
};
