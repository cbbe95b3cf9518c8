import { useTranslation } from "react-i18next";

import { showSaveError } from "../../components/feedback/showSaveError";
import { showToast } from "../../components/feedback/showToast";
import { useConfirm } from "../../hooks/useConfirm";
import type { Student } from "../../models/student";
import { getFullName } from "../../models/studentName";
import {
  useDeleteStudentsMutation,
  useLazyGetStudentDependentCountsQuery,
  useReinstateStudentsMutation,
  useWithdrawStudentsMutation,
} from "../../store/studentsApi";
import { describeDependents } from "./describeDependents";

type StudentAction = "withdrawn" | "reinstated" | "deleted";

/** Withdraws, reinstates or deletes `students`, asking first where something is lost. */
export function useStudentActions(students: Student[], onDone?: (action: StudentAction) => void) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [getDependentCounts] = useLazyGetStudentDependentCountsQuery();
  const [withdrawStudents] = useWithdrawStudentsMutation();
  const [reinstateStudents] = useReinstateStudentsMutation();
  const [deleteStudents] = useDeleteStudentsMutation();

  const studentIds = students.map((student) => student.id);
  const count = students.length;
  const name = students[0] ? getFullName(students[0]) : "";
  const canWithdraw = students.some((student) => student.withdrawnAt === null);

  function reportResult(action: StudentAction, write: Promise<void>): void {
    write.then(() => {
      showToast(t(`students.done.${action}`, { count }));
      onDone?.(action);
    }, showSaveError);
  }

  const withdraw = () => reportResult("withdrawn", withdrawStudents(studentIds).unwrap());

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("students.withdrawTitle", { count, name }),
      message: t("students.withdrawMessage"),
      confirmLabel: t("students.withdraw"),
    });
    if (isConfirmed) withdraw();
  }

  async function confirmDeletion(): Promise<void> {
    const { data: counts, error } = await getDependentCounts(studentIds);
    if (!counts) return showSaveError(error);
    const withdrawHint = canWithdraw ? `\n\n${t("students.withdrawHint")}` : "";
    const isConfirmed = await confirm({
      title: t("students.deleteTitle", { count, name }),
      message: describeDependents(counts) + withdrawHint,
      confirmLabel: t("common.delete"),
      isDestructive: true,
      alternative: canWithdraw
        ? { label: t("students.withdrawInstead"), onPress: withdraw }
        : undefined,
    });
    if (isConfirmed) reportResult("deleted", deleteStudents(studentIds).unwrap());
  }

  return {
    canWithdraw,
    confirmWithdrawal,
    confirmDeletion,
    reinstate: () => reportResult("reinstated", reinstateStudents(studentIds).unwrap()),
  };
}
