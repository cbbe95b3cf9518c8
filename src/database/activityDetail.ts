import { difference } from "es-toolkit";

import type { SqlReader } from "../interfaces/SqlConnection";
import type { Activity } from "../models/activity";
import { isActivityGraded, isParticipationUntouched, type Participant } from "../models/attendance";
import { getDatePart } from "../models/dates";
import type { AgendaItem } from "../models/occurrences";
import type { Participation } from "../models/participation";
import type { Rubric } from "../models/rubric";
import { isEnrolledOn, type Student } from "../models/student";
import { getReferencedId, type TargetReference } from "../models/target";
import { AGENDA_TOPICS, type AgendaItemQuery, selectAgendaItem } from "./agenda";
import {
  selectRecord,
  selectRecords,
  selectRecordsByIds,
  selectRecordsWhere,
} from "./selectRecords";
import { selectGroupStudents } from "./targets";

export const ACTIVITY_DETAIL_TOPICS = [...AGENDA_TOPICS, "participation", "rubric"] as const;

export interface ActivityDetail {
  item: AgendaItem;
  participants: Participant[];
  /** Null unless the evaluation method is a rubric that exists. */
  rubric: Rubric | null;
  isGraded: boolean;
  /** Loaded with the rest, because arriving later would shift the attendance buttons. */
  lastClass: Activity | null;
}

export async function selectActivityDetail(
  reader: SqlReader,
  query: AgendaItemQuery,
): Promise<ActivityDetail | null> {
  const item = await selectAgendaItem(reader, query);
  if (!item) return null;
  const { activity } = item;
  const [participations, members, rubric, lastClass] = await Promise.all([
    selectRecords(reader, "participation", { activityId: activity.id }),
    activity.status === "completed" ? [] : selectMembers(reader, activity),
    selectActivityRubric(reader, activity),
    selectLastClass(reader, { ...activity, before: activity.start }),
  ]);
  return {
    item,
    participants: await selectParticipants(reader, activity, members, participations),
    rubric,
    isGraded: isActivityGraded(activity, participations),
    lastClass,
  };
}

/** Returns the activity's student, or the group's members who are enrolled on its date. */
export async function selectMembers(reader: SqlReader, activity: Activity): Promise<Student[]> {
  if (activity.studentId) return selectRecordsByIds(reader, "student", [activity.studentId]);
  const students = await selectGroupStudents(reader, getReferencedId(activity));
  return students.filter((student) => isEnrolledOn(student, getDatePart(activity.start)));
}

/** The activity's own copy takes precedence over the rubric as it is now. */
export async function selectActivityRubric(
  reader: SqlReader,
  { evalMethod, rubricId, rubricSnapshot }: Activity,
): Promise<Rubric | null> {
  if (evalMethod !== "rubric" || rubricId === null) return null;
  return rubricSnapshot?.id === rubricId
    ? rubricSnapshot
    : selectRecord(reader, "rubric", rubricId);
}

/** Returns the latest completed class that has a plan; one that was only marked done has none. */
export async function selectLastClass(
  reader: SqlReader,
  query: TargetReference & { before: string },
): Promise<Activity | null> {
  const [activity] = await selectRecordsWhere(
    reader,
    "activity",
    `${query.studentId ? "student_id" : "group_id"} = ? AND start < ?
     AND status = 'completed' AND data ->> 'type' = 'class'
     AND (concat(data ->> 'content', data ->> 'exercises', data ->> 'tasks') <> ''
       OR json_array_length(data, '$.pieceIds') > 0)
     ORDER BY start DESC LIMIT 1`,
    [getReferencedId(query), query.before],
  );
  return activity ?? null;
}

/** A completed activity lists its participations; any other lists whom completing would record. */
async function selectParticipants(
  reader: SqlReader,
  activity: Activity,
  members: Student[],
  participations: Participation[],
): Promise<Participant[]> {
  const isCompleted = activity.status === "completed";
  const memberIds = members.map(({ id }) => id);
  const enteredParticipations = new Map(
    participations
      .filter((participation) => isCompleted || !isParticipationUntouched(participation))
      .map((participation) => [participation.studentId, participation]),
  );
  // The cache compares by index: with a stable order a write leaves the other participants as they are.
  const otherIds = difference([...enteredParticipations.keys()].sort(), memberIds);
  const students = [...members, ...(await selectRecordsByIds(reader, "student", otherIds))];
  return students.map((student) => ({
    student,
    participation: enteredParticipations.get(student.id) ?? null,
  }));
}
