import { DetailScreen } from "../../components/layout/DetailScreen";
import { QueryContent } from "../../components/states/QueryContent";
import type { ScreenProps } from "../../interfaces/ScreenProps";
import { useGetRubricsQuery } from "../../store/rubricApi";
import { RubricForm } from "./RubricForm";

export function RubricFormScreen({ route }: ScreenProps<"RubricForm">) {
  const rubricId = route.params?.rubricId;
  const query = useGetRubricsQuery();
  const rubric = query.data && (query.data.find(({ id }) => id === rubricId) ?? null);
  if (!rubricId || rubric) return <RubricForm rubric={rubric ?? null} />;
  return (
    <DetailScreen>
      <QueryContent query={{ ...query, data: rubric }}>{() => null}</QueryContent>
    </DetailScreen>
  );
}
