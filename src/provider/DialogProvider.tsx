import { useState, type ReactNode } from "react";

import { Sheet } from "../components/sheets/Sheet";
import { DialogContext, type Dialog } from "./dialogContext";

/** Confirmations and action sheets share one Sheet, so one can replace another in place. */
export function DialogProvider({ children }: { children: ReactNode }) {
  const [dialog, setDialog] = useState<Dialog | null>(null);

  function dismissDialog() {
    setDialog(null);
    dialog?.onDismiss?.();
  }

  return (
    <DialogContext value={setDialog}>
      {children}
      {dialog && (
        <Sheet title={dialog.title} onClose={dismissDialog}>
          {dialog.renderContent(() => setDialog(null))}
        </Sheet>
      )}
    </DialogContext>
  );
}
