import type { SqlReader } from "../interfaces/SqlConnection";
import type { EntityType } from "../models/entities";
import type { RecordChange, RecordData } from "../models/recordChange";
import type { UsedValue } from "../models/usedValues";
import type { Transaction } from "./Notebook";
import { selectRecordsWhere } from "./selectRecords";
import { writeChanges } from "./writeChanges";

export const RENAMEABLE_FIELDS = ["composer", "instrument", "level", "room", "subject"] as const;
export type RenameableField = (typeof RENAMEABLE_FIELDS)[number];

export const RENAME_TOPICS = ["piece", "student", "group", "subjectRecord", "activity"] as const;

/** The field belongs to the record itself, or to the items of its list `listField`. */
interface FieldLocation {
  type: EntityType;
  listField?: string;
}

const FIELD_LOCATIONS: Record<RenameableField, FieldLocation[]> = {
  composer: [{ type: "piece" }],
  instrument: [{ type: "student" }, { type: "piece" }],
  level: [{ type: "student" }, { type: "group" }, { type: "piece" }],
  room: [
    { type: "student", listField: "classSlots" },
    { type: "group", listField: "slots" },
    { type: "subjectRecord", listField: "slots" },
    { type: "activity" },
  ],
  subject: [{ type: "group" }, { type: "subjectRecord" }],
};

interface FieldScope {
  /** The active course. Pieces belong to none and are always included. */
  courseId: string;
  field: RenameableField;
}

/** Counts the records that use each exact spelling, in no particular order. */
export async function selectFieldValues(
  reader: SqlReader,
  { courseId, field }: FieldScope,
): Promise<UsedValue[]> {
  const locations = FIELD_LOCATIONS[field];
  const selections = locations.map(({ listField }) => {
    const { source, item } = listField
      ? { source: `CROSS JOIN json_each(data, '$.${listField}') AS item`, item: "item.value" }
      : { source: "", item: "data" };
    return `SELECT record.id, ${item} ->> '${field}' AS text FROM live_records AS record ${source}
      WHERE record.type = ? AND record.course_id IS ?`;
  });
  return reader.query<UsedValue>(
    `SELECT text AS value, count(DISTINCT id) AS count FROM (${selections.join(" UNION ALL ")})
     WHERE text <> '' GROUP BY text`,
    locations.flatMap(({ type }) => [type, type === "piece" ? null : courseId]),
  );
}

/** Replaces the exact value `from`, which merges it if `to` is in use. Returns the record count. */
export async function renameValue(
  transaction: Transaction,
  { courseId, field, from, to }: FieldScope & { from: string; to: string },
): Promise<number> {
  const renameItem = (item: RecordData) => (item[field] === from ? { ...item, [field]: to } : item);
  const changes: RecordChange[] = [];

  for (const { type, listField } of FIELD_LOCATIONS[field]) {
    const condition = listField
      ? `? IN (SELECT value ->> '${field}' FROM json_each(data, '$.${listField}'))`
      : `? = data ->> '${field}'`;
    const records: (RecordData & { id: string })[] = await selectRecordsWhere(
      transaction,
      type,
      `course_id IS ? AND ${condition}`,
      [type === "piece" ? null : courseId, from],
    );
    for (const record of records) {
      const data = listField
        ? { [listField]: (record[listField] as RecordData[]).map(renameItem) }
        : { [field]: to };
      changes.push({ operation: "update", type, id: record.id, data });
    }
  }
  await writeChanges(transaction, changes);
  return changes.length;
}
