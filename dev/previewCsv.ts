import { readFileSync } from "node:fs";
import { resolve } from "node:path";
import { parseArgs } from "node:util";

import { z } from "zod";

import { LANGUAGES } from "../src/models/deviceSettings";
import { IMPORT_ENTITIES } from "../src/services/csv/import/importFields";
import { buildCsvPreview } from "./buildCsvPreview";

const USAGE = `Usage: npm run --silent csv:preview -- FILE [--entity ${IMPORT_ENTITIES.join("|")}] [--language ${LANGUAGES.join("|")}]`;

const argumentsSchema = z.object({
  positionals: z.tuple([z.string()], "Expected exactly one FILE"),
  values: z.object({ entity: z.enum(IMPORT_ENTITIES), language: z.enum(LANGUAGES) }),
});

try {
  const { positionals, values } = argumentsSchema.parse(
    parseArgs({
      allowPositionals: true,
      options: {
        entity: { type: "string", default: "students" },
        language: { type: "string", default: "en" },
      },
    }),
  );
  // npm runs scripts in the package's directory and passes the caller's as INIT_CWD.
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? "", positionals[0]));
  console.log(JSON.stringify(buildCsvPreview(bytes, values.entity, values.language), null, 2));
} catch (error) {
  console.error(
    `${error instanceof z.ZodError ? z.prettifyError(error) : String(error)}\n${USAGE}`,
  );
  process.exitCode = 1;
}
