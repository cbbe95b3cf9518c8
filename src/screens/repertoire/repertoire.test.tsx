import { fireEvent, screen } from "@testing-library/react-native";

import { buildFakePdf } from "../../../test/support/pdfSamples";
import {
  buildTestActivity,
  buildTestSlot,
  buildTestStudent,
} from "../../../test/support/recordBuilders";
import { renderApp, type RenderedApp } from "../../../test/support/renderApp";
import { buildTestAssignment } from "../../../test/support/repertoireRecords";
import { selectRecords } from "../../database/selectRecords";
import type { EntityType } from "../../models/entities";
import { buildPiece } from "../../models/piece";

const humoresque = buildPiece({ title: "Humoresque", composer: "Dvořák", instrument: "Violin" });
const gavotte = buildPiece({ title: "Gavotte", composer: "Gossec", instrument: "Violin" });
const swan = buildPiece({ title: "The Swan", composer: "Saint-Saëns", instrument: "Cello" });
const lucia = buildTestStudent({ classSlots: [buildTestSlot()] });
const records = {
  piece: [humoresque, gavotte, swan],
  student: [lucia],
  assignment: [buildTestAssignment(humoresque, { studentId: lucia.id })],
};

function readRecords<Type extends EntityType>(app: RenderedApp, type: Type) {
  return app.getNotebook().read((reader) => selectRecords(reader, type));
}

async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function openNewPiece() {
  const app = await renderApp({ records });
  await app.openTab("Repertoire");
  await screen.findByText("3 pieces");
  await app.press("Add");
  await enterText("Title", "Syrinx");
  return app;
}

test("a filter shows its counts and combines with the search", async () => {
  const app = await renderApp({ records });
  await app.openTab("Repertoire");

  await app.press("Instrument");
  expect(await screen.findByRole("radio", { name: "Violin" })).toHaveTextContent(/Violin2/);
  await app.press("Violin", "radio");
  await enterText("Title or composer", "dvorak");

  expect(await screen.findByText("1 of 3 pieces")).toBeOnTheScreen();
  expect(screen.getByText("Humoresque")).toBeOnTheScreen();
});

test("a link without http or https is refused under its field", async () => {
  const app = await openNewPiece();
  await app.press("Add link");
  await enterText("Link 1", "imslp.org");

  await app.press("Save");

  expect(await screen.findByText(/starts with http/)).toBeOnTheScreen();
  expect(await readRecords(app, "piece")).toHaveLength(3);
});

test("a file that is not a PDF is refused at once, and the attached one stays", async () => {
  const app = await openNewPiece();
  app.services.documentPicker.enqueueFile("Syrinx.pdf", buildFakePdf(2));
  app.services.documentPicker.enqueueFile("notes.txt", "Breathe in bar 8");
  await app.press("Attach PDF");

  await app.press("Replace PDF");

  expect(await screen.findByText(/“notes.txt” is not a PDF/)).toBeOnTheScreen();
  expect(screen.getByText("Syrinx.pdf")).toBeOnTheScreen();
});

test("deleting a piece first says what it is removed from", async () => {
  const app = await renderApp({ records });
  await app.openTab("Repertoire");
  await app.press(/Humoresque/);

  await app.press("Delete piece");
  expect(await screen.findByText(/repertoire of 1 student or group/)).toBeOnTheScreen();
  await app.press("Delete");

  expect(await screen.findByText("2 pieces")).toBeOnTheScreen();
});

describe("on a student's page", () => {
  async function openStudent() {
    const app = await renderApp({ records });
    await app.openTab("Students");
    await app.press(/Lucía Ferrer/);
    return app;
  }

  test("a piece created on the spot is assigned", async () => {
    const app = await openStudent();
    await app.press("Assign");
    await enterText("Title or composer", "Csárdás");
    await app.press("Create piece");
    await enterText("Composer", "Monti");
    await app.press("Create piece");

    await app.press("Done");

    expect(await screen.findByText("Monti · since January")).toBeOnTheScreen();
  });

  test("opening a piece reads no other piece from the database", async () => {
    const app = await openStudent();
    const readSpy = jest.spyOn(app.getNotebook(), "read");

    await app.press(/^Humoresque/);

    await screen.findByRole("heading", { name: "Humoresque" });
    const results = await Promise.all(readSpy.mock.results.map(({ value }) => value as unknown));
    expect(JSON.stringify(results)).not.toContain(swan.title);
  });

  test("a piece moves from learning to ready", async () => {
    const app = await openStudent();

    await app.press("Learning, change the status of Humoresque");
    await app.press("Ready", "radio");

    expect(await screen.findByRole("button", { name: /^Ready, change/ })).toBeOnTheScreen();
  });

  test("Undo restores a removed assignment", async () => {
    const app = await openStudent();
    await app.press("Learning, change the status of Humoresque");
    await app.press("Remove assignment");
    await screen.findByText("No pieces in progress.");

    await app.press("Undo");

    expect(await screen.findByText("Dvořák · since October")).toBeOnTheScreen();
  });
});

test("Home shows the pieces in progress on the next class", async () => {
  await renderApp({ records });

  expect(await screen.findByText("Dvořák, Humoresque")).toBeOnTheScreen();
});

test("the activity editor offers the student's current pieces first", async () => {
  const app = await renderApp({ records });
  await app.press(/Dvořák, Humoresque/);
  await app.press("Edit");

  await app.press("Add pieces");
  await screen.findByText("In progress");
  await app.user.press(screen.getAllByRole("checkbox")[0]!);
  await app.press("Done");

  expect(
    await screen.findByRole("button", { name: "Remove Dvořák, Humoresque" }),
  ).toBeOnTheScreen();
});

test("completing a recital offers to mark its pieces performed", async () => {
  const recital = buildTestActivity({
    type: "recital",
    studentId: lucia.id,
    pieceIds: [humoresque.id],
  });
  const student = [{ ...lucia, classSlots: [] }];
  const app = await renderApp({ records: { ...records, student, activity: [recital] } });

  await app.press("Complete");
  await app.press("Mark pieces as performed");

  await screen.findByText("Marked as performed");
  expect(await readRecords(app, "assignment")).toMatchObject([{ status: "performed" }]);
});
