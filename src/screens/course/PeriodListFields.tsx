import { useFieldArray, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../components/buttons/IconButton";
import { DateTimeField } from "../../components/fields/DateTimeField";
import { TextField } from "../../components/fields/TextField";
import { ActionRow } from "../../components/lists/ActionRow";
import { CardList } from "../../components/lists/CardList";
import { Section } from "../../components/lists/Section";
import type { Course, Period } from "../../models/course";
import { createId } from "../../models/ids";

interface PeriodListFieldsProps {
  name: "terms" | "holidays";
  suggestPeriod: () => Omit<Period, "id">;
  canRemove?: (period: Period) => Promise<boolean>;
}

export function PeriodListFields({ name, suggestPeriod, canRemove }: PeriodListFieldsProps) {
  const { t } = useTranslation();
  const { control, getValues, setValue } = useFormContext<Course>();
  const { fields, append, remove } = useFieldArray({ control, name, keyName: "key" });

  function addPeriod() {
    const period = { id: createId(), ...suggestPeriod() };
    append(period, { shouldFocus: period.name === "" });
  }

  async function removePeriod(index: number) {
    if (!canRemove || (await canRemove(getValues(`${name}.${index}`)))) remove(index);
  }

  /** A one-day holiday then needs only its start date. */
  function keepEndAfterStart(index: number, startDate: string | null) {
    const endPath = `${name}.${index}.endDate` as const;
    if (startDate && startDate > getValues(endPath)) setValue(endPath, startDate);
  }

  return (
    <Section title={t(`course.${name}.title`)} footnote={t(`course.${name}.hint`)}>
      {fields.map(({ key }, index) => (
        <CardList key={key}>
          <TextField
            control={control}
            name={`${name}.${index}.name`}
            label={t(`course.${name}.name`)}
            enterKeyHint="done"
            trailing={
              <IconButton
                icon="delete-outline"
                color="textMuted"
                label={t(`course.${name}.remove`)}
                onPress={() => removePeriod(index)}
              />
            }
          />
          <DateTimeField
            control={control}
            name={`${name}.${index}.startDate`}
            mode="date"
            icon="event"
            label={t("course.firstDay")}
            onValueChange={(startDate) => keepEndAfterStart(index, startDate)}
          />
          <DateTimeField
            control={control}
            name={`${name}.${index}.endDate`}
            mode="date"
            icon="event-available"
            label={t("course.lastDay")}
          />
        </CardList>
      ))}
      <CardList>
        <ActionRow label={t(`course.${name}.add`)} onPress={addPeriod} />
      </CardList>
    </Section>
  );
}
