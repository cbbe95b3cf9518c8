import type { Group } from "../../models/group";
import { TargetActivities } from "../activities/TargetActivities";

export function GroupActivitiesTab({ group }: { group: Group }) {
  return <TargetActivities target={{ kind: "group", group }} />;
}
