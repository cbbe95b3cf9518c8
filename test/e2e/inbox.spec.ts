import { createCompanionClient } from "../../dev/createCompanionClient";
import { buildTestStudent } from "../support/recordBuilders";
import { expect, test } from "./support/serverFixtures";
import { createRemoteDevice, signInFreshInstall } from "./support/signInSteps";

const QUESTION = '<img src=x onerror="throw 1"> Should I play the repeat?';

test("a companion app's question reaches the Inbox and gets its reply", async ({ app, server }) => {
  await createRemoteDevice(server, { student: [buildTestStudent()] });
  await signInFreshInstall(app, server);
  await app.openTab("students");
  await app.press("Lucía Ferrer");
  await app.press("Shared sessions", "tab");
  await app.press("Create code");
  const shareCode = await app.page.getByText(/^(\w{4}-){3}\w{4}$/).innerText();
  const companion = createCompanionClient(server.url, shareCode);

  const questionId = await companion.postItem("question", { text: QUESTION });
  await app.goTo("inbox");
  await app.waitForText(QUESTION);
  await app.press(/play the repeat/);
  await app.fill("Your reply", "Yes, both times.");
  await app.press("Send reply");
  await app.waitForText("Reply sent");

  expect(await companion.getReply(questionId)).toBe("Yes, both times.");
});
