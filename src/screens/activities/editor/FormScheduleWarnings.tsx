import { type Control, useWatch } from "react-hook-form";

import type { Activity } from "../../../models/activity";
import { ScheduleWarnings } from "../ScheduleWarnings";

interface FormScheduleWarningsProps {
  control: Control<Activity>;
  isNew: boolean;
}

export function FormScheduleWarnings({ control, isNew }: FormScheduleWarningsProps) {
  const [id, type, studentId, groupId, start, durationMin] = useWatch({
    control,
    name: ["id", "type", "studentId", "groupId", "start", "durationMin"],
  });
  const placement = { id, type, studentId, groupId, start, durationMin };
  return <ScheduleWarnings placement={placement} isNew={isNew} />;
}
