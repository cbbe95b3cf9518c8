import { PIECE_ROWS } from "./content/pieces";
import { STUDENT_ROWS } from "./content/people";
import { CLASS_RUBRIC, EXAM_RUBRIC } from "./content/rubrics";
import { generateActivities, type HistorySize } from "./generateActivities";
import { generateAssignments, generatePieces } from "./generateRepertoire";
import { generateContacts, generateGroups, generateStudents } from "./generateRoster";
import {
  generateSharedItems,
  generateSubjectRecords,
  generateTermGrades,
} from "./generateStudentRecords";
import { GeneratorContext } from "./GeneratorContext";

export const NOTEBOOK_NAMES = ["demo", "usual", "large"] as const;
export type NotebookName = (typeof NOTEBOOK_NAMES)[number];

interface NotebookSize {
  studentCount: number;
  groupCount: number;
  pieceCount: number;
  history?: HistorySize;
}

function scaleUsualSize(factor: number): NotebookSize {
  return {
    studentCount: 120 * factor,
    groupCount: 26 * factor,
    pieceCount: 300 * factor,
    history: { activityCount: 1500 * factor, participationCount: 8000 * factor },
  };
}

const NOTEBOOK_SIZES: Record<NotebookName, NotebookSize> = {
  demo: { studentCount: STUDENT_ROWS.length, groupCount: 3, pieceCount: PIECE_ROWS.length },
  usual: scaleUsualSize(1),
  large: scaleUsualSize(10),
};

/**
 * Returns the records of a course around the wall-clock date-time `now`, by entity type.
 * The usual and large notebooks contain the demo's students, groups and pieces.
 */
export function generateNotebook(name: NotebookName, now: string, seed = 1) {
  const size = NOTEBOOK_SIZES[name];
  const context = new GeneratorContext(seed, now);
  const students = generateStudents(context, size.studentCount);
  const groups = generateGroups(context, students, size.groupCount);
  const contacts = generateContacts(students);
  const pieces = generatePieces(context, size.pieceCount);
  const assignments = generateAssignments(context, { students, groups, pieces });
  const history = generateActivities(context, { students, groups, assignments }, size.history);

  return {
    course: [context.course],
    student: students,
    group: groups,
    contact: contacts,
    piece: pieces,
    rubric: [CLASS_RUBRIC, EXAM_RUBRIC],
    assignment: assignments,
    activity: history.activities,
    participation: history.participations,
    subjectRecord: generateSubjectRecords(context, students, contacts),
    termGrade: generateTermGrades(context, students),
    sharedItem: generateSharedItems(context, students),
  };
}

export type SampleNotebook = ReturnType<typeof generateNotebook>;
