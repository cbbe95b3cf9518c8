import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SegmentedControl } from "../../../components/inputs/SegmentedControl";
import { Section } from "../../../components/lists/Section";
import type { PieceFormValues } from "../../../models/pieceForm";
import { DIFFICULTIES } from "../describePiece";

export function DifficultyField() {
  const { t } = useTranslation();
  const { field } = useController<PieceFormValues, "difficulty">({ name: "difficulty" });
  const difficulty = DIFFICULTIES.find((value) => value === field.value);
  const label = t("repertoire.fields.difficulty");
  return (
    <Section
      title={label}
      caption={t(difficulty ? `repertoire.difficulties.${difficulty}` : "common.notSet")}
    >
      <SegmentedControl
        label={label}
        options={DIFFICULTIES.map((value) => ({ value, label: String(value) }))}
        value={field.value}
        // Pressing the selected step clears it.
        onChange={(value) => field.onChange(value === field.value ? null : value)}
      />
    </Section>
  );
}
