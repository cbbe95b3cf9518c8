import { buildPiece } from "./piece";
import {
  buildPieceEntries,
  countAttributeValues,
  createPieceMatcher,
  type PieceFilters,
  type PieceSort,
  sortPieceEntries,
} from "./pieceList";

const entries = buildPieceEntries(
  [
    buildPiece({
      title: "Étude No. 10",
      composer: "Kreutzer",
      instrument: "violin",
      difficulty: 4,
    }),
    buildPiece({ title: "Humoresque", composer: "Dvořák", instrument: "Violin", difficulty: 2 }),
    buildPiece({ title: "Étude No. 2", composer: "Kreutzer", instrument: "Violin", difficulty: 2 }),
    buildPiece({ title: "Silent Woods", composer: "Dvorak", instrument: "Cello", difficulty: 4 }),
    buildPiece({ title: "Greensleeves" }),
  ],
  "en",
);

function findTitles(searchText: string, filters?: PieceFilters): string[] {
  return entries.filter(createPieceMatcher(searchText, filters)).map(({ piece }) => piece.title);
}

function listSectionTitles(sort: PieceSort): string[][] {
  return sortPieceEntries(entries, sort, "en").map(({ items }) =>
    items.map(({ piece }) => piece.title),
  );
}

test("search ignores case, accents and word order", () => {
  expect(findTitles("humor dvorak")).toEqual(["Humoresque"]);
});

test("filters combine with each other and with the search", () => {
  expect(findTitles("etude", { instrument: "Violin", difficulty: "4" })).toEqual(["Étude No. 10"]);
});

test("the empty value finds the pieces without that attribute", () => {
  expect(findTitles("", { difficulty: "" })).toEqual(["Greensleeves"]);
});

test("values that differ only in case are counted together, and the empty one comes last", () => {
  expect(countAttributeValues(entries, "instrument", "en")).toEqual([
    { value: "Cello", count: 1 },
    { value: "Violin", count: 3 },
    { value: "", count: 1 },
  ]);
});

test("a composer's section holds every spelling, with titles in numeric order", () => {
  expect(listSectionTitles("composer")).toEqual([
    ["Humoresque", "Silent Woods"],
    ["Étude No. 2", "Étude No. 10"],
    ["Greensleeves"],
  ]);
});

test("difficulty sorts from easy to hard, then the pieces without one", () => {
  expect(listSectionTitles("difficulty")).toEqual([
    ["Étude No. 2", "Humoresque"],
    ["Étude No. 10", "Silent Woods"],
    ["Greensleeves"],
  ]);
});
