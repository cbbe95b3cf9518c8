import { without } from "es-toolkit";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { IconButton } from "../../../components/buttons/IconButton";
import { ActionRow } from "../../../components/lists/ActionRow";
import { CardList } from "../../../components/lists/CardList";
import { ListRow } from "../../../components/lists/ListRow";
import { Section } from "../../../components/lists/Section";
import { getFullName } from "../../../models/studentName";
import { StudentRow } from "../StudentRow";
import { useRoster } from "../useRoster";
import { useSortedStudents } from "../useSortedStudents";
import { StudentPickerSheet } from "./StudentPickerSheet";

const MAX_LISTED_STUDENTS = 6;

/** Edits the `studentIds` of the enclosing form. */
export function StudentsSection({ title }: { title: string }) {
  const { t } = useTranslation();
  const { field } = useController<{ studentIds: string[] }, "studentIds">({ name: "studentIds" });
  const students = useSortedStudents(field.value);
  const hasStudents = useRoster().roster.students.length > 0;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hiddenCount = students.length - MAX_LISTED_STUDENTS;

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  if (!hasStudents) return null;
  return (
    <Section title={title} caption={t("common.studentCount", { count: students.length })}>
      <CardList>
        <ActionRow icon="person-add-alt" label={t("students.choose")} onPress={openPicker} />
        {students.slice(0, MAX_LISTED_STUDENTS).map((student) => (
          <StudentRow
            key={student.id}
            student={student}
            actions={
              <IconButton
                icon="close"
                color="textMuted"
                label={t("common.removeItem", { name: getFullName(student) })}
                onPress={() => field.onChange(without(field.value, student.id))}
              />
            }
          />
        ))}
        {hiddenCount > 0 && (
          <ListRow
            hasChevron
            title={t("students.moreCount", { count: hiddenCount })}
            titleColor="textMuted"
            onPress={openPicker}
          />
        )}
      </CardList>
      {isPickerOpen && (
        <StudentPickerSheet
          title={title}
          selectedIds={field.value}
          onChange={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
