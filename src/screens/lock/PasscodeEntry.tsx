import { clsx } from "clsx";
import { range } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, TextInput, useWindowDimensions, View } from "react-native";

import { Logo } from "../../components/icons/Logo";
import { AppText } from "../../components/text/AppText";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useServices } from "../../hooks/useServices";
import { PASSCODE_LENGTH } from "../../services/lock/passcodeHash";
import { Keypad } from "./Keypad";
import type { KeypadKeyProps } from "./KeypadKey";

const COMPACT_HEIGHT = 780;

export interface PasscodeEntryProps {
  title: string;
  prompt: string;
  /** Replaces the prompt until the next digit is entered. */
  error?: string;
  isDisabled?: boolean;
  extraKey?: KeypadKeyProps;
  footer?: ReactNode;
  onComplete: (passcode: string) => Promise<void>;
}

export function PasscodeEntry({
  title,
  prompt,
  error,
  isDisabled = false,
  extraKey,
  footer,
  onComplete,
}: PasscodeEntryProps) {
  const { t } = useTranslation();
  const { appInfo } = useServices();
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  const [digits, setDigits] = useState("");
  const visibleError = digits === "" ? error : undefined;
  // During a lockout `error` is a countdown, which would be announced every second.
  useAnnouncement(isDisabled ? undefined : visibleError);

  function changeDigits(nextDigits: string) {
    if (isDisabled || digits.length === PASSCODE_LENGTH) return;
    setDigits(nextDigits);
    if (nextDigits.length === PASSCODE_LENGTH) {
      void onComplete(nextDigits).finally(() => setDigits(""));
    }
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={clsx(
        "grow items-center justify-center p-4",
        isCompact ? "gap-3" : "gap-6",
      )}
    >
      <View className="items-center gap-1">
        <Logo size={isCompact ? 48 : 72} />
        <AppText
          role="heading"
          variant="figure"
          className={clsx("text-center", !isCompact && "pt-3")}
        >
          {title}
        </AppText>
        <AppText
          aria-live="polite"
          isTabular
          color={visibleError ? "danger" : "textMuted"}
          className="text-center"
        >
          {visibleError ?? prompt}
        </AppText>
        <View className="mt-1 p-3">
          <View
            accessible
            role="img"
            aria-label={t("lock.digitProgress", { entered: digits.length, total: PASSCODE_LENGTH })}
            className="flex-row gap-3.5"
          >
            {range(PASSCODE_LENGTH).map((index) => (
              <View
                key={index}
                className={clsx(
                  "h-3.5 w-3.5 rounded-full border-2",
                  index < digits.length ? "border-action bg-action" : "border-text-muted",
                )}
              />
            ))}
          </View>
          {appInfo.formFactor === "desktop" && (
            <TextInput
              autoFocus
              secureTextEntry
              autoComplete="off"
              inputMode="none"
              aria-label={t("lock.passcode")}
              maxLength={PASSCODE_LENGTH}
              value={digits}
              onChangeText={(text) => changeDigits(text.replace(/\D/g, ""))}
              className="absolute inset-0 opacity-0"
            />
          )}
        </View>
      </View>
      <Keypad
        isCompact={isCompact}
        isDisabled={isDisabled}
        extraKey={extraKey}
        onDigit={(digit) => changeDigits(digits + digit)}
        onDelete={() => changeDigits(digits.slice(0, -1))}
      />
      {footer}
    </ScrollView>
  );
}
