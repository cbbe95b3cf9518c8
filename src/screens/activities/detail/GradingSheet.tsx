import { Fragment, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../components/buttons/Button";
import { showToast } from "../../../components/feedback/showToast";
import { Sheet } from "../../../components/sheets/Sheet";
import type { Student } from "../../../models/student";
import { getFullName } from "../../../models/studentName";
import type { GradeEntryOptions } from "./GradeField";

interface GradingSheetProps<Entry> {
  entries: Entry[];
  initialStudentId: string;
  onClose: () => void;
  /** Renders one student's fields; `entryOptions` is for their GradeField. */
  children: (entry: Entry, entryOptions: GradeEntryOptions) => ReactNode;
}

/** Steps through `entries` one student at a time, and not past an invalid grade. */
export function GradingSheet<Entry extends { student: Student }>({
  entries,
  initialStudentId,
  onClose,
  children,
}: GradingSheetProps<Entry>) {
  const { t } = useTranslation();
  const [studentId, setStudentId] = useState(initialStudentId);
  const [isGradeValid, setIsGradeValid] = useState(true);
  const index = entries.findIndex(({ student }) => student.id === studentId);
  const entry = entries[index];
  if (!entry) return null;

  const previousStudent = entries[index - 1]?.student;
  const nextStudent = entries[index + 1]?.student;
  const showNext = () => (nextStudent ? setStudentId(nextStudent.id) : onClose());
  const name = getFullName(entry.student);

  function closeSheet() {
    if (!isGradeValid) showToast(t("activities.gradeNotSaved", { name }));
    onClose();
  }

  return (
    <Sheet
      title={t("activities.participantPosition", {
        name: entry.student.firstName,
        position: index + 1,
        total: entries.length,
      })}
      onClose={closeSheet}
      footer={
        <View className="flex-row gap-2">
          <Button
            variant="neutral"
            className="flex-1"
            label={t("activities.previous")}
            isDisabled={!previousStudent || !isGradeValid}
            onPress={() => setStudentId(previousStudent?.id ?? studentId)}
          />
          <Button
            className="flex-1"
            label={t(nextStudent ? "activities.next" : "common.done")}
            isDisabled={!isGradeValid}
            onPress={showNext}
          />
        </View>
      }
    >
      {/* Unmounting the previous student's fields saves what was typed in them. */}
      <Fragment key={studentId}>
        {children(entry, { onSubmit: showNext, onValidityChange: setIsGradeValid })}
      </Fragment>
    </Sheet>
  );
}
