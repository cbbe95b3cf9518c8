import type { SubTab } from "../../../components/chips/SubTabs";
import type { Student } from "../../../models/student";
import { SharedSessionsTab } from "../../inbox/sessions/SharedSessionsTab";
import { StudentRepertoireTab } from "../../repertoire/assignments/StudentRepertoireTab";
import { ActivitiesTab } from "./ActivitiesTab";
import { ContactsTab } from "./ContactsTab";
import { OverviewTab } from "./OverviewTab";
import { ScheduleTab } from "./ScheduleTab";
import { SubjectsTab } from "./SubjectsTab";
import { TutoringTab } from "./TutoringTab";

export const STUDENT_TABS = [
  { id: "overview", labelKey: "students.tabs.overview", Content: OverviewTab },
  { id: "schedule", labelKey: "common.schedule", Content: ScheduleTab },
  { id: "subjects", labelKey: "students.tabs.subjects", Content: SubjectsTab },
  { id: "repertoire", labelKey: "common.tabs.repertoire", Content: StudentRepertoireTab },
  { id: "activities", labelKey: "students.tabs.activities", Content: ActivitiesTab },
  { id: "tutoring", labelKey: "students.tabs.tutoring", Content: TutoringTab },
  { id: "contacts", labelKey: "students.tabs.contacts", Content: ContactsTab },
  { id: "shared", labelKey: "inbox.sessions.title", Content: SharedSessionsTab },
] as const satisfies SubTab<{ student: Student }>[];
