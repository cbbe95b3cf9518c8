import { range } from "es-toolkit";
import type { TFunction } from "i18next";

export const IMPORT_ENTITIES = ["students", "pieces", "contacts"] as const;
export type ImportEntity = (typeof IMPORT_ENTITIES)[number];

const NAME_FIELDS = ["firstName", "lastName", "fullName"] as const;
export const GUARDIAN_FIELDS = [...NAME_FIELDS, "relation", "phone", "email"] as const;
export type GuardianField = (typeof GUARDIAN_FIELDS)[number];

export const FIELDS_BY_ENTITY = {
  students: [
    ...NAME_FIELDS,
    "birthDate",
    "instrument",
    "level",
    "email",
    "phone",
    "schedule",
    "notes",
    "withdrawnAt",
  ],
  pieces: [
    "title",
    "composer",
    "style",
    "genre",
    "instrument",
    "ensemble",
    "level",
    "difficulty",
    "links",
  ],
  contacts: [...NAME_FIELDS, "role", "email", "phone", "students"],
} as const;

export type ImportField = (typeof FIELDS_BY_ENTITY)[ImportEntity][number] | GuardianField;

/** A field of the record, or of its guardian with the given 1-based number. */
export type ColumnTarget = ImportField | `${GuardianField}/${number}`;

/** A target for each column; null leaves the column out. */
export type ColumnMapping = (ColumnTarget | null)[];

export function parseColumnTarget(target: ColumnTarget) {
  const [field, guardianNumber] = target.split("/");
  return { field: field as ImportField, guardianNumber: Number(guardianNumber ?? 0) };
}

export function countGuardians(mapping: ColumnMapping): number {
  return Math.max(
    0,
    ...mapping.map((target) => (target ? parseColumnTarget(target).guardianNumber : 0)),
  );
}

const REPEATABLE_FIELDS: ImportField[] = [
  "firstName",
  "lastName",
  "phone",
  "email",
  "notes",
  "links",
];

/** Whether several columns can fill `target`, as two surname columns do. */
export function isRepeatable(target: ColumnTarget): boolean {
  return REPEATABLE_FIELDS.includes(parseColumnTarget(target).field);
}

/** Offers the fields of one more guardian than `mapping` uses. */
export function listColumnTargets(entity: ImportEntity, mapping: ColumnMapping): ColumnTarget[] {
  const guardianNumbers = entity === "students" ? range(1, countGuardians(mapping) + 2) : [];
  return [
    ...FIELDS_BY_ENTITY[entity],
    ...guardianNumbers.flatMap((number) =>
      GUARDIAN_FIELDS.map((field) => `${field}/${number}` as const),
    ),
  ];
}

/** A target that is not repeatable moves to `columnIndex` from the column that had it. */
export function remapColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  target: ColumnTarget | null,
): ColumnMapping {
  const displacedTarget = target && !isRepeatable(target) ? target : null;
  return mapping.map((currentTarget, index) => {
    if (index === columnIndex) return target;
    return currentTarget === displacedTarget ? null : currentTarget;
  });
}

export function hasRequiredColumn(mapping: ColumnMapping): boolean {
  return mapping.some(
    (target) => target === "firstName" || target === "fullName" || target === "title",
  );
}

/** The label is also the header of an exported column. */
export function getTargetLabel(target: ColumnTarget, t: TFunction): string {
  const { field, guardianNumber } = parseColumnTarget(target);
  const fieldLabel = t(`csv.fields.${field}`);
  return guardianNumber > 0
    ? `${t("csv.guardian", { number: guardianNumber })}: ${fieldLabel}`
    : fieldLabel;
}
