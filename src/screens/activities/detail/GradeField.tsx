import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "../../../components/buttons/IconButton";
import { FieldError } from "../../../components/fields/FieldError";
import { IconTile } from "../../../components/icons/IconTile";
import { AppTextInput } from "../../../components/inputs/AppTextInput";
import { AppText } from "../../../components/text/AppText";
import { useCourse } from "../../../hooks/useCourse";
import { useFormatter } from "../../../hooks/useFormatter";
import { useIsTextLarge } from "../../../hooks/useIsTextLarge";
import { parseDecimal } from "../../../models/decimal";
import { createGradeSchema } from "../../../models/fields";
import { FONT_FAMILIES } from "../../../theme/fonts";
import { describeFieldError } from "../../../translations/describeError";
import { useAutosavedText } from "./useAutosavedText";

const FIGURE_STYLE = {
  fontFamily: FONT_FAMILIES.display,
  fontSize: 24,
  textAlign: "center",
} as const;

export interface GradeEntryOptions {
  autoFocus?: boolean;
  /** Called on Return, when the grade is valid. */
  onSubmit?: () => void;
  onValidityChange?: (isValid: boolean) => void;
}

interface GradeFieldProps extends GradeEntryOptions {
  label: string;
  grade: number | null;
  /** The grade that applies while this one is blank. */
  fallbackGrade: number | null;
  onSave: (grade: number | null, originalGrade: number | null) => Promise<unknown>;
}

export function GradeField({
  label,
  grade,
  fallbackGrade,
  onSave,
  autoFocus,
  onSubmit,
  onValidityChange,
}: GradeFieldProps) {
  const { t } = useTranslation();
  const { formatGrade } = useFormatter();
  const { gradeScale, archived } = useCourse();

  const storedText = grade === null ? "" : formatGrade(grade);
  const validateText = (text: string) =>
    describeFieldError(
      createGradeSchema(gradeScale).safeParse(parseDecimal(text)).error?.issues[0],
    );
  const isTextLarge = useIsTextLarge();
  const { inputProps, isFocused, error, retrySave } = useAutosavedText({
    storedText,
    // `storedText` can be rounded.
    onSave: (text, originalText) =>
      onSave(parseDecimal(text), originalText === storedText ? grade : parseDecimal(originalText)),
    validateText,
  });

  return (
    <View className="gap-1 px-3.5 py-1.5">
      <View className="flex-row flex-wrap items-center justify-end gap-x-3">
        <IconTile icon="star" tone="warning" />
        <AppText variant="rowTitle" className={isTextLarge ? "min-w-[75%] flex-1" : "flex-1"}>
          {label}
        </AppText>
        {retrySave && <IconButton icon="refresh" label={t("common.retry")} onPress={retrySave} />}
        <AppTextInput
          aria-label={label}
          accessibilityHint={error}
          inputMode="decimal"
          enterKeyHint={onSubmit ? "next" : "done"}
          submitBehavior={onSubmit ? "submit" : "blurAndSubmit"}
          selectTextOnFocus
          autoFocus={autoFocus}
          readOnly={archived}
          maxFontSizeMultiplier={1.2}
          placeholder={formatGrade(fallbackGrade)}
          className="min-h-11 w-[84px] rounded-control border border-background bg-background py-0 focus:border-text-muted"
          style={FIGURE_STYLE}
          {...inputProps}
          value={
            !isFocused && parseDecimal(inputProps.value) === grade ? storedText : inputProps.value
          }
          onChangeText={(text) => {
            inputProps.onChangeText(text);
            onValidityChange?.(!validateText(text));
          }}
          onSubmitEditing={() => {
            if (!error) onSubmit?.();
          }}
        />
        <AppText variant="caption">{`/ ${gradeScale}`}</AppText>
      </View>
      <FieldError message={error} />
    </View>
  );
}
