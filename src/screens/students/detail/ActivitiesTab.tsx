import type { Student } from "../../../models/student";
import { TargetActivities } from "../../activities/TargetActivities";

export function ActivitiesTab({ student }: { student: Student }) {
  return <TargetActivities target={{ kind: "student", student }} />;
}
