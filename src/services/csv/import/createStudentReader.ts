import { capitalize, range } from "es-toolkit";

import { getToday } from "../../../models/dates";
import { createId } from "../../../models/ids";
import { buildStudent, type Guardian, type Student } from "../../../models/student";
import { i18n } from "../../../translations/i18n";
import { countGuardians, parseColumnTarget } from "./importFields";
import type { ImportSettings } from "./importSettings";
import { parseDate } from "./parseDate";
import { parseSchedule } from "./parseSchedule";
import { parseEmail, parsePhone } from "./parseValues";
import { readFullName, readStudentName } from "./readPersonName";
import { findParentWord } from "./recognizeHeaders";
import type { RowReader } from "./RowReader";

interface GuardianColumns {
  number: number;
  /** From a header such as "Mother's phone"; otherwise empty. */
  defaultRelation: string;
  /** A guardian needs a name, and some files have only a phone column. */
  defaultName: string;
}

function listGuardianColumns(headers: string[], settings: ImportSettings): GuardianColumns[] {
  const { mapping, language } = settings;
  return range(1, countGuardians(mapping) + 1).map((number) => {
    const header = headers.find((_, columnIndex) => {
      const target = mapping[columnIndex];
      return target && parseColumnTarget(target).guardianNumber === number;
    });
    const defaultRelation = capitalize(findParentWord(header ?? "") ?? "");
    const defaultName = defaultRelation || i18n.getFixedT(language)("csv.guardian", { number });
    return { number, defaultRelation, defaultName };
  });
}

function readGuardian(row: RowReader, columns: GuardianColumns): Guardian | [] {
  const { number, defaultRelation, defaultName } = columns;
  const name = readFullName(row, `/${number}`);
  const phone = row.parseFirstCell(`phone/${number}`, parsePhone, "invalidPhone");
  const email = row.parseFirstCell(`email/${number}`, parseEmail, "invalidEmail");
  if (!name && !phone && !email) return [];
  const relation = row.readText(`relation/${number}`) || defaultRelation;
  return { id: createId(), name: name || defaultName, relation, phone, email };
}

export function createStudentReader(
  headers: string[],
  settings: ImportSettings,
): (row: RowReader) => Student {
  const { courseId, language, dateOrder, defaultInstrument, defaultLevel } = settings;
  const today = getToday();
  const guardianColumns = listGuardianColumns(headers, settings);

  const parseAnyDate = (text: string) => parseDate(text, dateOrder, today);
  const parseSlots = (text: string) => parseSchedule(text, language, today);
  function parseBirthDate(text: string) {
    const date = parseAnyDate(text);
    return date && date > today ? undefined : date;
  }

  return (row) =>
    buildStudent({
      courseId,
      ...readStudentName(row, settings),
      birthDate: row.parseFirstCell("birthDate", parseBirthDate, "invalidBirthDate"),
      instrument: row.readText("instrument") || defaultInstrument,
      level: row.readText("level") || defaultLevel,
      email: row.parseFirstCell("email", parseEmail, "invalidEmail"),
      phone: row.parseFirstCell("phone", parsePhone, "invalidPhone"),
      guardians: guardianColumns.flatMap((columns) => readGuardian(row, columns)),
      notes: row.readLines("notes"),
      classSlots: row.parseLines("schedule", parseSlots, "invalidSchedule"),
      withdrawnAt: row.parseFirstCell("withdrawnAt", parseAnyDate, "invalidDate"),
    });
}
