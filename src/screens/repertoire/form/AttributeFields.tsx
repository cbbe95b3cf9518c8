import { useMemo } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SuggestionField } from "../../../components/fields/SuggestionField";
import { CardList } from "../../../components/lists/CardList";
import type { PieceFormValues } from "../../../models/pieceForm";
import { useSuggestions } from "../../students/useSuggestions";
import { usePieceSuggestions } from "../usePieceSuggestions";

const TEXT_ATTRIBUTES = ["style", "genre", "instrument", "ensemble", "level"] as const;
const COMMON_STYLES = ["baroque", "classical", "romantic", "modern"] as const;

export function AttributeFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<PieceFormValues>();
  const commonStyles = useMemo(
    () => COMMON_STYLES.map((style) => t(`repertoire.styles.${style}`)),
    [t],
  );
  const suggestions = {
    style: usePieceSuggestions("style", commonStyles),
    genre: usePieceSuggestions("genre"),
    instrument: usePieceSuggestions("instrument", useSuggestions("instrument")),
    ensemble: usePieceSuggestions("ensemble"),
    level: usePieceSuggestions("level", useSuggestions("level")),
  };
  return (
    <CardList>
      {TEXT_ATTRIBUTES.map((name) => (
        <SuggestionField
          key={name}
          control={control}
          name={name}
          label={t(`repertoire.fields.${name}`)}
          placeholder={
            name === "genre" || name === "ensemble" ? t(`repertoire.examples.${name}`) : undefined
          }
          suggestions={suggestions[name]}
        />
      ))}
    </CardList>
  );
}
