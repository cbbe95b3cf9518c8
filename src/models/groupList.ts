import { getTextComparator } from "./collation";
import type { DeviceSettings } from "./deviceSettings";
import type { Group } from "./group";
import {
  type ListSection,
  sectionByInitial,
  sectionByText,
  sectionByWeekday,
} from "./listSections";
import { normalizeSearchText } from "./search";
import type { Slot } from "./slot";
import type { Student } from "./student";
import { listCurrentSlots } from "./timetable";

export type GroupSort = DeviceSettings["groupSort"];

export interface GroupEntry {
  group: Group;
  /** Without withdrawn students. */
  memberCount: number;
  /** By weekday and time. */
  slots: Slot[];
  searchText: string;
}

/** Returns the entries in name order. */
export function buildGroupEntries(
  groups: Group[],
  students: Student[],
  { language, today }: { language: string; today: string },
): GroupEntry[] {
  const compareText = getTextComparator(language);
  const enrolledIds = new Set(
    students.filter((student) => student.withdrawnAt === null).map((student) => student.id),
  );
  return [...groups]
    .sort((left, right) => compareText(left.name, right.name))
    .map((group) => ({
      group,
      memberCount: group.studentIds.filter((id) => enrolledIds.has(id)).length,
      slots: listCurrentSlots(group.slots, today),
      searchText: normalizeSearchText([group.name, group.subject, group.level].join(" ")),
    }));
}

export function sortGroupEntries(
  entries: GroupEntry[],
  sort: GroupSort,
  language: string,
): ListSection<GroupEntry>[] {
  switch (sort) {
    case "name":
      return sectionByInitial(entries, ({ group }) => group.name, language);
    case "subject":
    case "level":
      return sectionByText(entries, ({ group }) => group[sort], language);
    case "schedule":
      return sectionByWeekday(entries, ({ slots }) => slots[0]);
  }
}
