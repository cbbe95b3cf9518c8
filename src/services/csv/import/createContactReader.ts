import { uniq } from "es-toolkit";

import type { StudentIdentity } from "../../../database/studentIdentities";
import { buildContact, type Contact } from "../../../models/contact";
import { getFullName } from "../../../models/studentName";
import { buildTextKey } from "./importedRecord";
import { InvalidRowError } from "./importErrors";
import { parseEmail, parsePhone, parseRole } from "./parseValues";
import { readFullName } from "./readPersonName";
import type { RowReader } from "./RowReader";

/** A contact is linked to each named student who is the only one of that name in `students`. */
export function createContactReader(students: StudentIdentity[]): (row: RowReader) => Contact {
  const studentIdsByName = new Map<string, string | null>();
  for (const student of students) {
    const nameKey = buildTextKey(getFullName(student));
    studentIdsByName.set(nameKey, studentIdsByName.has(nameKey) ? null : student.id);
  }

  function findStudentIds(names: string): string[] {
    return names.split(/[;,\n]/).flatMap((name) => studentIdsByName.get(buildTextKey(name)) ?? []);
  }

  return (row) => {
    const name = readFullName(row);
    if (!name) throw new InvalidRowError("missingName");
    return buildContact({
      name,
      role: parseRole(row.readText("role")),
      email: row.parseFirstCell("email", parseEmail, "invalidEmail"),
      phone: row.parseFirstCell("phone", parsePhone, "invalidPhone"),
      studentIds: uniq(row.listCells("students").flatMap(findStudentIds)),
    });
  };
}
