import type { MaterialIconsIconName } from "@react-native-vector-icons/material-icons";
import type { ComponentType } from "react";

/** A screen that an entry point adds under More. */
export interface ExtraScreen {
  title: string;
  icon: MaterialIconsIconName;
  component: ComponentType;
}
