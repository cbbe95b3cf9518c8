import type { Activity } from "../../src/models/activity";
import { type Assignment, buildAssignment } from "../../src/models/assignment";
import type { Contact } from "../../src/models/contact";
import { createId } from "../../src/models/ids";
import { buildParticipation, type Participation } from "../../src/models/participation";
import { buildPiece, type Piece } from "../../src/models/piece";
import type { Rubric } from "../../src/models/rubric";
import type { SharedItem } from "../../src/models/sharedItem";
import type { Student } from "../../src/models/student";
import { buildTermGrade } from "../../src/models/termGrade";
import type { TestRecords } from "./createTestNotebook";
import {
  buildTestActivity,
  buildTestGroup,
  buildTestSlot,
  buildTestStudent,
  COURSE,
} from "./recordBuilders";

// A notebook small enough to work out every statistic and report figure on paper.

const courseId = COURSE.id;

export const AUTUMN = {
  id: createId(),
  name: "Autumn",
  startDate: "2026-09-01",
  endDate: "2026-12-20",
};
export const SPRING = {
  id: createId(),
  name: "Spring",
  startDate: "2027-01-07",
  endDate: "2027-06-30",
};

export const ANA = buildTestStudent({
  firstName: "Ana",
  lastName: "Abad",
  instrument: "Violin",
  birthDate: "2013-01-11",
  notes: "Confidential family matter",
  classSlots: [buildTestSlot()],
});
export const BEN = buildTestStudent({
  firstName: "Ben",
  lastName: "Berg",
  instrument: "Cello",
  birthDate: "2016-01-12",
});
/** Has left the trio. */
export const CLEO = buildTestStudent({ firstName: "Cleo", lastName: "Cruz", instrument: "violin" });
export const DORA = buildTestStudent({
  firstName: "Dora",
  lastName: "Diaz",
  instrument: "Viola",
  withdrawnAt: "2026-11-01",
});
export const TRIO = buildTestGroup({ studentIds: [ANA.id, BEN.id] });

const CONCERTO = buildPiece({
  title: "Concerto in A minor",
  composer: "Bach",
  style: "Baroque",
  genre: "Concerto",
});
const AIR = buildPiece({ title: "Air", composer: "Bach", style: "Baroque", genre: "Suite" });
const HAYDN_TRIO = buildPiece({
  title: "Trio in G",
  composer: "Haydn",
  style: "Classical",
  genre: "Trio",
});
const SWAN = buildPiece({
  title: "The Swan",
  composer: "Saint-Saëns",
  style: "Romantic",
  genre: "Miniature",
});

const levels = [
  { label: "Fair", points: 2 },
  { label: "Excellent", points: 4 },
];
const INTONATION = { id: createId(), label: "Intonation", weight: 1, levels };
const RHYTHM = { id: createId(), label: "Rhythm", weight: 1, levels };
export const EXAM_RUBRIC: Rubric = { id: createId(), name: "Exam", criteria: [INTONATION, RHYTHM] };

const TEACHER: Contact = {
  id: createId(),
  name: "Marta Gil",
  role: "teacher",
  email: "",
  phone: "",
  studentIds: [],
};

/** A completed activity with one participation for each entry of `results`. */
export function buildHeldActivity(
  fields: Partial<Activity>,
  results: [Student, Partial<Participation>?][],
) {
  const activity = buildTestActivity({ status: "completed", ...fields });
  const participations = results.map(([student, result]) => ({
    ...buildParticipation(activity, student.id),
    ...result,
  }));
  return { activity, participations };
}

const anaClass = { studentId: ANA.id, room: "Room 12", durationMin: 45 };
const trioClass = { groupId: TRIO.id, room: "Hall", durationMin: 90 };

