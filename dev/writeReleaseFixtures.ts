import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { format, resolveConfig } from "prettier";

import packageJson from "../package.json";
import { openNotebook } from "../src/database/openNotebook";
import { updateDeviceSettings, updateTeacherSettings } from "../src/database/settings";
import type { SqlReader } from "../src/interfaces/SqlConnection";
import { deriveId } from "../src/models/ids";
import { deleteRecord, updateRecord } from "../src/models/recordChange";
import { createBackup } from "../src/services/backup/createBackup";
import { deriveEncryptionKey, parseRecoveryKey } from "../src/services/crypto/recoveryKey";
import { getScorePath } from "../src/services/media/scoreFiles";
import { createNodeCipher } from "../test/fakes/createNodeCipher";
import { createSqliteConnection } from "../test/fakes/createSqliteConnection";
import { FakeFileStore } from "../test/fakes/FakeFileStore";
import { changeTestCourse } from "../test/support/changeTestCourse";
import { TEST_WALL_CLOCK } from "../test/support/clock";
import { applyTestChanges, storeTestRecords } from "../test/support/createTestNotebook";
import { readAllVersions } from "../test/support/readAllVersions";
import { generateNotebook } from "./notebooks/generateNotebook";

const OUTPUT_DIRECTORY = path.join(__dirname, "../test/fixtures/releases", packageJson.version);
const RECOVERY_KEY = "7Q2M-X9KD-4HRT-0BVC-8NWE-5ZJA-3GPY-6FS1";
const SCORE = { id: deriveId("releaseFixture", "score"), text: "%PDF-1.7\n%%EOF\n" };
const RECORDS_PER_TYPE = 2;

/** A few records of each type in an archived course, a current course, an edit and a tombstone. */
async function buildNotebook() {
  const demo = generateNotebook("demo", TEST_WALL_CLOCK);
  const records = Object.fromEntries(
    Object.entries(demo).map(([type, list]) => [type, list.slice(0, RECORDS_PER_TYPE)]),
  );
  const [course, student, piece, deletedPiece] = [demo.course[0], demo.student[0], ...demo.piece];
  if (!course || !student || !piece || !deletedPiece) throw new Error("The demo lacks records");

  const notebook = await openNotebook(createSqliteConnection());
  await storeTestRecords(notebook, records);
  await changeTestCourse(notebook, { sourceCourseId: course.id, studentIds: [student.id] });
  await applyTestChanges(
    notebook,
    updateRecord("piece", piece.id, { pdfRef: SCORE.id }),
    deleteRecord("piece", deletedPiece.id),
  );
  await notebook.write(async (transaction) => {
    await updateTeacherSettings(transaction, { nameOrder: "firstName" });
    await updateDeviceSettings(transaction, { language: "es" });
  });
  return notebook;
}

async function dumpRows(reader: SqlReader, table: string): Promise<string[]> {
  // table_info omits generated columns, which cannot be inserted.
  const columns = await reader.query<{ name: string }>(`PRAGMA table_info(${table})`);
  const names = columns.map(({ name }) => name);
  const literals = names.map((name) => `quote(${name})`).join(" || ', ' || ");
  const rows = await reader.query<{ row: string }>(`SELECT ${literals} AS row FROM ${table}`);
  return rows.map(({ row }) => `INSERT INTO ${table} (${names.join(", ")}) VALUES (${row})`);
}

async function dumpDatabase(reader: SqlReader): Promise<string> {
  const objects = await reader.query<{ type: string; name: string; sql: string }>(
    "SELECT type, name, sql FROM sqlite_schema WHERE sql IS NOT NULL AND name NOT LIKE 'sqlite_%'",
  );
  const statements = objects.map(({ sql }) => sql);
  for (const { type, name } of objects) {
    if (type === "table") statements.push(...(await dumpRows(reader, name)));
  }
  const [row] = await reader.query<{ user_version: number }>("PRAGMA user_version");
  statements.push(`PRAGMA user_version = ${row?.user_version}`);
  return statements.map((statement) => `${statement};\n`).join("");
}

async function writeReleaseFixtures(): Promise<void> {
  const key = parseRecoveryKey(RECOVERY_KEY);
  if (!key) throw new Error(`Malformed RECOVERY_KEY=${RECOVERY_KEY}`);
  const notebook = await buildNotebook();
  const files = new FakeFileStore();
  await files.write(getScorePath(SCORE.id), new TextEncoder().encode(SCORE.text));
  const cipher = await createNodeCipher(deriveEncryptionKey(key));
  const backup = await createBackup(
    { notebook, files, cipher },
    { ensureScore: async () => "ready" },
  );
  const expected = {
    recoveryKey: RECOVERY_KEY,
    score: SCORE,
    versions: await readAllVersions(notebook),
  };

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(path.join(OUTPUT_DIRECTORY, "database.sql"), await notebook.read(dumpDatabase));
  writeFileSync(path.join(OUTPUT_DIRECTORY, "backup.ledgerline"), files.getBytes(backup.path));
  const filepath = path.join(OUTPUT_DIRECTORY, "expected.json");
  const options = { ...(await resolveConfig(filepath)), filepath };
  writeFileSync(filepath, await format(JSON.stringify(expected), options));
}

void writeReleaseFixtures();
