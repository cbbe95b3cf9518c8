import { createContext } from "react";

import type { ColorScheme } from "../theme/colors";

export const ColorSchemeContext = createContext<ColorScheme>("light");
