import { applyTestChanges, createTestNotebook } from "../../test/support/createTestNotebook";
import { buildTestStudent } from "../../test/support/recordBuilders";
import type { SqlReader } from "../interfaces/SqlConnection";
import { createRecord } from "../models/recordChange";
import { selectRecords } from "./selectRecords";
import { writeChanges } from "./writeChanges";

function createDeferred() {
  let resolve!: () => void;
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { resolve, promise };
}

test("a read does not wait for another read", async () => {
  const notebook = await createTestNotebook();
  const deferred = createDeferred();
  const firstRead = notebook.read(() => deferred.promise);

  await expect(notebook.read(async () => "second")).resolves.toBe("second");

  deferred.resolve();
  await firstRead;
});

test("a write runs after the reads before it and before the reads after it", async () => {
  const notebook = await createTestNotebook();
  const deferred = createDeferred();
  const events: string[] = [];
  const operations = [
    notebook.read(() => deferred.promise.then(() => events.push("first read"))),
    notebook.write(async () => events.push("write")),
    notebook.read(async () => events.push("second read")),
  ];

  deferred.resolve();
  await Promise.all(operations);

  expect(events).toEqual(["first read", "write", "second read"]);
});

describe("a cached result", () => {
  const countStudents = (reader: SqlReader) =>
    reader.cacheResult("studentCount", ["student"], async () => ({
      count: (await selectRecords(reader, "student")).length,
    }));
  const addStudent = () => createRecord("student", buildTestStudent());

  test("outlasts a write to another topic", async () => {
    const notebook = await createTestNotebook();
    const firstResult = await notebook.read(countStudents);

    await notebook.write(async (transaction) => transaction.markChanged("activity"));

    expect(await notebook.read(countStudents)).toBe(firstResult);
  });

  test("is selected again after a write to its topic", async () => {
    const notebook = await createTestNotebook();
    await notebook.read(countStudents);

    await applyTestChanges(notebook, addStudent());

    expect(await notebook.read(countStudents)).toEqual({ count: 1 });
  });

  test("does not hide a transaction's own changes", async () => {
    const notebook = await createTestNotebook();
    await notebook.read(countStudents);

    const result = await notebook.write(async (transaction) => {
      await writeChanges(transaction, [addStudent()]);
      return countStudents(transaction);
    });

    expect(result).toEqual({ count: 1 });
  });

  test("serves a transaction that has changed only other topics", async () => {
    const notebook = await createTestNotebook();
    const firstResult = await notebook.read(countStudents);

    const result = await notebook.write((transaction) => {
      transaction.markChanged("activity");
      return countStudents(transaction);
    });

    expect(result).toBe(firstResult);
  });

  test("is not kept when its select fails", async () => {
    const notebook = await createTestNotebook();
    const selectWithError = (reader: SqlReader) =>
      reader.cacheResult("studentCount", ["student"], () => reader.query("SELECT missing_column"));
    await expect(notebook.read(selectWithError)).rejects.toThrow("missing_column");

    expect(await notebook.read(countStudents)).toEqual({ count: 0 });
  });
});
