import { useNavigation } from "@react-navigation/native";

import { SubTabs } from "../../../components/chips/SubTabs";
import { DetailScreen } from "../../../components/layout/DetailScreen";
import { QueryContent } from "../../../components/states/QueryContent";
import { useCourse } from "../../../hooks/useCourse";
import { getFullName } from "../../../models/studentName";
import { ReportButton } from "../../reports/ReportButton";
import { useRoster } from "../useRoster";
import { StudentHeader } from "./StudentHeader";
import { STUDENT_TABS } from "./studentTabs";

interface StudentDetailProps {
  studentId: string;
  initialTabId?: string;
}

export function StudentDetail({ studentId, initialTabId }: StudentDetailProps) {
  const navigation = useNavigation();
  const course = useCourse();
  const rosterQuery = useRoster();
  // The list has already loaded the roster, so the first render needs no query.
  const data =
    rosterQuery.data && (rosterQuery.data.students.find(({ id }) => id === studentId) ?? null);
  const editStudent = () => navigation.navigate("StudentForm", { studentId });

  return (
    <DetailScreen
      actions={data && !course.archived && <ReportButton studentId={studentId} />}
      onEdit={data && !course.archived ? editStudent : undefined}
    >
      <QueryContent query={{ ...rosterQuery, data }}>
        {(student) => (
          <>
            <StudentHeader student={student} />
            <SubTabs
              label={getFullName(student)}
              tabs={STUDENT_TABS}
              initialTabId={initialTabId}
              contentProps={{ student }}
            />
          </>
        )}
      </QueryContent>
    </DetailScreen>
  );
}
