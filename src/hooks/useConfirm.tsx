import { useCallback } from "react";

import { Confirmation, type ConfirmationProps } from "../components/sheets/Confirmation";
import { DialogContext } from "../provider/dialogContext";
import { useRequiredContext } from "./useRequiredContext";

export interface ConfirmOptions extends Omit<ConfirmationProps, "onAnswer"> {
  title: string;
}

/** The returned function resolves to true only when the confirm button is pressed. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const showDialog = useRequiredContext(DialogContext, "DialogProvider");
  return useCallback(
    ({ title, ...confirmationProps }) =>
      new Promise((resolve) => {
        showDialog({
          title,
          onDismiss: () => resolve(false),
          renderContent: (close) => (
            <Confirmation
              {...confirmationProps}
              onAnswer={(isConfirmed) => {
                close();
                resolve(isConfirmed);
              }}
            />
          ),
        });
      }),
    [showDialog],
  );
}
