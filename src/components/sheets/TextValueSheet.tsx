import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { requiredTextSchema, textSchema } from "../../models/fields";
import { describeSaveError } from "../../translations/describeError";
import { Button } from "../buttons/Button";
import { Banner } from "../feedback/Banner";
import { SuggestionField } from "../fields/SuggestionField";
import { CardList } from "../lists/CardList";
import { AppText } from "../text/AppText";
import { Sheet } from "./Sheet";

interface TextValueSheetProps {
  title: string;
  message?: string;
  label: string;
  initialValue?: string;
  suggestions: readonly string[];
  isOptional?: boolean;
  /** Reject to show the failure and keep the text. */
  onSubmit: (value: string) => unknown;
  onClose: () => void;
}

/** Asks for one line of text, with suggestions. */
export function TextValueSheet({
  title,
  message,
  label,
  initialValue = "",
  suggestions,
  isOptional = false,
  onSubmit,
  onClose,
}: TextValueSheetProps) {
  const { t } = useTranslation();
  const [saveError, setSaveError] = useState<string>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ value: isOptional ? textSchema : requiredTextSchema })),
    defaultValues: { value: initialValue },
  });

  const submitValue = handleSubmit(async ({ value }) => {
    try {
      await onSubmit(value);
    } catch (error) {
      setSaveError(describeSaveError(error));
    }
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button label={t("common.save")} isLoading={formState.isSubmitting} onPress={submitValue} />
      }
    >
      {message ? (
        <AppText color="textMuted" className="px-1">
          {message}
        </AppText>
      ) : null}
      {saveError && <Banner tone="danger" message={saveError} />}
      <CardList>
        <SuggestionField
          control={control}
          name="value"
          label={label}
          suggestions={suggestions}
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={() => submitValue()}
        />
      </CardList>
    </Sheet>
  );
}
