import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../buttons/Button";
import { AddressText } from "../text/AddressText";

export interface ConfirmationProps {
  /** Names what will go. */
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** A third choice, such as Withdraw beside Delete. */
  alternative?: { label: string; onPress: () => void };
  onAnswer: (isConfirmed: boolean) => void;
}

export function Confirmation({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  alternative,
  onAnswer,
}: ConfirmationProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      {message ? (
        <AddressText color="textMuted" className="px-1 pb-3">
          {message}
        </AddressText>
      ) : null}
      {alternative && (
        <Button
          variant={isDestructive ? "filled" : "tonal"}
          label={alternative.label}
          onPress={() => {
            onAnswer(false);
            alternative.onPress();
          }}
        />
      )}
      <Button
        variant={isDestructive ? "danger" : "filled"}
        label={confirmLabel}
        onPress={() => onAnswer(true)}
      />
      <Button
        variant="neutral"
        label={cancelLabel ?? t("common.cancel")}
        onPress={() => onAnswer(false)}
      />
    </View>
  );
}
