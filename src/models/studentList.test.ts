import {
  buildTestGroup,
  buildTestSlot,
  buildTestStudent,
  TODAY,
} from "../../test/support/recordBuilders";
import type { Group } from "./group";
import { filterSections, type ListSection } from "./listSections";
import type { Student } from "./student";
import { buildGuardian } from "./studentForm";
import {
  buildStudentEntries,
  createStudentMatcher,
  EMPTY_STUDENT_FILTER,
  type NameCollation,
  sortStudentEntries,
  type StudentEntry,
  type StudentFilter,
  type StudentSort,
} from "./studentList";

type Options = Partial<NameCollation> & { groups?: Group[] };

function buildNamedStudent(lastName: string, fields: Partial<Student> = {}): Student {
  return buildTestStudent({ firstName: "Ana", lastName, ...fields });
}

function buildSections(sort: StudentSort, students: Student[], options: Options = {}) {
  const collation: NameCollation = { language: "en", nameOrder: "lastName", ...options };
  const entries = buildStudentEntries(students, options.groups ?? [], {
    ...collation,
    today: TODAY,
  });
  return sortStudentEntries(entries, sort, collation);
}

/** Returns one "heading: names" line for each section. */
function describeSections(sections: ListSection<StudentEntry>[]): string[] {
  return sections.map(({ heading, items }) => {
    const names = items.map(({ student }) => student.lastName || student.firstName);
    return `${heading.kind === "text" ? heading.text : heading.weekday}: ${names.join(", ")}`;
  });
}

function sortStudents(sort: StudentSort, students: Student[], options?: Options): string[] {
  return describeSections(buildSections(sort, students, options));
}

describe("name order", () => {
  test("accented, lower-case and non-Latin names go under their own initial", () => {
    const students = ["李", "Özdemir", "de la Vega", "Ortiz", "O'Neill", "Álvarez", "Dunn"].map(
      (lastName) => buildNamedStudent(lastName),
    );
    expect(sortStudents("name", students)).toEqual([
      "A: Álvarez",
      "D: de la Vega, Dunn",
      "O: O'Neill, Ortiz, Özdemir",
      "李: 李",
    ]);
  });

  test("Ñ is a letter of its own only in Spanish", () => {
    const students = ["Ñandú", "Nuez"].map((lastName) => buildNamedStudent(lastName));
    expect(sortStudents("name", students, { language: "es" })).toEqual(["N: Nuez", "Ñ: Ñandú"]);
    expect(sortStudents("name", students, { language: "en" })).toEqual(["N: Ñandú, Nuez"]);
  });

  test("siblings are ordered by first name", () => {
    const students = ["Zoe", "Émile"].map((firstName) => buildTestStudent({ firstName }));
    const [section] = buildSections("name", students);
    expect(section?.items.map(({ student }) => student.firstName)).toEqual(["Émile", "Zoe"]);
  });

  test("a student without a last name sorts by the first name", () => {
    const students = [buildNamedStudent("Weber"), buildNamedStudent("", { firstName: "Mei" })];
    expect(sortStudents("name", students)).toEqual(["M: Mei", "W: Weber"]);
  });

  test("numbers in names are compared by value", () => {
    const students = ["Pupil 10", "Pupil 2"].map((lastName) => buildNamedStudent(lastName));
    expect(sortStudents("name", students)).toEqual(["P: Pupil 2, Pupil 10"]);
  });

  test("the first-name setting changes the order and the headings", () => {
    const students = [buildNamedStudent("Baker", { firstName: "Tom" }), buildNamedStudent("Weber")];
    expect(sortStudents("name", students, { nameOrder: "firstName" })).toEqual([
      "A: Weber",
      "T: Baker",
    ]);
  });
});

describe("level order", () => {
  test("Grade 2 comes before Grade 10, and a missing level comes last", () => {
    const students = [
      buildNamedStudent("Abel"),
      buildNamedStudent("Baker", { level: "Grade 10" }),
      buildNamedStudent("Conti", { level: "Grade 2" }),
    ];
    expect(sortStudents("level", students)).toEqual([
      "Grade 2: Conti",
      "Grade 10: Baker",
      ": Abel",
    ]);
  });

  test("levels that differ in case or accents share a section, ordered by name", () => {
    const students = [
      buildNamedStudent("Weber", { level: "elementaire" }),
      buildNamedStudent("Abel", { level: "Supérieur" }),
      buildNamedStudent("Moreau", { level: "Élémentaire" }),
    ];
    expect(sortStudents("level", students)).toEqual([
      "Élémentaire: Moreau, Weber",
      "Supérieur: Abel",
    ]);
  });
});

