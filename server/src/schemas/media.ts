import { z } from "zod";
import { idSchema } from "./common";

const mediaSummarySchema = z
  .object({ id: idSchema, byteLength: z.int() })
  .meta({ id: "MediaSummary" });

export type MediaSummary = z.infer<typeof mediaSummarySchema>;

export const mediaListSchema = z
  .object({ media: z.array(mediaSummarySchema) })
  .meta({ id: "MediaList" });
