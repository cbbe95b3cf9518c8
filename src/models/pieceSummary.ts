import type { Piece } from "./piece";

/** What an assignment or activity shows of a piece. A deleted piece keeps its title and composer. */
export interface PieceSummary extends Pick<Piece, "id" | "title" | "composer" | "pdfRef"> {
  isDeleted: boolean;
}

/** "Bruch, Violin Concerto No. 1" */
export function getPieceLabel({ title, composer }: Pick<Piece, "title" | "composer">): string {
  return composer ? `${composer}, ${title}` : title;
}
