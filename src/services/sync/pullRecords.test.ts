import { range } from "es-toolkit";

import { createDevicePair } from "../../../test/support/createTestDevice";
import { buildTestStudent, COURSE } from "../../../test/support/recordBuilders";
import { interceptOnce, setUpStandInApi } from "../../../test/support/standInApi";
import { selectSyncNotices } from "../../database/sync/syncNotices";
import { createRecord, updateRecord } from "../../models/recordChange";

const getApi = setUpStandInApi();
const student = buildTestStudent();

const createPair = () => createDevicePair(getApi(), { student: [student] });

test("a new device downloads a notebook of several pages", async () => {
  const students = range(10_100).map(() => buildTestStudent());

  const { phone, tablet } = await createDevicePair(getApi(), { student: students });

  expect((await tablet.notebook.read(selectSyncNotices)).openCourses).toEqual([
    { course: COURSE, studentCount: 10_100 },
  ]);
  expect([await phone.getPendingCount(), await tablet.getPendingCount()]).toEqual([0, 0]);
});

test("a download that fails after its first page keeps that page and resumes", async () => {
  const students = range(4_100).map(() => buildTestStudent());
  const { phone, tablet } = await createPair();
  await phone.write(...students.map((each) => createRecord("student", each)));
  await phone.sync();
  const countStudents = async () =>
    (await tablet.notebook.read(selectSyncNotices)).openCourses[0]?.studentCount;
  let pullCount = 0;
  getApi().setInterceptor((request, response, next) =>
    request.path === "/sync" && ++pullCount === 2 ? response.sendStatus(500) : next(),
  );

  await tablet.trySync();
  const interruptedCount = await countStudents();
  await tablet.sync();

  expect([interruptedCount, await countStudents()]).toEqual([2_001, 4_101]);
});

test("a pull without a response is retried with smaller pages", async () => {
  const { tablet } = await createPair();
  const limits: unknown[] = [];
  getApi().setInterceptor((request, _response, next) => {
    if (request.path !== "/sync") return next();
    limits.push(request.query.limit);
    return limits.length === 1 ? request.socket.destroy() : next();
  });

  await tablet.trySync();
  await tablet.sync();
  await tablet.sync();

  expect(limits).toEqual([undefined, "250", undefined]);
});

test("a device pulls from a server that only responds with JSON", async () => {
  const { phone, tablet } = await createPair();
  await phone.write(updateRecord("student", student.id, { level: "3" }));
  await phone.sync();
  interceptOnce(getApi(), "GET /sync", (request, _response, next) => {
    request.headers.accept = "application/json";
    next();
  });

  await tablet.sync();

  expect(await tablet.getRecord("student", student.id)).toMatchObject({ level: "3" });
});

test.each([
  ["a captive portal's page", 200, "html", "unreachable"],
  ["a proxy's malformed error", 502, "json", "server"],
])("%s in response to a pull is a failure", async (_name, status, mediaType, failure) => {
  const { phone } = await createPair();
  interceptOnce(getApi(), "GET /sync", (_request, response) =>
    response.status(status).type(mediaType).send("<html></html>"),
  );

  await phone.trySync();

  expect(phone.engine.state.getValue().failure).toBe(failure);
});
