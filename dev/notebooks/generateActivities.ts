import { groupBy, mean, partition, round } from "es-toolkit";

import { type Activity, buildActivity, getActivityEnd } from "../../src/models/activity";
import type { Assignment } from "../../src/models/assignment";
import { addDaysToDate, joinDateTime } from "../../src/models/dates";
import type { Group } from "../../src/models/group";
import { listOccurrences } from "../../src/models/occurrences";
import { buildParticipation, type Participation } from "../../src/models/participation";
import type { Student } from "../../src/models/student";
import { getReferencedId } from "../../src/models/target";
import { CLASS_CONTENTS, COMMENTS, EXERCISES, TASKS } from "./content/lessons";
import { CLASS_RUBRIC, EXAM_RUBRIC, RUBRIC_LEVELS } from "./content/rubrics";
import type { GeneratorContext } from "./GeneratorContext";
import { getItem } from "./Random";

export interface HistorySize {
  activityCount: number;
  participationCount: number;
}

interface Roster {
  students: Student[];
  groups: Group[];
  assignments: Assignment[];
}

function listEvents(context: GeneratorContext, { students, groups }: Roster): Activity[] {
  const build = (week: number, weekday: number, time: string, fields: Partial<Activity>) =>
    buildActivity({
      id: context.random.createId(),
      courseId: context.course.id,
      start: joinDateTime(context.getDate(week, weekday), time),
      room: "Room 12",
      ...fields,
    });
  const getStudentId = (index: number) => getItem(students, index).id;
  const quartet = { groupId: getItem(groups, 0).id, room: "Main hall", durationMin: 90 };
  const orchestra = { groupId: getItem(groups, 1).id, room: "Main hall", durationMin: 120 };
  const exam = {
    type: "exam",
    evalMethod: "rubric",
    rubricId: EXAM_RUBRIC.id,
    durationMin: 45,
  } as const;
  const tutoring = {
    type: "tutoring",
    durationMin: 20,
    content: "Study plan for the term",
  } as const;
  const recordingUrl = "https://video.example.org/recital";

  return [
    build(-9, 5, "18:30", { ...quartet, type: "recital", title: "Chamber recital", recordingUrl }),
    build(-8, 1, "19:45", { ...tutoring, studentId: getStudentId(0) }),
    build(-5, 4, "15:30", { ...exam, title: "Technical exam", studentId: getStudentId(0) }),
    build(-4, 3, "18:00", {
      ...orchestra,
      type: "concert",
      title: "End-of-term concert",
      recordingUrl,
    }),
    build(0, 1, "19:45", { ...tutoring, studentId: getStudentId(2) }),
    build(0, 3, "18:00", { ...orchestra, type: "concert", title: "School concert" }),
    build(0, 4, "15:30", { ...exam, title: "Scales exam", studentId: getStudentId(1) }),
    build(0, 5, "18:30", { ...quartet, type: "recital", title: "Studio recital" }),
    build(1, 4, "15:30", { ...exam, title: "Technical exam", studentId: getStudentId(3) }),
    build(6, 5, "19:00", {
      type: "recital",
      title: "Solo recital",
      studentId: getStudentId(0),
      room: "Main hall",
    }),
  ];
}

/** Keeps the latest `classes`, in the mix of group and individual ones that gives `size`. */
function limitClasses(
  classes: Activity[],
  size: HistorySize,
  listMemberIds: (activity: Activity) => string[],
): Activity[] {
  const [groupClasses, individualClasses] = partition(classes, ({ groupId }) => groupId !== null);
  const keptClasses: Activity[] = [];
  let remainingCount = size.participationCount - size.activityCount;
  for (const groupClass of groupClasses.reverse()) {
    if (remainingCount <= 0) break;
    keptClasses.push(groupClass);
    remainingCount -= listMemberIds(groupClass).length - 1;
  }
  return [...keptClasses, ...individualClasses.slice(keptClasses.length - size.activityCount)];
}

