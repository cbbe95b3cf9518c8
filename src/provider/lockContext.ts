import { createContext } from "react";

export const IsLockedContext = createContext(false);
