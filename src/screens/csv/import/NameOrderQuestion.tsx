import { useTranslation } from "react-i18next";

import { CardList } from "../../../components/lists/CardList";
import { ChoiceRow } from "../../../components/lists/ChoiceRow";
import { Section } from "../../../components/lists/Section";
import { useLanguage } from "../../../hooks/useLanguage";
import { NAME_ORDERS, type NameOrder } from "../../../models/teacherSettings";
import { splitFullName } from "../../../services/csv/import/splitFullName";

interface NameOrderQuestionProps {
  fullName: string;
  value: NameOrder;
  onChange: (nameOrder: NameOrder) => void;
}

export function NameOrderQuestion({ fullName, value, onChange }: NameOrderQuestionProps) {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <Section title={t("csv.preview.nameQuestion", { value: fullName })}>
      <CardList>
        {NAME_ORDERS.map((nameOrder) => (
          <ChoiceRow
            key={nameOrder}
            title={splitFullName(fullName, nameOrder, language).firstName}
            subtitle={t(`csv.preview.nameOrder.${nameOrder}`)}
            isSelected={nameOrder === value}
            onPress={() => onChange(nameOrder)}
          />
        ))}
      </CardList>
    </Section>
  );
}
