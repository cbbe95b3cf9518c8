import type { Group } from "../../models/group";
import type { SubTab } from "../students/detail/SubTabs";
import { GroupActivitiesTab } from "./GroupActivitiesTab";
import { GroupOverviewTab } from "./GroupOverviewTab";

export const GROUP_TABS = [
  { id: "overview", labelKey: "students.tabs.overview", Content: GroupOverviewTab },
  { id: "activities", labelKey: "students.tabs.activities", Content: GroupActivitiesTab },
] as const satisfies SubTab<{ group: Group }>[];
