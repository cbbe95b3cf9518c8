import { createContext } from "react";

export const IsLockedContext = createContext(false);

/** True while a passcode is set and the app is not active, when the app switcher can show it. */
export const IsCoveredContext = createContext(false);
