import type { Student } from "../../../models/student";
import { TargetRepertoire } from "./TargetRepertoire";

export function StudentRepertoireTab({ student }: { student: Student }) {
  return <TargetRepertoire target={{ kind: "student", student }} />;
}
