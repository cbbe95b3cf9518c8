import { xor } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { Icon, type IconName } from "../../components/icons/Icon";
import { CardList } from "../../components/lists/CardList";
import { ChoiceRow } from "../../components/lists/ChoiceRow";
import { Section } from "../../components/lists/Section";
import { REPORT_SECTIONS, type ReportSectionName } from "../../models/report";

const SECTION_ICONS: Record<ReportSectionName, IconName> = {
  termGrades: "workspace-premium",
  attendance: "event-available",
  grades: "star",
  repertoire: "library-music",
  recitals: "mic",
  subjects: "school",
  tutoring: "forum",
  practice: "timer",
};

interface ReportSectionChoicesProps {
  sections: ReportSectionName[];
  onChange: (sections: ReportSectionName[]) => void;
}

export function ReportSectionChoices({ sections, onChange }: ReportSectionChoicesProps) {
  const { t } = useTranslation();
  const areAllSelected = sections.length === REPORT_SECTIONS.length;

  return (
    <Section
      title={t("reports.include")}
      footnote={t("reports.privacyHint")}
      action={{
        label: t(areAllSelected ? "common.deselectAll" : "common.selectAll"),
        onPress: () => onChange(areAllSelected ? [] : [...REPORT_SECTIONS]),
      }}
    >
      <CardList>
        {REPORT_SECTIONS.map((name) => (
          <ChoiceRow
            key={name}
            role="checkbox"
            title={t(`reports.sections.${name}`)}
            leading={<Icon name={SECTION_ICONS[name]} />}
            isSelected={sections.includes(name)}
            onPress={() => onChange(xor(sections, [name]))}
          />
        ))}
      </CardList>
    </Section>
  );
}
