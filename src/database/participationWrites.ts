import type { Activity } from "../models/activity";
import { ActivityStatusError } from "../models/activityErrors";
import { buildParticipation, type Participation } from "../models/participation";
import { createRecord, type RecordChange, updateRecord } from "../models/recordChange";
import { RecordNotFoundError } from "../models/recordErrors";
import type { RubricScores } from "../models/rubric";
import { calculateRubricGrade, setCriterionScore } from "../models/rubricGrade";
import { selectActivityRubric } from "./activityDetail";
import { type ActivitySource, loadActivity, writeActivityChanges } from "./activityWrites";
import type { Transaction } from "./Notebook";
import { selectRecord, selectRecords } from "./selectRecords";
import { writeChanges } from "./writeChanges";

export interface ParticipationUpdate {
  item: ActivitySource;
  studentId: string;
  fields: Partial<Pick<Participation, "attendance" | "isExcused" | "comment">>;
  /** The values of `fields` that the teacher typed over. */
  original?: ParticipationUpdate["fields"];
}

/** Who receives a grade: one student, or the whole group if `studentId` is null. */
export interface GradeRecipient {
  item: ActivitySource;
  studentId: string | null;
}

export interface GradeUpdate extends GradeRecipient {
  /** Null is a blank. */
  grade: number | null;
  /** The grade that the teacher typed over. */
  originalGrade?: number | null;
}

/** Also works before completion, for an absence that is known in advance. */
export async function updateParticipation(
  transaction: Transaction,
  { item, studentId, fields, original }: ParticipationUpdate,
): Promise<void> {
  const activity = await loadActivity(transaction, item);
  const isAttending = fields.attendance !== undefined && fields.attendance !== "absent";
  const editedFields = isAttending ? { ...fields, isExcused: false } : fields;
  await writeActivityChanges(
    transaction,
    item,
    listParticipationChanges(activity, studentId, editedFields, original),
  );
}

export async function setGrade(
  transaction: Transaction,
  { item, studentId, grade, originalGrade }: GradeUpdate,
): Promise<void> {
  const activity = await loadGradableActivity(transaction, item);
  await writeChanges(transaction, [
    updateRecord("activity", activity.id, { evalMethod: "grade" }),
    ...listResultChanges(activity, studentId, grade, {}, originalGrade),
  ]);
}

/** Scores one criterion and stores the rubric's grade. The first score copies the rubric. */
export async function scoreCriterion(
  transaction: Transaction,
  request: GradeRecipient & { criterionId: string; points: number | null },
): Promise<void> {
  const { item, studentId, criterionId, points } = request;
  const activity = await loadGradableActivity(transaction, item);
  const rubric = await selectActivityRubric(transaction, activity);
  if (!rubric) throw new RecordNotFoundError("rubric", String(activity.rubricId));
  const course = await selectRecord(transaction, "course", activity.courseId);
  if (!course) throw new RecordNotFoundError("course", activity.courseId);

  const previousScores = await selectScores(transaction, activity, studentId);
  const scores = setCriterionScore(previousScores, criterionId, points);
  const grade = calculateRubricGrade(rubric, scores, course.gradeScale);
  await writeChanges(transaction, [
    updateRecord("activity", activity.id, { rubricSnapshot: rubric }),
    ...listResultChanges(activity, studentId, grade, scores),
  ]);
}

/** Removes every grade and rubric score, and the rubric's copy. Attendance and comments stay. */
export async function clearGrades(transaction: Transaction, activityId: string): Promise<void> {
  const participations = await selectRecords(transaction, "participation", { activityId });
  await writeChanges(transaction, [
    updateRecord("activity", activityId, {
      groupGrade: null,
      groupRubricScores: {},
      rubricSnapshot: null,
    }),
    ...participations.map(({ id }) =>
      updateRecord("participation", id, { grade: null, rubricScores: {} }),
    ),
  ]);
}

async function loadGradableActivity(
  transaction: Transaction,
  item: ActivitySource,
): Promise<Activity> {
  const activity = await loadActivity(transaction, item);
  if (activity.status !== "completed") throw new ActivityStatusError("grade", activity);
  return activity;
}

async function selectScores(
  transaction: Transaction,
  activity: Activity,
  studentId: string | null,
): Promise<RubricScores> {
  if (studentId === null) return activity.groupRubricScores;
  const { id } = buildParticipation(activity, studentId);
  return (await selectRecord(transaction, "participation", id))?.rubricScores ?? {};
}

function listResultChanges(
  activity: Activity,
  studentId: string | null,
  grade: number | null,
  rubricScores: RubricScores,
  originalGrade?: number | null,
): RecordChange[] {
  const hasOriginal = originalGrade !== undefined;
  if (studentId === null) {
    const fields = { groupGrade: grade, groupRubricScores: rubricScores };
    const original = hasOriginal ? { groupGrade: originalGrade } : undefined;
    return [updateRecord("activity", activity.id, fields, original)];
  }
  const original = hasOriginal ? { grade: originalGrade } : undefined;
  return listParticipationChanges(activity, studentId, { grade, rubricScores }, original);
}

function listParticipationChanges(
  activity: Activity,
  studentId: string,
  fields: Partial<Participation>,
  original?: Partial<Participation>,
): RecordChange[] {
  const participation = buildParticipation(activity, studentId);
  return [
    createRecord("participation", participation),
    updateRecord("participation", participation.id, fields, original),
  ];
}
