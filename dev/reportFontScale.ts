import { Dimensions } from "react-native";

/** Makes the window report `fontScale`, which is always 1 in a browser. */
export function reportFontScale(fontScale: number): void {
  const assignFontScale = () => Object.assign(Dimensions.get("window"), { fontScale });
  assignFontScale();
  Dimensions.addEventListener("change", assignFontScale);
}
