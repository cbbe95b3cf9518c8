import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SuggestionField } from "../../../components/fields/SuggestionField";
import { TextField } from "../../../components/fields/TextField";
import { CardList } from "../../../components/lists/CardList";
import type { PieceFormValues } from "../../../models/pieceForm";
import { usePieceSuggestions } from "../usePieceSuggestions";
import { DuplicatePieceWarning } from "./DuplicatePieceWarning";

export function NameFields({ autoFocus }: { autoFocus: boolean }) {
  const { t } = useTranslation();
  const { control } = useFormContext<PieceFormValues>();
  const composerSuggestions = usePieceSuggestions("composer");
  return (
    <>
      <CardList>
        <TextField
          control={control}
          name="title"
          label={t("repertoire.fields.title")}
          autoCorrect={false}
          autoFocus={autoFocus}
        />
        <SuggestionField
          control={control}
          name="composer"
          kind="name"
          label={t("repertoire.fields.composer")}
          suggestions={composerSuggestions}
        />
      </CardList>
      <DuplicatePieceWarning />
    </>
  );
}
