import { countAttendance, type Participant } from "./attendance";
import { sectionByText } from "./listSections";
import { createNameComparator } from "./studentName";
import type { NameOrder } from "./teacherSettings";

const MAX_SMALL_GROUP_SIZE = 8;

export interface ParticipantSection {
  /** Null for the single section of a small group; empty for students without an instrument. */
  instrument: string | null;
  participants: Participant[];
  /** Present or late. */
  attendedCount: number;
}

export function isLargeGroup(participants: Participant[]): boolean {
  return participants.length > MAX_SMALL_GROUP_SIZE;
}

export function sectionByInstrument(
  participants: Participant[],
  language: string,
): ParticipantSection[] {
  return sectionByText(participants, ({ student }) => student.instrument, language).map(
    ({ items }) => buildSection(items[0]?.student.instrument ?? "", items),
  );
}

/** Sorts by name, and sections a large group by instrument. */
export function listParticipantSections(
  participants: Participant[],
  language: string,
  nameOrder: NameOrder,
): ParticipantSection[] {
  const compareNames = createNameComparator(language, nameOrder);
  const sorted = [...participants].sort((left, right) => compareNames(left.student, right.student));
  return isLargeGroup(sorted)
    ? sectionByInstrument(sorted, language)
    : [buildSection(null, sorted)];
}

function buildSection(instrument: string | null, participants: Participant[]): ParticipantSection {
  const { present, late } = countAttendance(participants);
  return { instrument, participants, attendedCount: present + late };
}
