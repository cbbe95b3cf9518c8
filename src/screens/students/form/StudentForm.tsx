import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { showToast } from "../../../components/feedback/showToast";
import { DateTimeField } from "../../../components/fields/DateTimeField";
import { SuggestionField } from "../../../components/fields/SuggestionField";
import { TextField } from "../../../components/fields/TextField";
import { FormScreen } from "../../../components/layout/FormScreen";
import { CardList } from "../../../components/lists/CardList";
import { Section } from "../../../components/lists/Section";
import { useCourse } from "../../../hooks/useCourse";
import { buildStudent, type Student } from "../../../models/student";
import { studentFormSchema } from "../../../models/studentForm";
import { useSaveStudentMutation } from "../../../store/studentsApi";
import { SlotsSection } from "../slots/SlotsSection";
import { useSlotMoveChoice } from "../slots/useSlotMoveChoice";
import { useStudentTimetable } from "../slots/useStudentTimetable";
import { useTeacherTimetable } from "../slots/useTeacherTimetable";
import { useSuggestions } from "../useSuggestions";
import { DuplicateWarning } from "./DuplicateWarning";
import { GuardiansSection } from "./GuardiansSection";

export function StudentForm({ original }: { original: Student | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const course = useCourse();
  const [saveStudent] = useSaveStudentMutation();
  const askSlotMoveChoice = useSlotMoveChoice();
  const [student] = useState(() => original ?? buildStudent({ courseId: course.id }));
  const form = useForm({ resolver: zodResolver(studentFormSchema), defaultValues: student });
  const { control } = form;
  const instrumentSuggestions = useSuggestions("instrument");
  const levelSuggestions = useSuggestions("level");
  const timetable = [
    ...useTeacherTimetable(student.id),
    ...useStudentTimetable(student).filter((entry) => entry.ownerKind === "subject"),
  ];

  async function submitStudent(edited: Student) {
    const choice = await askSlotMoveChoice(student.classSlots, edited.classSlots);
    if (choice === "cancel") return false;
    await saveStudent({ original, edited, shouldMoveActivities: choice === "move" }).unwrap();
    if (original) return;
    showToast(t("students.done.added"), {
      label: t("students.open"),
      onPress: () => navigation.navigate("StudentDetail", { studentId: student.id }),
    });
  }

  return (
    <FormScreen
      title={t(original ? "students.editTitle" : "students.newTitle")}
      form={form}
      onSubmit={submitStudent}
    >
      <Section title={t("students.personal")}>
        <CardList>
          <TextField
            control={control}
            name="firstName"
            kind="name"
            label={t("students.firstName")}
            autoFocus={!original}
          />
          <TextField control={control} name="lastName" kind="name" label={t("students.lastName")} />
          <DateTimeField
            control={control}
            name="birthDate"
            mode="date"
            isClearable
            label={t("students.birthDate")}
          />
          <TextField control={control} name="phone" kind="phone" label={t("common.phone")} />
          <TextField control={control} name="email" kind="email" label={t("common.email")} />
        </CardList>
        <DuplicateWarning studentId={student.id} />
      </Section>
      <Section title={t("students.academic")}>
        <CardList>
          <SuggestionField
            control={control}
            name="instrument"
            label={t("common.instrument")}
            suggestions={instrumentSuggestions}
          />
          <SuggestionField
            control={control}
            name="level"
            label={t("common.level")}
            suggestions={levelSuggestions}
          />
        </CardList>
      </Section>
      <SlotsSection name="classSlots" timetable={timetable} footnote={t("students.slot.hint")} />
      <GuardiansSection />
      <Section title={t("students.notes")} footnote={t("students.notesHint")}>
        <CardList>
          <TextField
            control={control}
            name="notes"
            kind="multiline"
            label={t("students.privateNotes")}
          />
        </CardList>
      </Section>
    </FormScreen>
  );
}
