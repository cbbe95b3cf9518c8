import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import generateTypes, { astToString } from "openapi-typescript";
import { format, resolveConfig } from "prettier";
import { buildOpenApiDocument } from "./openapi/document";

const DOCUMENT_PATH = path.join(__dirname, "../openapi.json");
const TYPES_PATH = path.join(__dirname, "../../src/services/api/generated/schema.d.ts");
const TYPES_HEADER =
  "// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n";

async function writeFormattedFile(filepath: string, source: string): Promise<void> {
  await mkdir(path.dirname(filepath), { recursive: true });
  await writeFile(filepath, await format(source, { ...(await resolveConfig(filepath)), filepath }));
}

async function generateApi(): Promise<void> {
  const document = JSON.stringify(buildOpenApiDocument());
  await writeFormattedFile(DOCUMENT_PATH, document);
  await writeFormattedFile(TYPES_PATH, TYPES_HEADER + astToString(await generateTypes(document)));
}

void generateApi();
