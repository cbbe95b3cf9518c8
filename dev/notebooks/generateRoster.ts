import { kebabCase, deburr, range } from "es-toolkit";

import { buildContact, type Contact } from "../../src/models/contact";
import { addDaysToDate, getWeekday } from "../../src/models/dates";
import { buildGroup, type Group } from "../../src/models/group";
import { deriveId } from "../../src/models/ids";
import { buildStudent, type Student } from "../../src/models/student";
import {
  CONTACT_ROWS,
  FIRST_NAMES,
  GUARDIANS,
  LAST_NAMES,
  STUDENT_ROWS,
  type StudentRow,
} from "./content/people";
import { LEVELS } from "./content/pieces";
import type { GeneratorContext, SlotRow } from "./GeneratorContext";
import { getItem } from "./Random";

const INSTRUMENTS = ["Violin", "Violin", "Viola", "Cello", "Double bass", "Flute", "Oboe", "Horn"];
const GROUP_SUBJECTS = ["Chamber music", "Music theory", "Sectional", "Choir"];
const ORCHESTRA_PLAYER_COUNT = 60;
const FIRST_LEVEL_AGE = 9;

function buildEmail(name: string): string {
  return `${kebabCase(deburr(name))}@example.org`;
}

/** The range 07700 900000–900999 is reserved for fiction. */
function buildPhone(index: number): string {
  return `+44 7700 900${String(index % 1000).padStart(3, "0")}`;
}

function drawStudentRow(context: GeneratorContext): StudentRow {
  const { random } = context;
  return [
    random.drawItem(FIRST_NAMES),
    random.drawItems(LAST_NAMES, random.drawInteger(1, 2)).join(" "),
    random.drawItem(INSTRUMENTS),
    random.drawItem(LEVELS),
    ...context.drawSlotRow(),
  ];
}

export function generateStudents(context: GeneratorContext, studentCount: number): Student[] {
  const { random, course, today } = context;
  return range(studentCount).map((index) => {
    const [firstName, lastName, instrument, level, ...slotRow] =
      STUDENT_ROWS[index] ?? drawStudentRow(context);
    const age = FIRST_LEVEL_AGE + LEVELS.indexOf(level);
    const guardian = GUARDIANS[index] ?? {
      name: `${random.drawItem(["Anna", "Elena", "Julia", "Paula", "Sara"])} ${lastName}`,
      relation: "Mother",
    };
    return buildStudent({
      id: random.createId(),
      personId: random.createId(),
      courseId: course.id,
      firstName,
      lastName,
      instrument,
      level,
      birthDate: addDaysToDate(today, -(age * 365 + random.drawInteger(10, 360))),
      email: age >= 15 ? buildEmail(`${firstName} ${lastName}`) : "",
      guardians: [
        {
          id: random.createId(),
          ...guardian,
          phone: buildPhone(index),
          email: buildEmail(guardian.name),
        },
      ],
      notes: index === 0 ? "Gets nervous before exams. Auditions for a summer course." : "",
      classSlots: [context.buildSlot(slotRow)],
    });
  });
}

export function generateGroups(
  context: GeneratorContext,
  students: Student[],
  groupCount: number,
): Group[] {
  const { random, course, today } = context;
  const build = (name: string, subject: string, members: Student[], slotRow?: SlotRow) =>
    buildGroup({
      id: random.createId(),
      courseId: course.id,
      name,
      subject,
      level: getItem(members, 0).level.split(" ")[0] ?? "",
      studentIds: members.map((student) => student.id),
      slots: slotRow ? [context.buildSlot(slotRow)] : [],
    });

  const groups = [
    build("String Quartet", "Chamber music", students.slice(0, 4), [1, "18:15", 90, "Room 3"]),
    build("Youth strings", "Orchestra", students.slice(4, 22), [4, "17:00", 120, "Main hall"]),
    build("Violin duo", "Chamber music", students.slice(10, 12)),
  ];
  if (students.length >= ORCHESTRA_PLAYER_COUNT) {
    const players = students.slice(0, ORCHESTRA_PLAYER_COUNT);
    const slotRow: SlotRow = [getWeekday(today), "20:15", 90, "Main hall"];
    groups.push(build("Symphony Orchestra", "Orchestra", players, slotRow));
  }
  for (let index = groups.length; index < groupCount; index++) {
    const subject = getItem(GROUP_SUBJECTS, index);
    const members = random.drawItems(students, 10 + (index % 19));
    groups.push(build(`${subject} ${index}`, subject, members, context.drawSlotRow()));
  }
  return groups;
}

export function generateContacts(students: Student[]): Contact[] {
  return CONTACT_ROWS.map(([name, role], index) =>
    buildContact({
      id: deriveId("sample contact", name),
      name,
      role,
      email: buildEmail(name),
      phone: buildPhone(990 + index),
      studentIds: students
        .filter((_student, studentIndex) => studentIndex % (index + 2) === 0)
        .map((student) => student.id),
    }),
  );
}
