import { useMemo } from "react";

import { useLanguage } from "../../hooks/useLanguage";
import { listSuggestions } from "../../models/usedValues";
import { type Roster, useRoster } from "./useRoster";

const USED_VALUES = {
  instrument: ({ students }) => students.map((student) => student.instrument),
  level: ({ students, groups }) => [...students, ...groups].map((record) => record.level),
  subject: ({ groups }) => groups.map((group) => group.subject),
  relation: ({ students }) =>
    students.flatMap((student) => student.guardians).map((guardian) => guardian.relation),
  room: ({ students, groups }) =>
    [
      ...students.flatMap((student) => student.classSlots),
      ...groups.flatMap((group) => group.slots),
    ].map((slot) => slot.room),
} satisfies Record<string, (roster: Roster) => string[]>;

/** The values of `field` that the course already uses, the most used first. */
export function useSuggestions(field: keyof typeof USED_VALUES): string[] {
  const language = useLanguage();
  const { roster } = useRoster();
  return useMemo(
    () => listSuggestions(USED_VALUES[field](roster), language),
    [field, roster, language],
  );
}
