import type { DeviceSettings } from "./deviceSettings";
import type { Group } from "./group";
import {
  type ListSection,
  sectionByInitial,
  sectionByText,
  sectionByWeekday,
} from "./listSections";
import { createSearchMatcher, normalizeSearchText } from "./search";
import type { Slot } from "./slot";
import type { Student } from "./student";
import { createNameComparator, getSortName } from "./studentName";
import type { NameOrder } from "./teacherSettings";
import { listCurrentSlots } from "./timetable";

export type StudentSort = DeviceSettings["studentSort"];

export interface NameCollation {
  language: string;
  nameOrder: NameOrder;
}

/** A student with what sorting, searching and filtering need, computed once. */
export interface StudentEntry {
  student: Student;
  groupIds: string[];
  hasIndividualClass: boolean;
  /** The student's own slots, or else their groups', by weekday and time. */
  slots: Slot[];
  searchText: string;
}

export interface StudentFilter {
  instrument: string | null;
  groupId: string | null;
  hasIndividualClass: boolean;
  isWithdrawn: boolean;
}

export const EMPTY_STUDENT_FILTER: StudentFilter = {
  instrument: null,
  groupId: null,
  hasIndividualClass: false,
  isWithdrawn: false,
};

/** Returns the entries in name order. */
export function buildStudentEntries(
  students: Student[],
  groups: Group[],
  { language, nameOrder, today }: NameCollation & { today: string },
): StudentEntry[] {
  const groupsByStudentId = indexGroupsByStudent(groups);
  return [...students].sort(createNameComparator(language, nameOrder)).map((student) => {
    const studentGroups = groupsByStudentId.get(student.id) ?? [];
    const ownSlots = listCurrentSlots(student.classSlots, today);
    const groupSlots = studentGroups.flatMap((group) => group.slots);
    return {
      student,
      groupIds: studentGroups.map((group) => group.id),
      hasIndividualClass: ownSlots.length > 0,
      slots: ownSlots.length > 0 ? ownSlots : listCurrentSlots(groupSlots, today),
      searchText: buildSearchText(student),
    };
  });
}

export function sortStudentEntries(
  entries: StudentEntry[],
  sort: StudentSort,
  { language, nameOrder }: NameCollation,
): ListSection<StudentEntry>[] {
  switch (sort) {
    case "name":
      return sectionByInitial(entries, ({ student }) => getSortName(student, nameOrder), language);
    case "level":
      return sectionByText(entries, ({ student }) => student.level, language);
    case "schedule":
      return sectionByWeekday(entries, ({ slots }) => slots[0]);
  }
}

export function createStudentMatcher(query: string, filter: StudentFilter) {
  const matchesQuery = createSearchMatcher(query);
  const instrument = filter.instrument === null ? null : normalizeSearchText(filter.instrument);
  return ({ student, groupIds, hasIndividualClass, searchText }: StudentEntry): boolean =>
    (student.withdrawnAt !== null) === filter.isWithdrawn &&
    (hasIndividualClass || !filter.hasIndividualClass) &&
    (filter.groupId === null || groupIds.includes(filter.groupId)) &&
    matchesQuery(searchText) &&
    (instrument === null || normalizeSearchText(student.instrument) === instrument);
}

function buildSearchText({ firstName, lastName, instrument, level, guardians }: Student): string {
  const guardianNames = guardians.map((guardian) => guardian.name);
  return normalizeSearchText([firstName, lastName, instrument, level, ...guardianNames].join(" "));
}

function indexGroupsByStudent(groups: Group[]): Map<string, Group[]> {
  const groupsByStudentId = new Map<string, Group[]>();
  for (const group of groups) {
    for (const studentId of group.studentIds) {
      groupsByStudentId.set(studentId, [...(groupsByStudentId.get(studentId) ?? []), group]);
    }
  }
  return groupsByStudentId;
}
