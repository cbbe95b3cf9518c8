import { Asset } from "expo-asset";

import { FONT_SOURCES } from "../../theme/fonts";

const PRINT_FONTS = [
  { family: "Inter", weight: 400, source: FONT_SOURCES.Inter_400Regular },
  { family: "Inter", weight: 600, source: FONT_SOURCES.Inter_600SemiBold },
  { family: "Fraunces", weight: 600, source: FONT_SOURCES.Fraunces_600SemiBold },
];

/** Returns a `style` element that declares the app's fonts, which a printed page does not inherit. */
export async function buildFontStyle(getUrl: (asset: Asset) => Promise<string>): Promise<string> {
  const rules = await Promise.all(
    PRINT_FONTS.map(async ({ family, weight, source }) => {
      const url = await getUrl(Asset.fromModule(source));
      return `@font-face { font-family: ${family}; font-weight: ${weight}; src: url("${url}"); }`;
    }),
  );
  return `<style>${rules.join("")}</style>`;
}
