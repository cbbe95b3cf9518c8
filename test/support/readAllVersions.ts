import type { Notebook } from "../../src/database/Notebook";
import { selectVersions } from "../../src/database/versions";
import type { RecordVersion } from "../../src/models/recordVersion";

/** Every stored record in id order, tombstones included. */
export function readAllVersions(notebook: Notebook): Promise<RecordVersion[]> {
  return notebook.read(async (reader) => {
    const rows = await reader.query<{ id: string }>("SELECT id FROM records ORDER BY id");
    const ids = rows.map(({ id }) => id);
    const versions = await selectVersions(reader, ids);
    return ids.flatMap((id) => versions.get(id) ?? []);
  });
}
