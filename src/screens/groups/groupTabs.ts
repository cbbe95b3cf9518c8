import type { SubTab } from "../../components/chips/SubTabs";
import type { Group } from "../../models/group";
import { GroupRepertoireTab } from "../repertoire/assignments/GroupRepertoireTab";
import { GroupActivitiesTab } from "./GroupActivitiesTab";
import { GroupOverviewTab } from "./GroupOverviewTab";

export const GROUP_TABS = [
  { id: "overview", labelKey: "students.tabs.overview", Content: GroupOverviewTab },
  { id: "repertoire", labelKey: "common.tabs.repertoire", Content: GroupRepertoireTab },
  { id: "activities", labelKey: "students.tabs.activities", Content: GroupActivitiesTab },
] as const satisfies SubTab<{ group: Group }>[];
