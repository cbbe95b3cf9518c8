import path from "node:path";

export const REPOSITORY_ROOT = path.resolve(__dirname, "../../..");
export const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, "output");
export const BUILD_DIRECTORY = path.join(REPOSITORY_ROOT, "dist");
