import { skipToken } from "@reduxjs/toolkit/query";

import { FormLoader } from "../../components/layout/FormLoader";
import type { ScreenProps } from "../../interfaces/ScreenProps";
import { useGetGroupQuery } from "../../store/rosterApi";
import { GroupForm } from "./GroupForm";

export function GroupFormScreen({ route }: ScreenProps<"GroupForm">) {
  const { groupId, memberIds } = route.params ?? {};
  const studentIds = memberIds ? memberIds.split(",") : [];
  const query = useGetGroupQuery(groupId ?? skipToken);
  return (
    <FormLoader query={query}>
      {(original) => <GroupForm original={original} initialStudentIds={studentIds} />}
    </FormLoader>
  );
}
