import { createContext, type ReactNode } from "react";

export interface Dialog {
  title: string;
  /** `close` removes the dialog without calling `onDismiss`. */
  renderContent: (close: () => void) => ReactNode;
  onDismiss?: () => void;
}

export const DialogContext = createContext<((dialog: Dialog) => void) | null>(null);
