import { buildPiece, type Piece } from "../../../models/piece";
import { InvalidRowError } from "./importErrors";
import { parseDifficulty, parseLinks } from "./parseValues";
import type { RowReader } from "./RowReader";

export function readPiece(row: RowReader): Piece {
  const title = row.readText("title");
  if (!title) throw new InvalidRowError("missingTitle");
  return buildPiece({
    title,
    composer: row.readText("composer"),
    style: row.readText("style"),
    genre: row.readText("genre"),
    instrument: row.readText("instrument"),
    ensemble: row.readText("ensemble"),
    level: row.readText("level"),
    difficulty: row.parseFirstCell("difficulty", parseDifficulty, "invalidDifficulty"),
    links: row.parseLines("links", parseLinks, "invalidLink"),
  });
}
