import { generateNotebook } from "../../dev/notebooks/generateNotebook";
import { TEST_WALL_CLOCK } from "../../test/support/clock";
import { createTestNotebook } from "../../test/support/createTestNotebook";
import { selectReportBatch, selectReportData } from "./reportData";
import type { ActivityCache } from "./reportHistory";

test("a batch gives each student and group the data that they get alone", async () => {
  const records = generateNotebook("demo", TEST_WALL_CLOCK);
  const notebook = await createTestNotebook(records);
  const targetIds = [...records.student, ...records.group].map(({ id }) => id);

  const batch = await notebook.read((reader) => selectReportBatch(reader, targetIds, null));

  expect([...batch.keys()]).toEqual(targetIds);
  for (const targetId of targetIds) {
    expect(batch.get(targetId)).toEqual(
      await notebook.read((reader) => selectReportData(reader, { targetId, termId: null })),
    );
  }
});

test("batches that share an activity cache return what one batch returns", async () => {
  const records = generateNotebook("demo", TEST_WALL_CLOCK);
  const notebook = await createTestNotebook(records);
  const studentIds = records.student.map(({ id }) => id);
  const activityCache: ActivityCache = new Map();
  const readBatch = (ids: string[], cache?: ActivityCache) =>
    notebook.read((reader) => selectReportBatch(reader, ids, null, cache));

  const firstBatch = await readBatch(studentIds.slice(0, 12), activityCache);
  const secondBatch = await readBatch(studentIds.slice(12), activityCache);

  expect(new Map([...firstBatch, ...secondBatch])).toEqual(await readBatch(studentIds));
});
