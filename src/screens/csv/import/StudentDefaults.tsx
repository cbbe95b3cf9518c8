import { useMemo } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SelectField } from "../../../components/fields/SelectField";
import { SuggestionField } from "../../../components/fields/SuggestionField";
import { CardList } from "../../../components/lists/CardList";
import { Section } from "../../../components/lists/Section";
import { useCourse } from "../../../hooks/useCourse";
import { useLanguage } from "../../../hooks/useLanguage";
import { getTextComparator } from "../../../models/collation";
import { MAX_TEXT_LENGTH } from "../../../models/fields";
import { listSuggestions } from "../../../models/usedValues";
import { useGetGroupsQuery, useGetStudentsQuery } from "../../../store/rosterApi";
import type { ImportOptions } from "./PreviewStep";

const DEFAULT_FIELDS = [
  { name: "defaultInstrument", field: "instrument", icon: "music-note" },
  { name: "defaultLevel", field: "level", icon: "school" },
] as const;

export function StudentDefaults({ control }: { control: Control<ImportOptions> }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const courseId = useCourse().id;
  const { data: students } = useGetStudentsQuery(courseId);
  const { data: groups = [] } = useGetGroupsQuery(courseId);

  const textFields = useMemo(
    () =>
      DEFAULT_FIELDS.map((definition) => {
        const usedValues = students?.map((student) => student[definition.field]) ?? [];
        return { ...definition, suggestions: listSuggestions(usedValues, language) };
      }),
    [students, language],
  );
  const groupOptions = groups
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((left, right) => getTextComparator(language)(left.label, right.label));

  return (
    <Section title={t("csv.preview.defaults")} footnote={t("csv.preview.defaultsHint")}>
      <CardList>
        {textFields.map(({ field, ...fieldProps }) => (
          <SuggestionField
            key={field}
            {...fieldProps}
            control={control}
            label={t(`common.${field}`)}
            placeholder={t("common.notSet")}
            maxLength={MAX_TEXT_LENGTH}
          />
        ))}
        {groups.length > 0 && (
          <SelectField<ImportOptions, ImportOptions, string | null>
            control={control}
            name="groupId"
            icon="groups"
            label={t("common.group")}
            options={[{ value: null, label: t("csv.preview.noGroup") }, ...groupOptions]}
          />
        )}
      </CardList>
    </Section>
  );
}
