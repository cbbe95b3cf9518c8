import { useNavigation } from "@react-navigation/native";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/feedback/Banner";
import type { Student } from "../../../models/student";
import { findLikelyDuplicate } from "../../../models/studentForm";
import { getFullName } from "../../../models/studentName";
import { joinDetails } from "../../../translations/joinDetails";
import { useRoster } from "../useRoster";

export function DuplicateWarning({ studentId }: { studentId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control } = useFormContext<Student>();
  const [firstName, lastName, birthDate] = useWatch({
    control,
    name: ["firstName", "lastName", "birthDate"],
  });
  const { students } = useRoster().roster;
  const duplicate = findLikelyDuplicate(
    { id: studentId, firstName, lastName, birthDate },
    students,
  );
  if (!duplicate) return null;

  const name = joinDetails(
    getFullName(duplicate),
    duplicate.instrument,
    duplicate.withdrawnAt && t("students.withdrawn"),
  );
  return (
    <Banner
      icon="warning-amber"
      message={t("students.duplicate", { name })}
      action={{
        label: t("students.openDuplicate"),
        onPress: () => navigation.navigate("StudentDetail", { studentId: duplicate.id }),
      }}
    />
  );
}
