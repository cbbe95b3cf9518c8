import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SelectField } from "../../../components/fields/SelectField";
import { SuggestionField } from "../../../components/fields/SuggestionField";
import { CardList } from "../../../components/lists/CardList";
import { Section } from "../../../components/lists/Section";
import { useLanguage } from "../../../hooks/useLanguage";
import { getTextComparator } from "../../../models/collation";
import { MAX_TEXT_LENGTH } from "../../../models/fields";
import { useRoster } from "../../students/useRoster";
import { useSuggestions } from "../../students/useSuggestions";
import type { ImportOptions } from "./PreviewStep";

export function StudentDefaults({ control }: { control: Control<ImportOptions> }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { groups } = useRoster().roster;
  const instruments = useSuggestions("instrument");
  const levels = useSuggestions("level");
  const textProps = { control, placeholder: t("common.notSet"), maxLength: MAX_TEXT_LENGTH };
  const groupOptions = groups
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((left, right) => getTextComparator(language)(left.label, right.label));

  return (
    <Section title={t("csv.preview.defaults")} footnote={t("csv.preview.defaultsHint")}>
      <CardList>
        <SuggestionField
          {...textProps}
          name="defaultInstrument"
          icon="music-note"
          label={t("common.instrument")}
          suggestions={instruments}
        />
        <SuggestionField
          {...textProps}
          name="defaultLevel"
          icon="school"
          label={t("common.level")}
          suggestions={levels}
        />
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
