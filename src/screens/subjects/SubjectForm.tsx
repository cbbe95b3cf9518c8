import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SelectField } from "../../components/fields/SelectField";
import { SuggestionField } from "../../components/fields/SuggestionField";
import { FormScreen } from "../../components/layout/FormScreen";
import { ActionRow } from "../../components/lists/ActionRow";
import { CardList } from "../../components/lists/CardList";
import { createId } from "../../models/ids";
import type { Student } from "../../models/student";
import { buildSubjectRecord } from "../../models/subjectForm";
import { type SubjectRecord, subjectRecordSchema } from "../../models/subjectRecord";
import { useGetSubjectNamesQuery, useSaveSubjectRecordMutation } from "../../store/subjectsApi";
import { useSortedContacts } from "../contacts/useSortedContacts";
import { SlotsSection } from "../students/slots/SlotsSection";
import { useStudentTimetable } from "../students/slots/useStudentTimetable";

interface SubjectFormProps {
  student: Student;
  original: SubjectRecord | null;
}

export function SubjectForm({ student, original }: SubjectFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: studentId, courseId } = student;
  const [saveSubjectRecord] = useSaveSubjectRecordMutation();
  const { data: subjectNames = [] } = useGetSubjectNamesQuery(courseId);
  const { contacts } = useSortedContacts();
  const timetable = useStudentTimetable(student).filter(({ ownerId }) => ownerId !== original?.id);
  const [defaultValues] = useState(() => original ?? buildSubjectRecord({ courseId, studentId }));
  const form = useForm({ resolver: zodResolver(subjectRecordSchema), defaultValues });
  const { control, setValue } = form;

  // The contact form saves the new teacher under this id, and the teacher is then selected here.
  const [newContactId, setNewContactId] = useState<string | null>(null);
  const isNewContactSaved = contacts.some((contact) => contact.id === newContactId);
  useEffect(() => {
    if (isNewContactSaved) setValue("teacherContactId", newContactId, { shouldDirty: true });
  }, [isNewContactSaved, newContactId, setValue]);

  function addTeacher() {
    const id = createId();
    setNewContactId(id);
    navigation.navigate("ContactForm", { studentId, newContactId: id });
  }

  const teacherOptions = [
    { value: null, label: t("common.notSet") },
    ...contacts.map(({ id, name, role }) => ({
      value: id,
      label: name,
      description: t(`contacts.roles.${role}`),
    })),
  ];

  return (
    <FormScreen
      title={t(original ? "subjects.editTitle" : "subjects.newTitle")}
      form={form}
      onSubmit={(edited) => saveSubjectRecord({ original, edited }).unwrap()}
    >
      <CardList>
        <SuggestionField
          control={control}
          name="subject"
          label={t("common.subject")}
          suggestions={subjectNames}
          autoFocus={!original}
        />
        {contacts.length > 0 && (
          <SelectField
            control={control}
            name="teacherContactId"
            label={t("subjects.teacher")}
            options={teacherOptions}
          />
        )}
        <ActionRow icon="person-add-alt" label={t("subjects.newTeacher")} onPress={addTeacher} />
      </CardList>
      <SlotsSection name="slots" timetable={timetable} footnote={t("subjects.slotHint")} />
    </FormScreen>
  );
}
