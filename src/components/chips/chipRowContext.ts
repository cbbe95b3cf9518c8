import { createContext, type RefCallback } from "react";
import type { View } from "react-native";

/** The ref of a `ChipRow`'s selected chip, which the row scrolls into view. */
export const SelectedChipRefContext = createContext<RefCallback<View> | null>(null);
