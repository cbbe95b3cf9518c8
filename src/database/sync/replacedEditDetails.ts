import { uniq } from "es-toolkit";

import type { SqlReader } from "../../interfaces/SqlConnection";
import { idSchema } from "../../models/fields";
import type { RecordData } from "../../models/recordChange";
import type { ReplacedEdit } from "../../models/sync/replacedEdit";
import { selectVersions } from "../versions";
import { selectReplacedEdits } from "./replacedEdits";

export interface ReplacedEditDetails {
  edits: ReplacedEdit[];
  /** The edited records as they are now. A deleted one has no entry. */
  currentData: Record<string, RecordData>;
  /** The records that the edits refer to, for their names. */
  referencedData: Record<string, RecordData>;
}

export async function selectReplacedEditDetails(reader: SqlReader): Promise<ReplacedEditDetails> {
  const edits = await selectReplacedEdits(reader);
  const currentData = await selectLiveData(
    reader,
    edits.map(({ recordId }) => recordId),
  );
  const values = [...edits.map(({ data }) => data), ...Object.values(currentData)].flatMap((data) =>
    Object.values(data).flat(),
  );
  const referencedIds = uniq(values).flatMap((value) => idSchema.safeParse(value).data ?? []);
  // A deleted record's name survives only in its own replaced edit.
  const discardedData = Object.fromEntries(edits.map(({ recordId, data }) => [recordId, data]));
  const referencedData = { ...discardedData, ...(await selectLiveData(reader, referencedIds)) };
  return { edits, currentData, referencedData };
}

async function selectLiveData(reader: SqlReader, ids: string[]) {
  const versions = [...(await selectVersions(reader, ids)).values()];
  return Object.fromEntries(
    versions.filter(({ isDeleted }) => !isDeleted).map(({ id, data }) => [id, data]),
  );
}
