import { type ChildProcessByStdio, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import type { Readable } from "node:stream";

import { expect } from "@playwright/test";

import { REPOSITORY_ROOT } from "./paths";

const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, "server");
const OUTPUT_TIMEOUT_MS = 60_000;

/** The real server, started through its development entry point on a database of its own. */
export class TestServer {
  url = "";
  private readonly unreadLines: string[] = [];
  private readonly child: ChildProcessByStdio<null, Readable, null>;

  constructor(readonly databaseUrl: string) {
    this.child = spawn(process.execPath, ["--import", "tsx", "dev/index.ts"], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DATABASE_URL: this.databaseUrl, HOST: "127.0.0.1", PORT: "0" },
      stdio: ["ignore", "pipe", "inherit"],
    });
    createInterface(this.child.stdout).on("line", (line) => this.unreadLines.push(line));
  }

  async waitUntilListening(): Promise<void> {
    this.url = await this.readLine("Ledgerline server listening on ");
  }

  /** Waits for the next sign-in code that the server sends to `email`. */
  readSignInCode(email: string): Promise<string> {
    return this.readLine(`Sign-in code for ${email}: `);
  }

  async stop(): Promise<void> {
    if (this.child.exitCode === null) {
      this.child.kill("SIGKILL");
      await once(this.child, "exit");
    }
  }

  /** Returns what follows `prefix` in the first unread line of output that starts with it. */
  private async readLine(prefix: string): Promise<string> {
    const findIndex = () => this.unreadLines.findIndex((line) => line.startsWith(prefix));
    await expect
      .poll(findIndex, { message: `Server output "${prefix}"`, timeout: OUTPUT_TIMEOUT_MS })
      .not.toBe(-1);
    return this.unreadLines.splice(findIndex(), 1).join("").slice(prefix.length);
  }
}
