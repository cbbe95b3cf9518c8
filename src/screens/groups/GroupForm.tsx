import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SuggestionField } from "../../components/fields/SuggestionField";
import { TextField } from "../../components/fields/TextField";
import { FormScreen } from "../../components/layout/FormScreen";
import { CardList } from "../../components/lists/CardList";
import { useCourse } from "../../hooks/useCourse";
import { buildGroup, type Group, groupSchema } from "../../models/group";
import { useSaveGroupMutation } from "../../store/groupsApi";
import { StudentsSection } from "../students/picker/StudentsSection";
import { SlotsSection } from "../students/slots/SlotsSection";
import { useSlotMoveChoice } from "../students/slots/useSlotMoveChoice";
import { useTeacherTimetable } from "../students/slots/useTeacherTimetable";
import { useSuggestions } from "../students/useSuggestions";

interface GroupFormProps {
  original: Group | null;
  /** The members of a new group. */
  initialStudentIds: string[];
}

export function GroupForm({ original, initialStudentIds }: GroupFormProps) {
  const { t } = useTranslation();
  const course = useCourse();
  const [saveGroup] = useSaveGroupMutation();
  const askSlotMoveChoice = useSlotMoveChoice();
  const [group] = useState(
    () => original ?? buildGroup({ courseId: course.id, studentIds: initialStudentIds }),
  );
  const form = useForm({ resolver: zodResolver(groupSchema), defaultValues: group });
  const { control } = form;
  const subjectSuggestions = useSuggestions("subject");
  const levelSuggestions = useSuggestions("level");
  const timetable = useTeacherTimetable(group.id);

  async function submitGroup(edited: Group) {
    const choice = await askSlotMoveChoice(group.slots, edited.slots);
    if (choice === "cancel") return false;
    return saveGroup({ original, edited, shouldMoveActivities: choice === "move" }).unwrap();
  }

  return (
    <FormScreen
      title={t(original ? "groups.editTitle" : "groups.newTitle")}
      form={form}
      onSubmit={submitGroup}
    >
      <CardList>
        <TextField control={control} name="name" label={t("common.name")} autoFocus={!original} />
        <SuggestionField
          control={control}
          name="subject"
          label={t("common.subject")}
          suggestions={subjectSuggestions}
        />
        <SuggestionField
          control={control}
          name="level"
          label={t("common.level")}
          suggestions={levelSuggestions}
        />
      </CardList>
      <StudentsSection title={t("groups.members")} />
      <SlotsSection name="slots" timetable={timetable} footnote={t("groups.slotHint")} />
    </FormScreen>
  );
}
