import { skipToken } from "@reduxjs/toolkit/query";

import { FormLoader } from "../../components/layout/FormLoader";
import type { ScreenProps } from "../../interfaces/ScreenProps";
import { useGetRubricQuery } from "../../store/rubricApi";
import { RubricForm } from "./RubricForm";

export function RubricFormScreen({ route }: ScreenProps<"RubricForm">) {
  const query = useGetRubricQuery(route.params?.rubricId ?? skipToken);
  return <FormLoader query={query}>{(original) => <RubricForm original={original} />}</FormLoader>;
}