const HISTORY = [
  buildHeldActivity({ ...anaClass, start: "2026-10-05T17:00" }, [
    [ANA, { grade: 8, comment: "Even bow" }],
  ]),
  buildHeldActivity({ ...anaClass, start: "2026-10-12T17:00" }, [
    [ANA, { attendance: "absent", isExcused: true }],
  ]),
  buildHeldActivity({ ...anaClass, start: "2026-10-19T17:00" }, [
    [ANA, { attendance: "late", grade: 6 }],
  ]),
  buildHeldActivity({ ...anaClass, start: "2026-10-26T17:00", status: "cancelled" }, [
    [ANA, { grade: 1 }],
  ]),
  buildHeldActivity(
    {
      studentId: ANA.id,
      start: "2026-10-20T16:00",
      type: "tutoring",
      durationMin: 20,
      content: "Audition plan",
      tasks: "Pick a date",
    },
    [[ANA]],
  ),
  buildHeldActivity(
    { ...trioClass, start: "2026-10-07T18:00", groupGrade: 9, content: "Ben rushes" },
    [[ANA], [BEN, { comment: "Needs a new bow" }], [CLEO, { grade: 4 }]],
  ),
  buildHeldActivity({ ...trioClass, start: "2026-10-14T18:00" }, [
    [ANA],
    [BEN],
    [CLEO, { attendance: "absent" }],
  ]),
  buildHeldActivity(
    {
      ...trioClass,
      start: "2026-12-20T19:00",
      durationMin: 60,
      type: "concert",
      title: "Winter concert",
      pieceIds: [HAYDN_TRIO.id, AIR.id],
      recordingUrl: "https://example.org/winter?take=1&part=2",
    },
    [[ANA], [BEN], [CLEO]],
  ),
  buildHeldActivity(
    {
      studentId: ANA.id,
      start: "2027-01-08T17:00",
      type: "exam",
      evalMethod: "rubric",
      rubricId: EXAM_RUBRIC.id,
      rubricSnapshot: EXAM_RUBRIC,
    },
    [[ANA, { grade: 7.5, rubricScores: { [INTONATION.id]: 4, [RHYTHM.id]: 2 } }]],
  ),
];

function assignPiece(piece: Piece, fields: Partial<Assignment>): Assignment {
  const defaults = {
    studentId: null,
    groupId: null,
    startedAt: "2026-10-01",
    status: "learning" as const,
  };
  return buildAssignment({ courseId, pieceId: piece.id, ...defaults, ...fields });
}

function buildSharedItem(
  kind: SharedItem["kind"],
  date: string,
  minutes: number,
  pieceTitle = "",
): SharedItem {
  const payload = { date, minutes, pieceTitle, text: "" };
  return {
    id: createId(),
    courseId,
    studentId: ANA.id,
    kind,
    receivedAt: 0,
    payload,
    reply: "",
    read: true,
  };
}

export const WORKED_NOTEBOOK = {
  course: [{ ...COURSE, terms: [AUTUMN, SPRING] }],
  student: [ANA, BEN, CLEO, DORA],
  group: [TRIO],
  contact: [TEACHER],
  piece: [CONCERTO, AIR, HAYDN_TRIO, SWAN],
  rubric: [EXAM_RUBRIC],
  activity: HISTORY.map(({ activity }) => activity),
  participation: HISTORY.flatMap(({ participations }) => participations),
  assignment: [
    assignPiece(CONCERTO, { studentId: ANA.id }),
    assignPiece(CONCERTO, { studentId: CLEO.id }),
    assignPiece(SWAN, { studentId: BEN.id, status: "dropped" }),
    assignPiece(HAYDN_TRIO, { groupId: TRIO.id, status: "performed" }),
  ],
  termGrade: [
    {
      ...buildTermGrade({ courseId, studentId: ANA.id, termId: AUTUMN.id, groupId: null }),
      grade: 7.5,
      comment: "A steady term",
    },
    {
      ...buildTermGrade({ courseId, studentId: BEN.id, termId: AUTUMN.id, groupId: TRIO.id }),
      grade: 8.5,
      comment: "Leads well",
    },
  ],
  subjectRecord: [
    {
      id: createId(),
      courseId,
      studentId: ANA.id,
      subject: "Harmony",
      teacherContactId: TEACHER.id,
      slots: [],
      assessments: [
        { id: createId(), date: "2026-11-10", grade: 6, absences: 2, comment: "Revise cadences" },
        { id: createId(), date: "2027-01-09", grade: 9, absences: 1, comment: "" },
      ],
    },
  ],
  sharedItem: [
    buildSharedItem("study", "2026-10-01", 30, "Concerto"),
    buildSharedItem("study", "2026-10-02", 45, "Concerto"),
    buildSharedItem("study", "2027-01-09", 20),
    buildSharedItem("rehearsal", "2026-12-01", 40, "Concerto"),
    buildSharedItem("question", "2026-10-03", 0, "Concerto"),
  ],
} satisfies TestRecords;
