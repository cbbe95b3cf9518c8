import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/feedback/Banner";
import { useCourse } from "../../../hooks/useCourse";
import { useFormatter } from "../../../hooks/useFormatter";
import type { Student } from "../../../models/student";
import { useStudentActions } from "../useStudentActions";

interface WithdrawalBannerProps {
  student: Student;
  withdrawnAt: string;
}

export function WithdrawalBanner({ student, withdrawnAt }: WithdrawalBannerProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const course = useCourse();
  const { reinstate } = useStudentActions([student]);
  return (
    <Banner
      icon="person-off"
      message={t("students.withdrawnOn", { date: formatDate(withdrawnAt, "long") })}
      action={course.archived ? undefined : { label: t("students.reinstate"), onPress: reinstate }}
    />
  );
}
