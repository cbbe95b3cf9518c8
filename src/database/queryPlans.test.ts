import { createSqliteConnection } from "../../test/fakes/createSqliteConnection";
import { storeTestRecords } from "../../test/support/createTestNotebook";
import { COURSE, TODAY } from "../../test/support/recordBuilders";
import { ANA, AUTUMN, TRIO, WORKED_NOTEBOOK } from "../../test/support/workedNotebook";
import type { SqlReader } from "../interfaces/SqlConnection";
import { selectActivityResults } from "./exportRecords";
import { selectGroupSummary } from "./groups";
import { openNotebook } from "./openNotebook";
import { selectActivitiesWithPiece } from "./pieces";
import { selectReportData } from "./reportData";
import { selectResultSummaries } from "./results";
import { selectResultStatistics } from "./statistics";
import { selectTermGradeEntries } from "./termGrades";

type Operation = (reader: SqlReader) => Promise<unknown>;

const courseId = COURSE.id;
const connection = createSqliteConnection();

beforeAll(async () => storeTestRecords(await openNotebook(connection), WORKED_NOTEBOOK));

/** The app never runs ANALYZE, so a plan does not depend on the number of records. */
async function explainQueries(operation: Operation): Promise<string> {
  const steps: { detail: string }[] = [];
  await operation({
    cacheResult: (_key, _topics, select) => select(),
    async query(sql, parameters) {
      const plan = await connection.query<{ detail: string }>(
        `EXPLAIN QUERY PLAN ${sql}`,
        parameters,
      );
      steps.push(...plan);
      return connection.query(sql, parameters);
    },
  });
  return steps.map(({ detail }) => detail).join("\n");
}

test.each<[string, Operation]>([
  ["the export of results", (reader) => selectActivityResults(reader, courseId)],
  ["a student's report", (reader) => selectReportData(reader, { targetId: ANA.id, termId: null })],
  ["a group's report", (reader) => selectReportData(reader, { targetId: TRIO.id, termId: null })],
  ["a group's summary", (reader) => selectGroupSummary(reader, TRIO.id)],
  ["a student's summary", (reader) => selectResultSummaries(reader, { studentIds: [ANA.id] })],
  [
    "the term grade list",
    (reader) => selectTermGradeEntries(reader, { courseId, term: AUTUMN, groupId: null }),
  ],
  [
    "the result statistics",
    (reader) =>
      selectResultStatistics(reader, { courseId, groupId: null, today: TODAY, gradeScale: 10 }),
  ],
])("%s does not scan the records of every course", async (_name, operation) => {
  expect(await explainQueries(operation)).not.toMatch(/\(type=\?\)|SCAN records$/m);
});

test("the totals of a group's members are read through the group's activities", async () => {
  const query = { studentIds: TRIO.studentIds, groupId: TRIO.id };
  const plan = await explainQueries((reader) => selectResultSummaries(reader, query));
  expect(plan).toMatch(/^SEARCH records USING INDEX records_by_group/);
});

test("the result statistics find their activities in the index of completed ones", async () => {
  const plan = await explainQueries((reader) =>
    selectResultStatistics(reader, { courseId, groupId: null, today: TODAY, gradeScale: 10 }),
  );
  expect(plan).toMatch(/INDEX completed_activities \(type=\? AND course_id=\? AND status=\?\)/);
});

test("a piece's activities are found in the index of piece lists", async () => {
  const pieceId = WORKED_NOTEBOOK.piece[0]!.id;
  const plan = await explainQueries((reader) =>
    selectActivitiesWithPiece(reader, { courseId, pieceId }),
  );
  expect(plan).toMatch(/INDEX activity_pieces \(course_id=\?\)/);
});
