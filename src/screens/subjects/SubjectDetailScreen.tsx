import { DetailScreen } from "../../components/layout/DetailScreen";
import { QueryContent } from "../../components/states/QueryContent";
import { useCourse } from "../../hooks/useCourse";
import type { ScreenProps } from "../../interfaces/ScreenProps";
import { useGetSubjectRecordQuery } from "../../store/subjectsApi";
import { SubjectOverview } from "./SubjectOverview";

export function SubjectDetailScreen({ route, navigation }: ScreenProps<"SubjectDetail">) {
  const { subjectRecordId } = route.params;
  const course = useCourse();
  const query = useGetSubjectRecordQuery(subjectRecordId);
  const studentId = query.data?.studentId;
  const editSubject = () => {
    if (studentId) navigation.navigate("SubjectForm", { studentId, subjectRecordId });
  };
  return (
    <DetailScreen isNarrow onEdit={query.data && !course.archived ? editSubject : undefined}>
      <QueryContent query={query}>
        {(record) => <SubjectOverview record={record} onEdit={editSubject} />}
      </QueryContent>
    </DetailScreen>
  );
}
