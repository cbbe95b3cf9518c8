import type { ScreenProps } from "../../interfaces/ScreenProps";
import { GroupDetail } from "./GroupDetail";

export function GroupDetailScreen({ route }: ScreenProps<"GroupDetail">) {
  const { groupId } = route.params;
  return <GroupDetail key={groupId} groupId={groupId} />;
}
