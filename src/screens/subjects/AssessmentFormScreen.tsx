import { FormLoader } from "../../components/layout/FormLoader";
import type { ScreenProps } from "../../interfaces/ScreenProps";
import { useGetSubjectRecordQuery } from "../../store/subjectsApi";
import { AssessmentForm } from "./AssessmentForm";

export function AssessmentFormScreen({ route }: ScreenProps<"AssessmentForm">) {
  const { subjectRecordId, assessmentId } = route.params;
  const query = useGetSubjectRecordQuery(subjectRecordId);
  return (
    <FormLoader query={query}>
      {(record) => (
        <AssessmentForm
          subjectRecordId={subjectRecordId}
          original={record?.assessments.find(({ id }) => id === assessmentId) ?? null}
        />
      )}
    </FormLoader>
  );
}
