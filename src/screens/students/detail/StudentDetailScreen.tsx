import type { ScreenProps } from "../../../interfaces/ScreenProps";
import { StudentDetail } from "./StudentDetail";

export function StudentDetailScreen({ route }: ScreenProps<"StudentDetail">) {
  const { studentId, tab } = route.params;
  return <StudentDetail key={`${studentId}/${tab}`} studentId={studentId} initialTabId={tab} />;
}
