import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/buttons/Button";
import { useCourse } from "../../../hooks/useCourse";
import type { Student } from "../../../models/student";
import { TargetActivities } from "../../activities/TargetActivities";

export function TutoringTab({ student }: { student: Student }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const course = useCourse();
  return (
    <>
      {!course.archived && (
        <Button
          icon="edit-note"
          label={t("students.tutoring.log")}
          className="mt-1"
          onPress={() => navigation.navigate("TutoringSessionForm", { studentId: student.id })}
        />
      )}
      <TargetActivities target={{ kind: "student", student }} type="tutoring" />
    </>
  );
}
