import { useFieldArray, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../../components/buttons/IconButton";
import { TextField } from "../../../components/fields/TextField";
import { ActionRow } from "../../../components/lists/ActionRow";
import { CardList } from "../../../components/lists/CardList";
import { Section } from "../../../components/lists/Section";
import type { PieceFormValues } from "../../../models/pieceForm";

export function LinkFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<PieceFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: "links" });
  return (
    <Section title={t("repertoire.links")} footnote={t("repertoire.linksHint")}>
      <CardList>
        {fields.map((field, index) => {
          const label = t("repertoire.linkLabel", { number: index + 1 });
          return (
            <TextField
              key={field.id}
              control={control}
              name={`links.${index}.url`}
              kind="url"
              label={label}
              placeholder="https://"
              enterKeyHint="done"
              trailing={
                <IconButton
                  icon="remove-circle-outline"
                  color="textMuted"
                  label={t("common.removeItem", { name: label })}
                  onPress={() => remove(index)}
                />
              }
            />
          );
        })}
        <ActionRow label={t("repertoire.addLink")} onPress={() => append({ url: "" })} />
      </CardList>
    </Section>
  );
}
