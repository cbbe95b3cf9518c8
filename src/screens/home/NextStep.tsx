import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/buttons/Button";
import { AppText } from "../../components/text/AppText";
import { useCourse } from "../../hooks/useCourse";
import { buildTimetable } from "../../models/timetable";
import { useRoster } from "../students/useRoster";

/** Says what to do when no activity is ahead. */
export function NextStep({ today }: { today: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, endDate } = useCourse();
  const { data: roster } = useRoster();
  if (!roster) return null;

  const hasCourseEnded = today > endDate;
  const hasSlots = buildTimetable(roster, today).length > 0;
  const hasStudents = roster.students.length > 0;

  function getStep() {
    if (hasCourseEnded || hasSlots) {
      return {
        message: t(hasCourseEnded ? "home.courseEnded" : "home.classesEnded", { name }),
        label: t("more.courseChange"),
        onPress: () => navigation.navigate("CourseChange"),
      };
    }
    return {
      message: t("home.emptyTimetable"),
      label: t(hasStudents ? "home.openStudents" : "home.addStudent"),
      onPress: () =>
        hasStudents
          ? navigation.navigate("Tabs", { screen: "Students" })
          : navigation.navigate("StudentForm"),
    };
  }
  const { message, ...buttonProps } = getStep();

  return (
    <>
      <AppText color="textMuted" className="max-w-[300px] text-center">
        {message}
      </AppText>
      <Button variant="tonal" className="mt-3" {...buttonProps} />
    </>
  );
}
