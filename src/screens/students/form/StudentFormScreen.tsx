import { skipToken } from "@reduxjs/toolkit/query";

import { FormLoader } from "../../../components/layout/FormLoader";
import type { ScreenProps } from "../../../interfaces/ScreenProps";
import { useGetStudentQuery } from "../../../store/rosterApi";
import { StudentForm } from "./StudentForm";

export function StudentFormScreen({ route }: ScreenProps<"StudentForm">) {
  const query = useGetStudentQuery(route.params?.studentId ?? skipToken);
  return <FormLoader query={query}>{(original) => <StudentForm original={original} />}</FormLoader>;
}
