import { sumBy } from "es-toolkit";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow } from "../../../components/lists/ActionRow";
import { CardList } from "../../../components/lists/CardList";
import { Section } from "../../../components/lists/Section";
import { HintCard } from "../../../components/states/HintCard";
import { useCourse } from "../../../hooks/useCourse";
import { useFormatter } from "../../../hooks/useFormatter";
import { WeekTimetable } from "./WeekTimetable";

interface ScheduleSectionProps extends ComponentProps<typeof WeekTimetable> {
  title: string;
  /** By default, true while the timetable is empty. */
  canAddSlot?: boolean;
  onAddSlot: () => void;
}

export function ScheduleSection({
  title,
  canAddSlot,
  onAddSlot,
  ...timetableProps
}: ScheduleSectionProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const course = useCourse();
  const minuteCount = sumBy(timetableProps.timetable, ({ slot }) => slot.durationMin);
  const isEmpty = minuteCount === 0;
  const caption = t("students.slot.weeklyTotal", { duration: formatDuration(minuteCount) });

  return (
    <Section title={title} caption={isEmpty ? undefined : caption}>
      {!isEmpty && <WeekTimetable {...timetableProps} />}
      {isEmpty && course.archived && <HintCard message={t("students.noSchedule")} />}
      {(canAddSlot ?? isEmpty) && !course.archived && (
        <CardList>
          <ActionRow label={t("students.slot.add")} onPress={onAddSlot} />
        </CardList>
      )}
    </Section>
  );
}
