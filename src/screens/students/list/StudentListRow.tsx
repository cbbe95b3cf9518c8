import { memo } from "react";

import { Icon } from "../../../components/icons/Icon";
import type { StudentEntry } from "../../../models/studentList";
import { SlotSummary } from "../slots/SlotSummary";
import { StudentRow } from "../StudentRow";

interface StudentListRowProps {
  entry: StudentEntry;
  isUnderWeekday: boolean;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onOpen: (studentId: string) => void;
  /** Undefined where students cannot be selected. */
  onToggle: ((studentId: string) => void) | undefined;
}

export const StudentListRow = memo(function StudentListRow({
  entry: { student, slots },
  isUnderWeekday,
  isSelected,
  onOpen,
  onToggle,
}: StudentListRowProps) {
  const toggleStudent = onToggle && (() => onToggle(student.id));
  if (isSelected === undefined) {
    return (
      <StudentRow
        student={student}
        trailing={<SlotSummary slots={slots} isUnderWeekday={isUnderWeekday} />}
        onPress={() => onOpen(student.id)}
        onLongPress={toggleStudent}
      />
    );
  }
  return (
    <StudentRow
      student={student}
      role="checkbox"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? "check-box" : "check-box-outline-blank"}
          size={24}
          color={isSelected ? "action" : "textMuted"}
        />
      }
      onPress={toggleStudent}
      // Without a handler, releasing the long press that began the selection counts as a tap.
      onLongPress={toggleStudent}
    />
  );
});
