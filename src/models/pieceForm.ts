import { uniq } from "es-toolkit";
import { z } from "zod";

import { optionalLinkSchema } from "./fields";
import { type Piece, pieceSchema } from "./piece";
import { normalizeSearchText } from "./search";

/** Each link is an object because a field array needs one. Blank and repeated links are dropped. */
export const pieceFormSchema = pieceSchema.extend({
  links: z
    .array(z.object({ url: optionalLinkSchema }))
    .transform((links) => uniq(links.map(({ url }) => url).filter(Boolean))),
});
export type PieceFormValues = z.input<typeof pieceFormSchema>;

export function toPieceFormValues(piece: Piece): PieceFormValues {
  return { ...piece, links: piece.links.map((url) => ({ url })) };
}

/** Equal for two pieces whose title and composer differ only in case and accents. */
export function getPieceKey({ title, composer }: Pick<Piece, "title" | "composer">): string {
  return normalizeSearchText(`${composer.trim()}\n${title.trim()}`);
}
