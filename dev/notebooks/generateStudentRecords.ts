import type { Contact } from "../../src/models/contact";
import type { SharedItem } from "../../src/models/sharedItem";
import type { Student } from "../../src/models/student";
import type { SubjectRecord } from "../../src/models/subjectRecord";
import { buildTermGrade, type TermGrade } from "../../src/models/termGrade";
import { addDaysToDate, toInstant } from "../../src/models/dates";
import { COMMENTS, SCHOOL_SUBJECTS } from "./content/lessons";
import { SHARED_ITEM_ROWS } from "./content/sharedItems";
import type { GeneratorContext } from "./GeneratorContext";
import { getItem } from "./Random";

export function generateSubjectRecords(
  context: GeneratorContext,
  students: Student[],
  contacts: Contact[],
): SubjectRecord[] {
  const { random, course } = context;
  const teachers = contacts.filter((contact) => contact.role === "teacher");
  return students.flatMap((student, studentIndex) =>
    random.drawItems(SCHOOL_SUBJECTS, studentIndex % 3 === 0 ? 2 : 1).map((subject) => ({
      id: random.createId(),
      courseId: course.id,
      studentId: student.id,
      subject,
      teacherContactId: getItem(teachers, SCHOOL_SUBJECTS.indexOf(subject)).id,
      slots: [context.buildSlot(context.drawSlotRow())],
      assessments: [
        {
          id: random.createId(),
          date: context.getDate(-5, random.drawInteger(1, 5)),
          grade: random.drawGrade(),
          absences: random.drawInteger(0, 2),
          comment: random.drawItem(["", "Works steadily.", "Should hand in the exercises."]),
        },
        {
          id: random.createId(),
          date: context.getDate(studentIndex === 4 ? 0 : random.drawInteger(3, 9), 5),
          grade: null,
          absences: 0,
          comment: "",
        },
      ],
    })),
  );
}

export function generateTermGrades(context: GeneratorContext, students: Student[]): TermGrade[] {
  const { random, course } = context;
  const termId = getItem(course.terms, 0).id;
  return students.map((student) => ({
    ...buildTermGrade({ courseId: course.id, studentId: student.id, termId, groupId: null }),
    grade: random.drawInteger(7, 9),
    comment: random.drawItem(COMMENTS),
  }));
}

export function generateSharedItems(context: GeneratorContext, students: Student[]): SharedItem[] {
  return SHARED_ITEM_ROWS.map(({ studentIndex, ageDays, kind, reply = "", ...payload }) => {
    const date = addDaysToDate(context.today, -ageDays);
    return {
      id: context.random.createId(),
      courseId: context.course.id,
      studentId: getItem(students, studentIndex).id,
      kind,
      receivedAt: toInstant(`${date}T19:30`).getTime(),
      payload: { date, minutes: 0, pieceTitle: "", text: "", ...payload },
      reply,
      read: ageDays > 2,
    };
  });
}
