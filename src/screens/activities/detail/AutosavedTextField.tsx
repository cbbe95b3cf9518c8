import { useTranslation } from "react-i18next";

import { IconButton } from "../../../components/buttons/IconButton";
import { LabeledInput } from "../../../components/fields/LabeledInput";
import { useCourse } from "../../../hooks/useCourse";
import { textSchema } from "../../../models/fields";
import { describeFieldError } from "../../../translations/describeError";
import { type AutosaveOptions, useAutosavedText } from "./useAutosavedText";

interface AutosavedTextFieldProps extends Omit<AutosaveOptions, "validateText"> {
  label: string;
  placeholder?: string;
  /** Reports every keystroke, ahead of the save. */
  onChangeText?: (text: string) => void;
}

function validateText(text: string): string | undefined {
  return describeFieldError(textSchema.safeParse(text).error?.issues[0]);
}

export function AutosavedTextField({
  label,
  placeholder,
  storedText,
  onChangeText,
  onSave,
}: AutosavedTextFieldProps) {
  const { t } = useTranslation();
  const { archived } = useCourse();
  const { inputProps, error, retrySave } = useAutosavedText({
    storedText,
    // Text is stored trimmed, so an untrimmed original would look like another device's edit.
    onSave: (text, originalText) => onSave(text, originalText.trim()),
    validateText,
  });
  return (
    <LabeledInput
      multiline
      label={label}
      placeholder={archived ? undefined : placeholder}
      readOnly={archived}
      error={error}
      trailing={
        retrySave && <IconButton icon="refresh" label={t("common.retry")} onPress={retrySave} />
      }
      {...inputProps}
      onChangeText={(text) => {
        inputProps.onChangeText(text);
        onChangeText?.(text);
      }}
    />
  );
}
