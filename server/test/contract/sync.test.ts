import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { MAX_RECORD_BYTES } from "../../src/config/limits";
import type { SyncRecord } from "../../src/schemas/sync";
import {
  createRecord,
  createRecords,
  expectError,
  pullBinaryRecords,
  pullRecords,
  pullToEnd,
  pushRecords,
  sendBinaryPull,
  sendPush,
  signInWithKey,
  type Device,
} from "../support/client";
import { describeContract } from "./describeContract";

describeContract((api) => {
  let device: Device;
  let initialCursor: string;

  beforeEach(async () => {
    device = await signInWithKey(api);
    initialCursor = (await pullRecords(device)).cursor;
  });

  test("pushed records are pulled unchanged", async () => {
    const records = [createRecord(), createRecord({ updatedAt: Number.MAX_SAFE_INTEGER })];
    const { cursor } = await pushRecords(device, records);
    expect(await pullRecords(device)).toEqual({ records, cursor, hasMore: false, totalCount: 2 });
  });

  test("a pull returns only what changed after its cursor", async () => {
    const [edited, untouched] = [createRecord({ updatedAt: 1 }), createRecord()];
    const { cursor } = await pushRecords(device, [edited, untouched]);
    const newVersion = createRecord({ id: edited.id, updatedAt: 2 });
    await pushRecords(device, [newVersion]);
    expect(await pullRecords(device, cursor)).toMatchObject({
      records: [newVersion],
      totalCount: 2,
    });
  });

  test("a pull in pages returns each record once", async () => {
    const records = createRecords(3);
    await pushRecords(device, records);
    const first = await pullRecords(device, undefined, 2);
    const second = await pullRecords(device, first.cursor, 2);
    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
    expect([...first.records, ...second.records]).toEqual(records);
  });

  test("a binary pull returns what a JSON pull returns", async () => {
    await pushRecords(device, [
      createRecord({ updatedAt: 0, ciphertext: "AA==" }),
      createRecord({ id: "00000000-0000-f000-0000-00000000000a" }),
      createRecord({ updatedAt: Number.MAX_SAFE_INTEGER }),
      ...createRecords(1, MAX_RECORD_BYTES),
    ]);
    expect(await pullBinaryRecords(device)).toEqual(await pullRecords(device));
  });

  test("a binary pull continues from its cursor to an empty page", async () => {
    const records = createRecords(3);
    await pushRecords(device, records);
    const first = await pullBinaryRecords(device, undefined, 2);
    const second = await pullBinaryRecords(device, first.cursor, 2);
    const third = await pullBinaryRecords(device, second.cursor, 2);
    expect([first, second, third]).toMatchObject([
      { records: records.slice(0, 2), hasMore: true },
      { records: records.slice(2), hasMore: false },
      { records: [], hasMore: false, cursor: second.cursor },
    ]);
  });

  test("a page holds 1,000 records in JSON and 2,000 in binary", async () => {
    for (const count of [1000, 1000, 1]) await pushRecords(device, createRecords(count));
    expect((await pullRecords(device)).records).toHaveLength(1000);
    expect((await pullBinaryRecords(device)).records).toHaveLength(2000);
  });

  test.each(["*/*", "application/json, text/plain, */*", "text/csv"])(
    "a pull that accepts %s gets JSON",
    async (accept) => {
      const response = await device.http.get("/sync").set("Accept", accept).expect(200);
      expect(response.type).toBe("application/json");
    },
  );

  test("the error of a binary pull is JSON", async () => {
    expectError(await sendBinaryPull(device, "1;DROP"), "invalid_request");
  });

  test.each([4, 5])("a write at time %i over a version of time 5 is stale", async (updatedAt) => {
    const [stored, added] = [createRecord({ updatedAt: 5 }), createRecord()];
    await pushRecords(device, [stored]);
    const { staleIds } = await pushRecords(device, [
      added,
      createRecord({ id: stored.id, updatedAt }),
    ]);
    expect(staleIds).toEqual([stored.id]);
    expect(await pullRecords(device)).toMatchObject({ records: [stored, added], hasMore: false });
  });

  test("an empty push leaves the cursor unchanged", async () => {
    expect(await pushRecords(device, [])).toEqual({ cursor: initialCursor, staleIds: [] });
  });

  test("a push with an outdated cursor is refused and stores nothing", async () => {
    await pushRecords(device, [createRecord()]);
    expectError(await sendPush(device, initialCursor, [createRecord()]), "cursor_behind");
    expect((await pullRecords(device)).totalCount).toBe(1);
  });

  test("a repeated push gets its first response, even after later pushes", async () => {
    const [pushId, records] = [randomUUID(), [createRecord()]];
    const first = await sendPush(device, initialCursor, records, pushId).expect(200);
    await pushRecords(device, [createRecord()]);
    expect((await sendPush(device, initialCursor, records, pushId)).body).toEqual(first.body);
  });

  test("one push sent twice concurrently gets one response", async () => {
    const [pushId, records] = [randomUUID(), createRecords(50)];
    const send = () => sendPush(device, initialCursor, records, pushId).expect(200);
    const [first, second] = await Promise.all([send(), send()]);
    expect(second.body).toEqual(first.body);
  });

  test("two accounts can use the same record id without seeing each other's", async () => {
    const other = await signInWithKey(api);
    const record = createRecord({ updatedAt: 1 });
    await pushRecords(device, [record]);
    expect((await pullRecords(other)).records).toEqual([]);

    await pushRecords(other, [createRecord({ id: record.id, updatedAt: 2 })]);
    expect((await pullBinaryRecords(device)).records).toEqual([record]);
    expect((await pullRecords(device)).records).toEqual([record]);
  });

  test("a cursor of another epoch gets 410 on pull and push", async () => {
    const { cursor } = await pullRecords(await signInWithKey(api));
    expectError(await device.http.get("/sync").query({ since: cursor }), "epoch_changed");
    expectError(await sendPush(device, cursor, [createRecord()]), "epoch_changed");
  });

  test("a malformed cursor is refused", async () => {
    expectError(await device.http.get("/sync?since=1;DROP"), "invalid_request");
  });

  test("a push of 1,000 records is accepted", async () => {
    await pushRecords(device, createRecords(1000));
    expect((await pullToEnd(device)).records).toHaveLength(1000);
  });

  test("a record of exactly the maximum size is accepted", async () => {
    const records = createRecords(1, MAX_RECORD_BYTES);
    await pushRecords(device, records);
    expect((await pullRecords(device)).records).toEqual(records);
  });

  const duplicate = createRecord();
  test.each([
    ["a duplicate id", [duplicate, duplicate], "invalid_request"],
    ["an id that is not a UUID", [createRecord({ id: "1" })], "invalid_request"],
    ["a fractional updatedAt", [createRecord({ updatedAt: 1.5 })], "invalid_request"],
    ["a comma in a ciphertext", [createRecord({ ciphertext: "AAAA,AAA" })], "invalid_request"],
    ["an unpadded ciphertext", [createRecord({ ciphertext: "AAAAAA" })], "invalid_request"],
    ["padding inside a ciphertext", [createRecord({ ciphertext: "AA==AAAA" })], "invalid_request"],
    ["whitespace in a ciphertext", [createRecord({ ciphertext: "AAAA\nAAA" })], "invalid_request"],
    ["a base64url ciphertext", [createRecord({ ciphertext: "AA-_" })], "invalid_request"],
    ["an empty ciphertext", [createRecord({ ciphertext: "" })], "invalid_request"],
    ["an oversized record", createRecords(1, MAX_RECORD_BYTES + 1), "record_too_large"],
    ["too many records", createRecords(1000), "payload_too_large"],
    ["an oversized body", createRecords(25, MAX_RECORD_BYTES), "payload_too_large"],
  ] as const)("a push with %s is refused as a whole", async (_name, records, code) => {
    expectError(await sendPush(device, initialCursor, [createRecord(), ...records]), code);
    expect((await pullRecords(device)).records).toEqual([]);
  });

  test("a polling reader misses no record of concurrent pushes", async () => {
    const batchesByWriter = Array.from({ length: 6 }, () =>
      Array.from({ length: 8 }, (_, index) => createRecords(1 + index * 5)),
    );
    async function pushBatches(batches: SyncRecord[][]) {
      let cursor = initialCursor;
      for (const batch of batches) {
        let status;
        do {
          cursor = (await pullToEnd(device, cursor)).cursor;
          status = (await sendPush(device, cursor, batch)).status;
        } while (status === 409);
      }
    }
    let isWriting = true;
    const writers = Promise.all(batchesByWriter.map(pushBatches)).finally(
      () => (isWriting = false),
    );

    const pulledIds: string[] = [];
    let cursor = initialCursor;
    for (let isLastPoll = false; !isLastPoll;) {
      isLastPoll = !isWriting;
      const pulled = await pullToEnd(device, cursor);
      pulledIds.push(...pulled.records.map(({ id }) => id));
      cursor = pulled.cursor;
    }
    await writers;
    expect(pulledIds.sort()).toEqual(
      batchesByWriter
        .flat(2)
        .map(({ id }) => id)
        .sort(),
    );
  });
});
