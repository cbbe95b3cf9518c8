import { act, screen } from "@testing-library/react-native";

import { buildTestSharedItem } from "../../../test/support/buildTestSharedItem";
import { buildTestStudent } from "../../../test/support/recordBuilders";
import { type RenderedApp, renderApp } from "../../../test/support/renderApp";
import { renderSignedInApp } from "../../../test/support/signedInApp";
import { setUpStandInApi } from "../../../test/support/standInApi";
import { buildShareCode, formatShareCode } from "../../models/shareCode";

const student = buildTestStudent();
const question = buildTestSharedItem(student.id, {
  kind: "question",
  minutes: 0,
  text: "<b>Repeat?</b>",
});
const session = buildTestSharedItem(student.id, {
  date: "2027-01-09",
  minutes: 45,
  pieceTitle: "Sonata",
});
const records = { student: [student], sharedItem: [session, question] };

async function openInbox(app: RenderedApp) {
  await app.openTab("More");
  await app.press(/^Inbox/);
  await screen.findByRole("radio", { name: "Questions" });
}

async function openSharedSessions(app: RenderedApp) {
  await app.openTab("Students");
  await app.press(/^Lucía Ferrer/);
  await app.press("Shared sessions", "tab");
}

describe("Inbox", () => {
  test("unread items show on Home and are counted on More", async () => {
    await renderApp({ records });

    expect(await screen.findByText("<b>Repeat?</b>")).toBeOnTheScreen();
    expect(screen.getByRole("tab", { name: "More, 2" })).toBeOnTheScreen();
  });

  test("a kind filter leaves only that kind", async () => {
    const app = await renderApp({ records });
    await openInbox(app);

    await app.press("Rehearsals", "radio");

    expect(await screen.findByText("Nothing of this kind yet")).toBeOnTheScreen();
  });

  test("after Mark all read nothing is unread", async () => {
    const app = await renderApp({ records });
    await openInbox(app);
    await app.press("Unread (2)", "radio");

    await app.press("Mark all read");

    expect(await screen.findByText("All caught up")).toBeOnTheScreen();
  });

  test("opening a study session marks it read", async () => {
    const app = await renderApp({ records });

    await app.press(/Study session · 45 min · Sonata/);

    expect(await screen.findByRole("button", { name: "Mark unread" })).toBeOnTheScreen();
  });

  test("an unsent reply is still there after a restart", async () => {
    const app = await renderApp({ records });
    await app.press(/Repeat\?/);
    await app.user.paste(await screen.findByLabelText("Your reply"), "Only the");

    await app.restart();
    await app.press(/Repeat\?/);

    expect(await screen.findByDisplayValue("Only the")).toBeOnTheScreen();
  });
});

describe("share code", () => {
  const getApi = setUpStandInApi();

  test("without an account the student's tab says that one is needed", async () => {
    await openSharedSessions(await renderApp({ records: { student: [student] } }));

    expect(await screen.findByText(/^Sharing codes need an account/)).toBeOnTheScreen();
  });

  test("a created code is shown and can be shared", async () => {
    const app = await renderSignedInApp(getApi(), { student: [student] });
    await openSharedSessions(app);

    await app.press("Create code");
    await app.press("Share");

    const [code] = /(\w{4}-){3}\w{4}/.exec(app.services.sharing.sharedTexts[0]!)!;
    expect(screen.getByText(code)).toBeOnTheScreen();
  });

  test("a revocation made offline is shown as pending", async () => {
    const shareCode = buildShareCode(student.personId);
    const app = await renderSignedInApp(getApi(), { student: [student], shareCode: [shareCode] });
    await openSharedSessions(app);
    await app.press(/^Sharing code/);
    await screen.findByText(formatShareCode(shareCode.code));
    act(() => app.services.connectivity.setOnline(false));

    await app.press("Revoke code");
    await app.press("Revoke");

    expect(await screen.findByText("Revocation pending")).toBeOnTheScreen();
  });
});
