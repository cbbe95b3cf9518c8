import { StackActions, useNavigation } from "@react-navigation/native";

import { MenuRow } from "../../components/lists/MenuRow";
import type { StudentYear } from "../../database/archive";
import { joinDetails } from "../../translations/joinDetails";
import { useResultStats } from "../students/detail/useResultStats";

export function StudentYearRow({ year: { student, course, results } }: { year: StudentYear }) {
  const navigation = useNavigation();
  const stats = useResultStats(results).map(({ label, value }) => `${label} ${value}`);
  const params: ReactNavigation.RootParamList["ArchivedCourse"] = {
    courseId: course.id,
    screen: "StudentDetail",
    params: { studentId: student.id },
  };
  return (
    <MenuRow
      icon="inventory-2"
      tone="concert"
      title={joinDetails(course.name, student.level)}
      subtitle={results && joinDetails(...stats)}
      // Inside the archive, `navigate` would replace the course on screen.
      onPress={() => navigation.dispatch(StackActions.push("ArchivedCourse", params))}
    />
  );
}
