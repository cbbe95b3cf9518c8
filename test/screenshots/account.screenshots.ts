import { mergeTests } from "@playwright/test";

import { createId } from "../../src/models/ids";
import { createRecord, deleteRecord, updateRecord } from "../../src/models/recordChange";
import { DEMO } from "../e2e/support/demoNotebook";
import { test as serverTest } from "../e2e/support/serverFixtures";
import {
  createRemoteDevice,
  enterEmailAndCode,
  enterRecoveryKey,
} from "../e2e/support/signInSteps";
import { TEST_EMAIL } from "../support/createTestDevice";
import {
  buildTestActivity,
  buildTestSlot,
  buildTestStudent,
  COURSE,
} from "../support/recordBuilders";
import { test as screenshotTest } from "./support/fixtures";

const test = mergeTests(screenshotTest, serverTest);

test("long code", async ({ app, capture, server }) => {
  const { t } = app;
  for (let attempt = 0; attempt < 20; attempt++) {
    const data = { email: TEST_EMAIL, code: "000000" };
    await app.page.request.post(`${server.url}/auth/verify`, { data });
  }
  await app.open({ apiUrl: server.url });
  await app.press(t("account.haveNotebook"));
  await app.fill(t("common.email"), TEST_EMAIL);
  await app.press(t("account.sendCode"));
  const code = await server.readSignInCode(TEST_EMAIL);
  await app.fill(t("account.codeLabel"), code.slice(0, 8));
  await capture("long code");
  await app.fill(t("account.codeLabel"), code);
  await app.waitForText(t("account.noNotebook.title"));
});

test("first sign-in", async ({ app, capture, server }) => {
  const { t } = app;
  await app.open({ notebook: "demo", apiUrl: server.url });
  await app.waitForText(t("account.signInToSync"));
  await capture("home offer");
  await app.goTo("settings/sync");
  await capture("signed out");
  await app.press(t("account.signInToSync"));
  await app.fill(t("common.email"), TEST_EMAIL);
  await capture("email");
  await app.press(t("account.sendCode"));
  const code = await server.readSignInCode(TEST_EMAIL);
  await app.fill(t("account.codeLabel"), code === "000000" ? "111111" : "000000");
  await app.waitForText(t("account.errors.invalidCode"));
  await capture("wrong code");
  await app.fill(t("account.codeLabel"), code);
  await app.press(t("account.key.isSaved"), "switch");
  await capture("save key");
  await app.press(t("common.continue"));
  await app.waitForText(t("sync.syncedJustNow"));
  await app.press(t("account.key.title"));
  await capture("show key");
  await app.press(t("common.close"));
  await app.press(t("account.delete"));
  await capture("delete account");
  await app.press(t("common.cancel"));
  await app.press(t("account.signOut"));
  await app.press(t("account.signOut"));
  await app.press(t("account.signInToSync"));
  await enterEmailAndCode(app, server, "other@example.org");
  await app.waitForText(t("account.otherAccount.title"));
  await capture("other account");
});

test("new device", async ({ app, capture, server, page }) => {
  const { t } = app;
  await createRemoteDevice(server, DEMO);
  await app.open({ apiUrl: server.url });
  await app.press(t("account.haveNotebook"));
  await enterEmailAndCode(app, server, "other@example.org");
  await app.waitForText(t("account.noNotebook.title"));
  await capture("no notebook");
  await app.press(t("account.changeEmail"));
  await enterEmailAndCode(app, server);
  await app.press(t("account.key.lost"));
  await capture("lost key");
  await app.press(t("account.lostKey.confirm"));
  await enterRecoveryKey(app, "7Q2M-X9KD");
  await capture("enter key");

  let interruptDownload = () => {};
  await page.route("**/sync?since=*", (route) => {
    interruptDownload = () => void route.abort();
  });
  await enterRecoveryKey(app);
  await app.waitForText(/1[.,\s]?000/);
  await capture("first download");
  await page.route("**/sync?since=*", (route) => route.abort());
  interruptDownload();
  await app.waitForText(t("sync.downloadInterrupted"));
  await capture("interrupted download");
});

test("system calendar without a connection", async ({ app, capture, server, page }) => {
  const { t } = app;
  const records = { student: [buildTestStudent({ classSlots: [buildTestSlot()] })] };
  await createRemoteDevice(server, records);
  await app.open({ records, apiUrl: server.url, deviceSettings: { calendarSync: true } });
  await app.press(t("account.signInToSync"));
  await enterEmailAndCode(app, server);
  await enterRecoveryKey(app);
  await app.openTab("more");
  await app.press(t("settings.title"));
  await app.press(t("systemCalendar.title"));
  await app.findControl(t("systemCalendar.updateNow"));
  await app.setOffline(true);
  // Another device may have removed the event, so only a sync can decide whether to restore it.
  await page.evaluate(() => {
    const { account } = window.standIns.calendarSync;
    account.events.delete(account.listEvents().at(-1)!.id);
  });
  await app.press(t("systemCalendar.updateNow"));
  await app.waitForText(t("systemCalendar.waitingForSync"));
  await capture("calendar waits for a sync");
});

test("conflicts", async ({ app, capture, server }) => {
  const { t } = app;
  const student = buildTestStudent({ instrument: "Violin", classSlots: [buildTestSlot()] });
  const removed = buildTestStudent({ firstName: "Noah", lastName: "Weber", instrument: "Cello" });
  const activity = buildTestActivity({ studentId: student.id });
  const records = { student: [student, removed], activity: [activity] };
  const tablet = await createRemoteDevice(server, records);
  await tablet.write(
    updateRecord("activity", activity.id, { tasks: "Kreutzer No. 12, first page" }),
    updateRecord("student", student.id, { classSlots: [] }),
    deleteRecord("student", removed.id),
    createRecord("course", { ...COURSE, id: createId(), name: "Conservatory 2026–27" }),
  );
  await tablet.sync();
  const changes = [
    updateRecord("student", removed.id, { level: "Grade 4" }),
    updateRecord("student", student.id, {
      classSlots: student.classSlots.map((slot) => ({ ...slot, room: "Room 12" })),
    }),
    updateRecord("activity", activity.id, { tasks: "Bars 16–34 slowly, with the metronome" }),
  ];
  await app.open({ records, changes, apiUrl: server.url });
  await app.press(t("account.signInToSync"));
  await enterEmailAndCode(app, server);
  await enterRecoveryKey(app);
  await app.waitForText(t("sync.courses.title"));
  await capture("home notices");
  await app.goTo("settings/sync");
  await app.waitForText(t("account.devices.current"));
  await capture("status");
  await app.press(t("sync.replaced.title"));
  await capture("replaced edits");
  await app.press(t("sync.replaced.dismissAll"));
  await app.press(t("sync.dismiss"));
  await capture("no replaced edits");
  await app.press(t("common.back"));
  await app.setOffline(true);
  await app.press(t("sync.syncNow"));
  await app.waitForText(t("sync.failure.unreachable"));
  await capture("status offline");
});
