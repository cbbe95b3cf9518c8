import { subYears } from "date-fns/subYears";
import { omit } from "es-toolkit";

import { archiveCourse } from "../src/database/archiveCourse";
import type { Transaction } from "../src/database/Notebook";
import { writeChanges } from "../src/database/writeChanges";
import { toDateTimeString } from "../src/models/dates";
import { generateNotebook } from "./notebooks/generateNotebook";
import { listCreations } from "./notebooks/storeNotebook";

// Ids are derived from the seed, so these years share none with the current course.
const FIRST_SEED = 1_000_000;

/** Stores `yearCount` past courses of the usual size. It adds no pieces, rubrics or contacts. */
export async function storeArchivedYears(transaction: Transaction, yearCount: number) {
  for (let age = 1; age <= yearCount; age++) {
    const now = toDateTimeString(subYears(new Date(), age));
    const records = generateNotebook("usual", now, FIRST_SEED + age);
    await writeChanges(transaction, listCreations(omit(records, ["piece", "rubric", "contact"])));
    for (const { id } of records.course) await archiveCourse(transaction, id);
  }
}
