import { zodResolver } from "@hookform/resolvers/zod";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { FormScreen } from "../../../components/layout/FormScreen";
import { useToday } from "../../../hooks/useNow";
import { type Slot, slotSchema } from "../../../models/slot";
import { buildSlot } from "../../../models/slotChanges";
import { getTargetId, getTargetName, getTargetSlots, type Target } from "../../../models/target";
import { buildTimetable } from "../../../models/timetable";
import { useSaveGroupMutation } from "../../../store/groupsApi";
import { useSaveStudentMutation } from "../../../store/studentsApi";
import { useGetSubjectRecordsQuery } from "../../../store/subjectsApi";
import { SlotsSection } from "./SlotsSection";
import { useSlotMoveChoice } from "./useSlotMoveChoice";
import { useTeacherTimetable } from "./useTeacherTimetable";

const scheduleSchema = z.object({ slots: z.array(slotSchema) });

/** Edits only the weekly slots of `target`. Opens with a new slot when it has none. */
export function ScheduleForm({ target }: { target: Target }) {
  const { t } = useTranslation();
  const today = useToday();
  const [saveStudent] = useSaveStudentMutation();
  const [saveGroup] = useSaveGroupMutation();
  const askSlotMoveChoice = useSlotMoveChoice();
  const originalSlots = getTargetSlots(target);
  const [defaultValues] = useState(() => ({
    slots: originalSlots.length > 0 ? originalSlots : [buildSlot(today)],
  }));
  const form = useForm({ resolver: zodResolver(scheduleSchema), defaultValues });
  const { data: subjectRecords } = useGetSubjectRecordsQuery(
    target.kind === "student" ? target.student.id : skipToken,
  );
  const timetable = [
    ...useTeacherTimetable(getTargetId(target)),
    ...buildTimetable({ subjectRecords }, today),
  ];

  async function submitSchedule({ slots }: { slots: Slot[] }) {
    const choice = await askSlotMoveChoice(originalSlots, slots);
    if (choice === "cancel") return false;
    const shouldMoveActivities = choice === "move";
    if (target.kind === "group") {
      const edited = { ...target.group, slots };
      return saveGroup({ original: target.group, edited, shouldMoveActivities }).unwrap();
    }
    const edited = { ...target.student, classSlots: slots };
    return saveStudent({ original: target.student, edited, shouldMoveActivities }).unwrap();
  }

  return (
    <FormScreen title={getTargetName(target)} form={form} onSubmit={submitSchedule}>
      <SlotsSection name="slots" timetable={timetable} footnote={t("students.slot.hint")} />
    </FormScreen>
  );
}
