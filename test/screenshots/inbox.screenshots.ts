import { mergeTests } from "@playwright/test";

import { createCompanionClient } from "../../dev/createCompanionClient";
import { createId } from "../../src/models/ids";
import { buildShareCode } from "../../src/models/shareCode";
import { DEMO } from "../e2e/support/demoNotebook";
import { test as serverTest } from "../e2e/support/serverFixtures";
import { createRemoteDevice, signInFreshInstall } from "../e2e/support/signInSteps";
import { buildTestStudent } from "../support/recordBuilders";
import { test as screenshotTest } from "./support/fixtures";

const test = mergeTests(screenshotTest, serverTest);

test("without an account", async ({ app, capture, fontScale }) => {
  const { t, page } = app;
  await app.open({ notebook: "demo" });
  await (await app.findControl(t("inbox.open"))).scrollIntoViewIfNeeded();
  await capture("home");
  await app.openTab("more");
  await capture("more");
  await app.press(t("more.inbox"));
  await app.waitForText(t("inbox.signedOut"));
  await capture("inbox");
  await app.press(/Which fingering/);
  await app.fill(t("inbox.reply.label"), "Stay in third position and extend the fourth finger.");
  await capture("question");
  await app.press(t("inbox.reply.send"));
  await app.waitForText(t("inbox.reply.signedOut"));
  await capture("reply pending");
  await app.goTo("inbox");
  await app.press(/First movement with piano/);
  await app.waitForText(t("inbox.markUnread"));
  await capture("rehearsal");
  await app.press(t("inbox.sessions.title"));
  await app.waitForText(t("inbox.sessions.minutesPerWeek"));
  // With large text the chart is a list of bars, which needs no chart library.
  if (fontScale === 1) await page.locator("svg text").first().waitFor();
  await capture("shared sessions");
  await page.getByText(t("activities.showMore")).scrollIntoViewIfNeeded();
  await capture("history");
  await app.goTo(`students/${DEMO.student[5]!.id}?tab=shared`);
  await app.waitForText(t("inbox.codes.needsAccount"));
  await capture("needs an account");
});

test("an item from outside the course", async ({ app, capture, server }) => {
  const shareCode = buildShareCode(createId());
  await createRemoteDevice(server, { student: [buildTestStudent()], shareCode: [shareCode] });
  await signInFreshInstall(app, server);
  await app.openTab("more");
  await app.waitForText(app.t("sync.syncedJustNow"));
  await createCompanionClient(server.url, shareCode.code).postItem("question", {
    text: "Can I come back in spring?",
  });
  await app.goTo("inbox");
  await app.waitForText(app.t("inbox.outsideCourse"));
  await capture("waiting items");
});

test("signed in", async ({ app, capture, server }) => {
  const { t } = app;
  const noah = buildTestStudent({ firstName: "Noah", lastName: "Weber" });
  const shareCode = buildShareCode(noah.personId);
  await createRemoteDevice(server, { student: [buildTestStudent(), noah], shareCode: [shareCode] });
  await signInFreshInstall(app, server);
  await app.openTab("more");
  await app.press(t("more.inbox"));
  await app.waitForText(t("inbox.emptyTitle"));
  await capture("empty inbox");
  await createCompanionClient(server.url, shareCode.code).postItem("question", {
    text: "Should I play the repeat?",
  });

  await app.press(t("settings.shareCodes"));
  await app.press(t("common.add"));
  await app.press("Lucía Ferrer", "radio");
  await app.waitForText(t("inbox.codes.create"));
  await capture("no code");
  await app.press(t("inbox.codes.create"));
  await app.findControl(t("inbox.codes.qrCode"), "img");
  await capture("code");
  await app.setOffline(true);
  await app.press(t("inbox.codes.revoke"));
  await capture("revoke");
  await app.press(t("inbox.codes.confirmRevoke"));
  await app.waitForText(t("inbox.codes.revokingHint"));
  await capture("revocation pending");
  await app.press(t("common.back"));
  await capture("all codes");

  await app.setOffline(false);
  await app.press(t("common.back"));
  await app.press(/play the repeat/);
  await app.fill(t("inbox.reply.label"), "Yes, both times.");
  await app.press(t("inbox.reply.send"));
  await app.waitForText(t("inbox.replyStatus.sent"));
  await capture("reply sent");
});
