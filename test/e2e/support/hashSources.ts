import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { REPOSITORY_ROOT } from "./paths";

/** Hashes the names and contents of the files that match Git `pathspecs`, without test files. */
export function hashSources(pathspecs: string[]): string {
  const fileNames = execFileSync(
    "git",
    ["ls-files", "-z", "--cached", "--others", "--exclude-standard", ...pathspecs, ":!*.test.*"],
    { cwd: REPOSITORY_ROOT, encoding: "utf8" },
  ).split("\0");

  const hash = createHash("sha256");
  for (const fileName of fileNames.filter(Boolean).sort()) {
    const filePath = path.join(REPOSITORY_ROOT, fileName);
    // Git also lists tracked files that were deleted from the working tree.
    if (existsSync(filePath)) hash.update(fileName).update(readFileSync(filePath));
  }
  return hash.digest("hex").slice(0, 16);
}
