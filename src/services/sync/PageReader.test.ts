import { setImmediate } from "node:timers/promises";

import { PageReader } from "./PageReader";
import type { SyncSession } from "./SyncStep";

test("a closed reader requests no further page", async () => {
  const page = { records: [], cursor: "next", hasMore: true, totalCount: 0 };
  const pullRecords = jest.fn(() => setImmediate(page));
  const reader = new PageReader({ api: { pullRecords } } as unknown as SyncSession, null, 5);

  reader.close();
  await pullRecords.mock.results[0]?.value;
  await setImmediate();

  expect(pullRecords).toHaveBeenCalledTimes(1);
});
