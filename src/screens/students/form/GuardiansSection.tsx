import { union } from "es-toolkit";
import { useFieldArray, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SuggestionField } from "../../../components/fields/SuggestionField";
import { TextField } from "../../../components/fields/TextField";
import { ActionRow } from "../../../components/lists/ActionRow";
import { CardList } from "../../../components/lists/CardList";
import { Section } from "../../../components/lists/Section";
import type { Student } from "../../../models/student";
import { buildGuardian } from "../../../models/studentForm";
import { useSuggestions } from "../useSuggestions";

export function GuardiansSection() {
  const { t } = useTranslation();
  const { control } = useFormContext<Student>();
  const { fields, append, remove } = useFieldArray({ control, name: "guardians" });
  const relationSuggestions = union(useSuggestions("relation"), [
    t("students.guardian.mother"),
    t("students.guardian.father"),
  ]);

  return (
    <Section title={t("students.family")}>
      {fields.map((field, index) => (
        <CardList key={field.id}>
          <TextField
            control={control}
            name={`guardians.${index}.name`}
            kind="name"
            label={t("students.guardian.name")}
          />
          <SuggestionField
            control={control}
            name={`guardians.${index}.relation`}
            label={t("students.guardian.relation")}
            suggestions={relationSuggestions}
          />
          <TextField
            control={control}
            name={`guardians.${index}.phone`}
            kind="phone"
            label={t("students.guardian.phone")}
          />
          <TextField
            control={control}
            name={`guardians.${index}.email`}
            kind="email"
            label={t("students.guardian.email")}
          />
          <ActionRow
            isDestructive
            icon="remove-circle-outline"
            label={t("students.guardian.remove")}
            onPress={() => remove(index)}
          />
        </CardList>
      ))}
      <CardList>
        <ActionRow label={t("students.guardian.add")} onPress={() => append(buildGuardian())} />
      </CardList>
    </Section>
  );
}
