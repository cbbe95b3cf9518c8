import { selectActiveCourse } from "../src/database/courses";
import { openNotebook } from "../src/database/openNotebook";
import { updateDeviceSettings } from "../src/database/settings";
import { writeChanges } from "../src/database/writeChanges";
import type { SqlConnection } from "../src/interfaces/SqlConnection";
import type { InitialData } from "./launchOptions";
import { storeNotebook } from "./notebooks/storeNotebook";
import { storeArchivedYears } from "./storeArchivedYears";

export async function storeInitialData(
  connection: SqlConnection,
  { notebook: name, seed, archivedYearCount = 0, changes, deviceSettings }: InitialData,
): Promise<void> {
  if (!name && !changes && !deviceSettings) return;
  const notebook = await openNotebook(connection);
  if (await notebook.read(selectActiveCourse)) return;

  await notebook.write(async (transaction) => {
    await storeArchivedYears(transaction, archivedYearCount);
    if (name) await storeNotebook(transaction, name, seed);
    if (changes) await writeChanges(transaction, changes);
    if (deviceSettings) await updateDeviceSettings(transaction, deviceSettings);
  });
  await notebook.checkpoint();
}
