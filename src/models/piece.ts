import { z } from "zod";

import { idSchema, linkSchema, requiredTextSchema, textSchema, timestampSchema } from "./fields";
import { createId } from "./ids";

export const pieceSchema = z.object({
  id: idSchema,
  title: requiredTextSchema,
  composer: textSchema,
  style: textSchema,
  genre: textSchema,
  instrument: textSchema,
  ensemble: textSchema,
  level: textSchema,
  difficulty: z.int().min(1).max(5).nullable(),
  links: z.array(linkSchema),
  /** The media id of the attached score. */
  pdfRef: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type Piece = z.infer<typeof pieceSchema>;

export function buildPiece(fields: Partial<Piece> = {}): Piece {
  return {
    id: createId(),
    title: "",
    composer: "",
    style: "",
    genre: "",
    instrument: "",
    ensemble: "",
    level: "",
    difficulty: null,
    links: [],
    pdfRef: null,
    createdAt: Date.now(),
    ...fields,
  };
}
