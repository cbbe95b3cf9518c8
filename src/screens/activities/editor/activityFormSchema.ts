import { activitySchema } from "../../../models/activity";

export const activityFormSchema = activitySchema.refine(
  ({ evalMethod, rubricId }) => evalMethod !== "rubric" || rubricId !== null,
  { path: ["rubricId"], error: "activities.rubricRequired" },
);
