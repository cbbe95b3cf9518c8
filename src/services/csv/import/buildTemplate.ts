import type { TFunction } from "i18next";

import type { CsvDocument } from "../writeCsv";
import {
  type ColumnTarget,
  FIELDS_BY_ENTITY,
  getTargetLabel,
  type ImportEntity,
} from "./importFields";

const OMITTED_TARGETS: ColumnTarget[] = ["fullName", "withdrawnAt"];
const GUARDIAN_TARGETS: ColumnTarget[] = ["fullName/1", "phone/1", "email/1"];

/** A header row for the teacher to fill in. */
export function buildTemplate(entity: ImportEntity, t: TFunction): CsvDocument {
  const targets = [...FIELDS_BY_ENTITY[entity], ...(entity === "students" ? GUARDIAN_TARGETS : [])];
  const headers = targets
    .filter((target) => !OMITTED_TARGETS.includes(target))
    .map((target) => getTargetLabel(target, t));
  return { name: t(`csv.entities.${entity}`), rows: [headers] };
}
