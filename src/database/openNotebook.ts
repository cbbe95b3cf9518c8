import type { SqlConnection } from "../interfaces/SqlConnection";
import { MIGRATIONS } from "./migrations";
import { Notebook } from "./Notebook";

// A browser pays for each write call, and larger pages need fewer. Only a new database takes it.
const PAGE_SIZE_BYTES = 16_384;
// Bounds the log during a long run of writes. Otherwise the checkpoint service empties it.
const MAX_LOG_PAGE_COUNT = 4096;
const PAGE_CACHE_KIBIBYTES = 32_768;

export class NewerDatabaseError extends Error {
  override name = "NewerDatabaseError";

  constructor(userVersion: number) {
    super(`Database user_version=${userVersion} exceeds the supported ${MIGRATIONS.length}`);
  }
}

export async function openNotebook(connection: SqlConnection): Promise<Notebook> {
  await connection.execute(`
    PRAGMA page_size = ${PAGE_SIZE_BYTES};
    PRAGMA journal_mode = WAL;
    PRAGMA wal_autocheckpoint = ${MAX_LOG_PAGE_COUNT};
    PRAGMA synchronous = FULL;
    PRAGMA cache_size = -${PAGE_CACHE_KIBIBYTES};
  `);
  const [row] = await connection.query<{ user_version: number }>("PRAGMA user_version");
  const userVersion = row?.user_version ?? 0;
  if (userVersion > MIGRATIONS.length) throw new NewerDatabaseError(userVersion);

  const notebook = new Notebook(connection);
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < userVersion) continue;
    await notebook.write((transaction) =>
      transaction.execute(`${migration}; PRAGMA user_version = ${index + 1};`),
    );
  }
  return notebook;
}
