import { act, screen } from "@testing-library/react-native";
import axios from "axios";

import { createCompanionClient } from "../../dev/createCompanionClient";
import { selectRecords } from "../../src/database/selectRecords";
import { buildShareCode } from "../../src/models/shareCode";
import { createFakeServices } from "../fakes/createFakeServices";
import { createTestDevice } from "../support/createTestDevice";
import { buildTestStudent } from "../support/recordBuilders";
import { renderApp } from "../support/renderApp";
import { setUpStandInApi } from "../support/standInApi";

const getApi = setUpStandInApi();
const student = buildTestStudent();
const shareCode = buildShareCode(student.personId);

async function openInboxAfterQuestion() {
  const services = createFakeServices({ apiUrl: getApi().url });
  const records = { student: [student], shareCode: [shareCode] };
  await createTestDevice(getApi(), { records, services });
  const response = await axios.post<{ id: string }>(`${getApi().url}/stand-in/questions`, {
    shareCode: shareCode.code,
    text: "Should I play the repeat?",
  });
  const app = await renderApp({ records: null, services });
  await app.openTab("More");
  await app.press(/^Inbox/);
  return { app, questionId: response.data.id };
}

test("a question from the stand-in appears unread in the Inbox", async () => {
  await openInboxAfterQuestion();

  expect(
    await screen.findByRole("button", { name: /^Unread · Lucía Ferrer .*play the repeat/ }),
  ).toBeOnTheScreen();
});

test("the reply is saved at once, marks the question read and is sent when online", async () => {
  const { app, questionId } = await openInboxAfterQuestion();
  await app.press(/play the repeat/);
  act(() => app.services.connectivity.setOnline(false));

  await app.user.paste(await screen.findByLabelText("Your reply"), "Yes, both times.");
  await app.press("Send reply");

  expect(await screen.findByText("Saved, waiting to send")).toBeOnTheScreen();
  const items = await app.getNotebook().read((reader) => selectRecords(reader, "sharedItem"));
  expect(items).toMatchObject([{ reply: "Yes, both times.", read: true }]);

  act(() => app.services.connectivity.setOnline(true));

  expect(await screen.findByText("Reply sent")).toBeOnTheScreen();
  const companion = createCompanionClient(getApi().url, shareCode.code);
  expect(await companion.getReply(questionId)).toBe("Yes, both times.");
});
