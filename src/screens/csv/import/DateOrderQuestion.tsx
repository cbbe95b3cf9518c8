import { useTranslation } from "react-i18next";

import { CardList } from "../../../components/lists/CardList";
import { ChoiceRow } from "../../../components/lists/ChoiceRow";
import { Section } from "../../../components/lists/Section";
import { useFormatter } from "../../../hooks/useFormatter";
import { getToday } from "../../../models/dates";
import { DATE_ORDERS, type DateOrder, parseDate } from "../../../services/csv/import/parseDate";

interface DateOrderQuestionProps {
  ambiguousText: string;
  value: DateOrder | null;
  onChange: (dateOrder: DateOrder) => void;
}

export function DateOrderQuestion({ ambiguousText, value, onChange }: DateOrderQuestionProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();

  return (
    <Section
      title={t("csv.preview.dateQuestion", { value: ambiguousText })}
      footnote={t("csv.preview.dateHint")}
    >
      <CardList>
        {DATE_ORDERS.map((dateOrder) => {
          const date = parseDate(ambiguousText, dateOrder, getToday());
          return (
            <ChoiceRow
              key={dateOrder}
              title={date ? formatDate(date, "long") : ambiguousText}
              subtitle={t(`csv.preview.dateOrder.${dateOrder}`)}
              isSelected={dateOrder === value}
              onPress={() => onChange(dateOrder)}
            />
          );
        })}
      </CardList>
    </Section>
  );
}
