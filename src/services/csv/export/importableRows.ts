import { range } from "es-toolkit";

import { selectRecords } from "../../../database/selectRecords";
import { getTextComparator } from "../../../models/collation";
import type { Student } from "../../../models/student";
import { getTargetLabel } from "../import/importFields";
import {
  buildRows,
  type ExportColumn,
  type ExportContext,
  formatSchedule,
  formatStudentNames,
  indexById,
  selectSortedStudents,
} from "./exportColumns";

// These exports use the importer's field labels as headers, so that they import back unchanged.

const MIN_GUARDIAN_COUNT = 2;

function listGuardianColumns(students: Student[], { t }: ExportContext): ExportColumn<Student>[] {
  const guardianCount = students.reduce(
    (count, { guardians }) => Math.max(count, guardians.length),
    MIN_GUARDIAN_COUNT,
  );
  return range(guardianCount).flatMap((index): ExportColumn<Student>[] => [
    [getTargetLabel(`fullName/${index + 1}`, t), ({ guardians }) => guardians[index]?.name],
    [getTargetLabel(`relation/${index + 1}`, t), ({ guardians }) => guardians[index]?.relation],
    [getTargetLabel(`phone/${index + 1}`, t), ({ guardians }) => guardians[index]?.phone],
    [getTargetLabel(`email/${index + 1}`, t), ({ guardians }) => guardians[index]?.email],
  ]);
}

export async function selectStudentRows(context: ExportContext) {
  const { t, formatter } = context;
  const students = await selectSortedStudents(context);
  return buildRows(students, [
    [t("csv.fields.firstName"), (student) => student.firstName],
    [t("csv.fields.lastName"), (student) => student.lastName],
    [t("csv.fields.birthDate"), (student) => student.birthDate],
    [t("csv.fields.instrument"), (student) => student.instrument],
    [t("csv.fields.level"), (student) => student.level],
    [t("csv.fields.email"), (student) => student.email],
    [t("csv.fields.phone"), (student) => student.phone],
    [t("csv.fields.schedule"), (student) => formatSchedule(student.classSlots, formatter)],
    ...listGuardianColumns(students, context),
    [t("csv.fields.notes"), (student) => student.notes],
    [t("csv.fields.withdrawnAt"), (student) => student.withdrawnAt],
  ]);
}

export async function selectPieceRows({ reader, formatter, t }: ExportContext) {
  const compareText = getTextComparator(formatter.language);
  const pieces = (await selectRecords(reader, "piece")).sort(
    (left, right) =>
      compareText(left.composer, right.composer) || compareText(left.title, right.title),
  );
  return buildRows(pieces, [
    [t("csv.fields.title"), (piece) => piece.title],
    [t("csv.fields.composer"), (piece) => piece.composer],
    [t("csv.fields.style"), (piece) => piece.style],
    [t("csv.fields.genre"), (piece) => piece.genre],
    [t("csv.fields.instrument"), (piece) => piece.instrument],
    [t("csv.fields.ensemble"), (piece) => piece.ensemble],
    [t("csv.fields.level"), (piece) => piece.level],
    [t("csv.fields.difficulty"), (piece) => piece.difficulty],
    [t("csv.fields.links"), (piece) => piece.links.join("\n")],
  ]);
}

export async function selectContactRows({ reader, courseId, formatter, t }: ExportContext) {
  const compareText = getTextComparator(formatter.language);
  const studentsById = indexById(await selectRecords(reader, "student", { courseId }));
  const contacts = (await selectRecords(reader, "contact")).sort((left, right) =>
    compareText(left.name, right.name),
  );
  return buildRows(contacts, [
    [t("csv.fields.fullName"), (contact) => contact.name],
    [t("csv.fields.role"), (contact) => t(`contacts.roles.${contact.role}`)],
    [t("csv.fields.email"), (contact) => contact.email],
    [t("csv.fields.phone"), (contact) => contact.phone],
    [t("csv.fields.students"), (contact) => formatStudentNames(contact.studentIds, studentsById)],
  ]);
}