describe("schedule order", () => {
  function buildScheduledStudent(lastName: string, weekday: number, startTime: string): Student {
    return buildNamedStudent(lastName, { classSlots: [buildTestSlot({ weekday, startTime })] });
  }

  test("students go by weekday, then time, and those without a class come last", () => {
    const students = [
      buildNamedStudent("Abel"),
      buildScheduledStudent("Baker", 2, "09:00"),
      buildScheduledStudent("Conti", 1, "17:00"),
      buildScheduledStudent("Demir", 1, "09:30"),
    ];
    expect(sortStudents("schedule", students)).toEqual([
      "1: Demir, Conti",
      "2: Baker",
      "null: Abel",
    ]);
  });

  test("students with the same time are ordered by name, ignoring accents", () => {
    const students = ["Baker", "Álvarez"].map((name) => buildScheduledStudent(name, 1, "17:00"));
    expect(sortStudents("schedule", students)).toEqual(["1: Álvarez, Baker"]);
  });

  test("a group's slot counts only for members without a slot of their own", () => {
    const students = [buildNamedStudent("Abel"), buildScheduledStudent("Baker", 5, "17:00")];
    const studentIds = students.map(({ id }) => id);
    const groups = [buildTestGroup({ studentIds, slots: [buildTestSlot({ weekday: 2 })] })];
    expect(sortStudents("schedule", students, { groups })).toEqual(["2: Abel", "5: Baker"]);
  });

  test("a student with several slots is listed at the earliest that has not ended", () => {
    const classSlots = [
      buildTestSlot({ weekday: 5 }),
      buildTestSlot({ weekday: 3 }),
      buildTestSlot({ weekday: 1, validUntil: "2026-12-21" }),
    ];
    expect(sortStudents("schedule", [buildNamedStudent("Abel", { classSlots })])).toEqual([
      "3: Abel",
    ]);
  });
});

describe("search and filters", () => {
  const violinist = buildNamedStudent("Özdemir", {
    instrument: "Violin",
    level: "Grade 3",
    classSlots: [buildTestSlot()],
  });
  const cellist = buildNamedStudent("O’Neill", {
    instrument: "Cello",
    guardians: [{ ...buildGuardian(), name: "Siobhán Kelly" }],
  });
  const withdrawnStudent = buildNamedStudent("Weber", { withdrawnAt: TODAY });
  const orchestra = buildTestGroup({ studentIds: [cellist.id], slots: [buildTestSlot()] });

  function findStudents(query: string, filter: Partial<StudentFilter> = {}): Student[] {
    const sections = buildSections("name", [violinist, cellist, withdrawnStudent], {
      groups: [orchestra],
    });
    const isMatch = createStudentMatcher(query, { ...EMPTY_STUDENT_FILTER, ...filter });
    return filterSections(sections, isMatch).flatMap(({ items }) =>
      items.map(({ student }) => student),
    );
  }

  test.each([
    ["OZDEMIR", violinist],
    ["viol ana", violinist],
    ["grade 3", violinist],
    ["o'neill", cellist],
    ["siobhan", cellist],
  ])("searching for %s finds one student", (query, expectedStudent) => {
    expect(findStudents(query)).toEqual([expectedStudent]);
  });

  test("withdrawn students are listed only under their filter", () => {
    expect(findStudents("")).toEqual([cellist, violinist]);
    expect(findStudents("", { isWithdrawn: true })).toEqual([withdrawnStudent]);
  });

  test("the individual class filter hides students who only attend a group", () => {
    expect(findStudents("", { hasIndividualClass: true })).toEqual([violinist]);
  });

  test("the group filter keeps the group's members", () => {
    expect(findStudents("", { groupId: orchestra.id })).toEqual([cellist]);
  });

  test("the instrument filter ignores case", () => {
    expect(findStudents("", { instrument: "violin" })).toEqual([violinist]);
  });
});
