import { useFieldArray, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ActionRow } from "../../../components/lists/ActionRow";
import { CardList } from "../../../components/lists/CardList";
import { Section } from "../../../components/lists/Section";
import { useToday } from "../../../hooks/useNow";
import { buildSlot } from "../../../models/slotChanges";
import type { TimetableEntry } from "../../../models/timetable";
import { SlotFields } from "./SlotFields";
import type { SlotFormValues, SlotListName } from "./slotFormValues";
import { SlotWarning } from "./SlotWarning";

interface SlotsSectionProps {
  name: SlotListName;
  /** The other slots that these should not overlap. */
  timetable: TimetableEntry[];
  footnote?: string;
}

/** Edits the weekly slots of the enclosing form. */
export function SlotsSection({ name, timetable, footnote }: SlotsSectionProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { control, getValues } = useFormContext<SlotFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name });

  function addSlot() {
    const lastSlot = getValues(name).at(-1);
    const sharedFields = lastSlot && { durationMin: lastSlot.durationMin, room: lastSlot.room };
    append(buildSlot(today, sharedFields), { shouldFocus: false });
  }

  return (
    <Section title={t("common.schedule")} footnote={footnote}>
      {fields.map((field, index) => (
        <SlotFields
          key={field.id}
          path={`${name}.${index}`}
          warning={<SlotWarning name={name} index={index} timetable={timetable} />}
          onRemove={() => remove(index)}
        />
      ))}
      <CardList>
        <ActionRow label={t("students.slot.add")} onPress={addSlot} />
      </CardList>
    </Section>
  );
}
