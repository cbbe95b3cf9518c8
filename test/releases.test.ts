import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { selectActiveCourse } from "../src/database/courses";
import type { Notebook } from "../src/database/Notebook";
import { openNotebook } from "../src/database/openNotebook";
import { selectRecords } from "../src/database/selectRecords";
import { selectDeviceSettings } from "../src/database/settings";
import { selectQueueEntries } from "../src/database/syncQueue";
import { updateRecord } from "../src/models/recordChange";
import type { RecordVersion } from "../src/models/recordVersion";
import { isValidVersion } from "../src/models/sync/mergeVersions";
import { restoreBackup } from "../src/services/backup/restoreBackup";
import { deriveEncryptionKey, parseRecoveryKey } from "../src/services/crypto/recoveryKey";
import { getScorePath } from "../src/services/media/scoreFiles";
import { createNodeCipher } from "./fakes/createNodeCipher";
import { createSqliteConnection } from "./fakes/createSqliteConnection";
import { FakeFileStore } from "./fakes/FakeFileStore";
import { applyTestChanges } from "./support/createTestNotebook";
import { readAllVersions } from "./support/readAllVersions";

const RELEASES_DIRECTORY = path.join(__dirname, "fixtures/releases");

interface ExpectedContent {
  recoveryKey: string;
  score: { id: string; text: string };
  versions: RecordVersion[];
}

describe.each(readdirSync(RELEASES_DIRECTORY))("release %s", (release) => {
  const readFixture = (name: string) => readFileSync(path.join(RELEASES_DIRECTORY, release, name));
  const expected = JSON.parse(readFixture("expected.json").toString()) as ExpectedContent;

  async function openDatabase(): Promise<Notebook> {
    const connection = createSqliteConnection();
    await connection.execute(readFixture("database.sql").toString());
    return openNotebook(connection);
  }

  test("its database opens with every record intact and valid", async () => {
    const versions = await readAllVersions(await openDatabase());
    expect(versions).toMatchObject(expected.versions);
    expect(versions.filter((version) => !isValidVersion(version))).toEqual([]);
  });

  test("its database keeps the unsynced changes and the device's settings", async () => {
    const notebook = await openDatabase();
    const ids = expected.versions.map(({ id }) => id);
    const entries = await notebook.read((reader) => selectQueueEntries(reader, ids));
    expect(entries.size).toBe(ids.length);
    expect(await notebook.read(selectDeviceSettings)).toMatchObject({ language: "es" });
  });

  test("its database accepts an edit", async () => {
    const notebook = await openDatabase();
    const courseId = (await notebook.read(selectActiveCourse))!.id;
    const readStudents = () =>
      notebook.read((reader) => selectRecords(reader, "student", { courseId }));
    const [student] = await readStudents();

    await applyTestChanges(notebook, updateRecord("student", student!.id, { level: "Diploma" }));

    expect(await readStudents()).toMatchObject([{ firstName: "Lucía", level: "Diploma" }]);
  });

  test("its database migrates to the schema of a new one", async () => {
    const readSchema = (notebook: Notebook) =>
      notebook.read((reader) => reader.query("SELECT name, sql FROM sqlite_schema ORDER BY name"));
    const newNotebook = await openNotebook(createSqliteConnection());
    expect(await readSchema(await openDatabase())).toEqual(await readSchema(newNotebook));
  });

  test("its backup restores every record and the score", async () => {
    const notebook = await openNotebook(createSqliteConnection());
    const files = new FakeFileStore();
    const key = parseRecoveryKey(expected.recoveryKey)!;
    const cipher = await createNodeCipher(deriveEncryptionKey(key));
    await files.write("temporary/backup", readFixture("backup.ledgerline"));

    await restoreBackup({ notebook, files, cipher }, "temporary/backup");

    expect(await readAllVersions(notebook)).toMatchObject(expected.versions);
    const score = files.getBytes(getScorePath(expected.score.id));
    expect(new TextDecoder().decode(score)).toBe(expected.score.text);
  });
});
