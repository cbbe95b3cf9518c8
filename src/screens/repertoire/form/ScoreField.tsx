import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../../components/buttons/IconButton";
import { FieldError } from "../../../components/fields/FieldError";
import { IconTile } from "../../../components/icons/IconTile";
import { ActionRow } from "../../../components/lists/ActionRow";
import { CardList } from "../../../components/lists/CardList";
import { ListRow } from "../../../components/lists/ListRow";
import { Section } from "../../../components/lists/Section";
import { useFormatter } from "../../../hooks/useFormatter";
import type { PieceFormValues } from "../../../models/pieceForm";
import type { PickedScore } from "../../../services/scores/attachScore";
import { useScorePicker } from "../../scores/useScorePicker";

interface ScoreFieldProps {
  /** The file picked in this form, if any. */
  pickedScore: PickedScore | null;
  onPick: (score: PickedScore | null) => void;
}

export function ScoreField({ pickedScore, onPick }: ScoreFieldProps) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatter();
  const { field } = useController<PieceFormValues, "pdfRef">({ name: "pdfRef" });
  const { openPicker, error } = useScorePicker(setScore);
  const hasScore = field.value !== null;

  function setScore(score: PickedScore | null) {
    field.onChange(score?.mediaId ?? null);
    onPick(score);
  }

  return (
    <Section title={t("scores.title")} caption={t("scores.limit")}>
      <CardList>
        {hasScore && (
          <ListRow
            title={pickedScore?.fileName ?? t("scores.attached")}
            subtitle={pickedScore ? formatFileSize(pickedScore.byteCount) : undefined}
            leading={<IconTile icon="picture-as-pdf" tone="class" />}
            actions={
              <IconButton
                icon="remove-circle-outline"
                color="textMuted"
                label={t("scores.remove")}
                onPress={() => setScore(null)}
              />
            }
          />
        )}
        <ActionRow
          icon={hasScore ? "swap-horiz" : "attach-file"}
          label={t(hasScore ? "scores.replace" : "scores.attach")}
          onPress={openPicker}
        />
      </CardList>
      <FieldError message={error} />
    </Section>
  );
}