function drawParticipation(
  { random, course }: GeneratorContext,
  activity: Activity,
  studentId: string,
): Participation {
  const participation = buildParticipation(activity, studentId);
  if (random.drawBoolean(0.07)) {
    return { ...participation, attendance: "absent", isExcused: random.drawBoolean(0.5) };
  }
  if (random.drawBoolean(0.06)) participation.attendance = "late";
  if (random.drawBoolean(0.15)) participation.comment = random.drawItem(COMMENTS);

  if (activity.rubricSnapshot) {
    for (const { id } of activity.rubricSnapshot.criteria) {
      participation.rubricScores[id] = random.drawItem([2, 3, 3, 4, 4]);
    }
    const meanPoints = mean(Object.values(participation.rubricScores));
    participation.grade = round((meanPoints / RUBRIC_LEVELS.length) * course.gradeScale, 1);
  } else if (activity.evalMethod === "grade" && (activity.studentId || random.drawBoolean(0.3))) {
    participation.grade = random.drawGrade();
  }
  return participation;
}

function drawOutcome({ random }: GeneratorContext, activity: Activity): Partial<Activity> {
  if (activity.type !== "class") {
    return { status: "completed", rubricSnapshot: activity.rubricId ? EXAM_RUBRIC : null };
  }
  const outcome = {
    status: "completed",
    content: random.drawItem(CLASS_CONTENTS),
    exercises: random.drawItem(EXERCISES),
    tasks: random.drawItem(TASKS),
  } as const;
  if (activity.groupId) return { ...outcome, evalMethod: "grade", groupGrade: random.drawGrade() };
  return random.drawBoolean(0.2)
    ? { ...outcome, evalMethod: "rubric", rubricId: CLASS_RUBRIC.id, rubricSnapshot: CLASS_RUBRIC }
    : { ...outcome, evalMethod: "grade" };
}

/** Stores the classes that have ended, and the course's events. `size` limits the classes. */
export function generateActivities(context: GeneratorContext, roster: Roster, size?: HistorySize) {
  const { course, now, today } = context;
  const { students, groups, assignments } = roster;
  const memberIdsByGroup = new Map(groups.map((group) => [group.id, group.studentIds]));
  const assignmentsByTarget = groupBy(assignments, getReferencedId);
  const listMemberIds = (activity: Activity) =>
    memberIdsByGroup.get(getReferencedId(activity)) ?? [getReferencedId(activity)];
  const hasEnded = (activity: Activity) => getActivityEnd(activity) <= now;

  const occurrences = listOccurrences(
    course,
    [
      ...students.map((student) => ({ kind: "student" as const, student })),
      ...groups.map((group) => ({ kind: "group" as const, group })),
    ],
    { startDate: course.startDate, endDate: addDaysToDate(today, 7) },
  ).map(({ activity }) => activity);
  const [pastClasses, futureClasses] = partition(occurrences, hasEnded);
  const firstStudentId = getItem(students, 0).id;
  const plannedClasses = futureClasses
    .filter(({ studentId }) => studentId === firstStudentId)
    .slice(0, 1)
    .map((activity) => ({
      ...activity,
      content: getItem(CLASS_CONTENTS, 0),
      exercises: getItem(EXERCISES, 0),
      evalMethod: "rubric" as const,
      rubricId: CLASS_RUBRIC.id,
    }));

  // One class of last week is cancelled, and another is left for Home to offer.
  const findClass = (studentIndex: number) =>
    pastClasses.findLast(({ studentId }) => studentId === getItem(students, studentIndex).id);
  const [cancelledClass, openClass, lastClass] = [findClass(5), findClass(23), findClass(0)];
  const storedClasses = pastClasses.filter((activity) => activity !== openClass);

  const activities = [
    ...(size ? limitClasses(storedClasses, size, listMemberIds) : storedClasses),
    ...plannedClasses,
    ...listEvents(context, roster),
  ].map((activity): Activity => {
    if (activity === cancelledClass)
      return { ...activity, status: "cancelled", isMakeUpOwed: true };
    const pieceCount = { tutoring: 0, class: 1, exam: 1, recital: 2, concert: 2 }[activity.type];
    const targetAssignments = assignmentsByTarget[getReferencedId(activity)] ?? [];
    return {
      ...activity,
      pieceIds: targetAssignments.slice(0, pieceCount).map(({ pieceId }) => pieceId),
      ...(hasEnded(activity) && drawOutcome(context, activity)),
      ...(activity === lastClass && { tasks: getItem(TASKS, 0) }),
    };
  });

  const participations = activities
    .filter(({ status }) => status === "completed")
    .flatMap((activity) =>
      listMemberIds(activity).map((studentId) => drawParticipation(context, activity, studentId)),
    );
  return { activities, participations };
}
