import { debounce } from "es-toolkit";
import { useEffect, useRef, useState } from "react";
import { AppState } from "react-native";

import { showSaveError } from "../../../components/feedback/showSaveError";
import { describeSaveError } from "../../../translations/describeError";

const SAVE_DELAY_MS = 700;

export interface AutosaveOptions {
  storedText: string;
  /** `originalText` is what `text` replaces: the text before typing began, or the last one saved. */
  onSave: (text: string, originalText: string) => Promise<unknown>;
  /** Returns the message for text that must not be saved. */
  validateText: (text: string) => string | undefined;
}

/** Saves after a pause in typing, and at once on blur, on unmount and when the app leaves the screen. */
export function useAutosavedText({ storedText, onSave, validateText }: AutosaveOptions) {
  const [draft, setDraft] = useState<string | null>(null);
  const [saveError, setSaveError] = useState<string>();
  const [isFocused, setIsFocused] = useState(false);
  const [lastStoredText, setLastStoredText] = useState(storedText);
  const [scheduleSave] = useState(() => debounce((save: () => void) => save(), SAVE_DELAY_MS));
  const originalTextRef = useRef(storedText);

  const value = draft ?? storedText;
  const validationError = validateText(value);

  // An edit from elsewhere replaces the draft, but only once the caret has left the field.
  if (storedText !== lastStoredText && !isFocused) {
    setLastStoredText(storedText);
    if (!saveError && !validationError) setDraft(null);
  }

  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => scheduleSave.flush());
    return () => {
      subscription.remove();
      scheduleSave.flush();
    };
  }, [scheduleSave]);

  function saveText(text: string) {
    const originalText = originalTextRef.current;
    originalTextRef.current = text;
    onSave(text, originalText).then(
      () => setSaveError(undefined),
      (error: unknown) => {
        if (originalTextRef.current === text) originalTextRef.current = originalText;
        setSaveError(describeSaveError(error));
        showSaveError(error);
      },
    );
  }

  function changeText(text: string) {
    if (draft === null) originalTextRef.current = storedText;
    setDraft(text);
    setLastStoredText(storedText);
    if (validateText(text)) scheduleSave.cancel();
    else scheduleSave(() => saveText(text));
  }

  return {
    inputProps: {
      value,
      onChangeText: changeText,
      onFocus: () => setIsFocused(true),
      onBlur: () => {
        setIsFocused(false);
        scheduleSave.flush();
      },
    },
    isFocused,
    error: validationError ?? saveError,
    /** Null unless the last save failed. */
    retrySave: saveError && !validationError ? () => saveText(value) : null,
  };
}
