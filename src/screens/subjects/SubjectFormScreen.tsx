import { skipToken } from "@reduxjs/toolkit/query";

import { FormLoader } from "../../components/layout/FormLoader";
import type { ScreenProps } from "../../interfaces/ScreenProps";
import { useGetStudentQuery } from "../../store/rosterApi";
import { useGetSubjectRecordQuery } from "../../store/subjectsApi";
import { SubjectForm } from "./SubjectForm";

export function SubjectFormScreen({ route }: ScreenProps<"SubjectForm">) {
  const studentQuery = useGetStudentQuery(route.params.studentId);
  const subjectQuery = useGetSubjectRecordQuery(route.params.subjectRecordId ?? skipToken);
  return (
    <FormLoader query={studentQuery}>
      {(student) => (
        <FormLoader query={subjectQuery}>
          {(original) => student && <SubjectForm student={student} original={original} />}
        </FormLoader>
      )}
    </FormLoader>
  );
}
