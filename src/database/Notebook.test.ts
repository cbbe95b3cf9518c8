import { createTestNotebook } from "../../test/support/createTestNotebook";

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
