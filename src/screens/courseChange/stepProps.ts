import type { CourseChangePlan } from "../../models/courseChange";
import type { Roster } from "../students/useRoster";

export interface StepPosition {
  stepNumber: number;
  stepCount: number;
  onContinue: () => unknown;
}

export interface StepProps {
  frame: StepPosition;
  roster: Roster;
  plan: CourseChangePlan;
  onChange: (fields: Partial<CourseChangePlan>) => void;
}
