import { spawn } from "node:child_process";
import { once } from "node:events";
import { tmpdir } from "node:os";
import path from "node:path";
import { pathToFileURL } from "node:url";

const SERVER_DIRECTORY = path.join(__dirname, "../..");

export function createProductionEnvironment(databaseUrl: string): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: "smtp://127.0.0.1:0",
    MAIL_FROM: "Ledgerline <sign-in@example.org>",
    AUTH_SECRET: "a-secret-that-only-the-tests-use",
    ALLOWED_ORIGINS: "https://app.example.org",
    TRUSTED_PROXY_COUNT: "0",
    HOST: "127.0.0.1",
    PORT: "0",
  };
}

/** Runs `script`, relative to server/, with only `environment` and outside the reach of `.env`. */
export function spawnScript(script: string, environment: NodeJS.ProcessEnv) {
  const loader = script.endsWith(".ts")
    ? ["--import", pathToFileURL(require.resolve("tsx")).href]
    : [];
  const child = spawn(process.execPath, [...loader, path.join(SERVER_DIRECTORY, script)], {
    cwd: tmpdir(),
    env: environment,
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (text: string) => (output += text));
  }
  const result = once(child, "close").then(() => ({ exitCode: child.exitCode, output }));

  /** Resolves with the first capture group of `pattern`, or the whole match if it has none. */
  async function waitForOutput(pattern: RegExp): Promise<string> {
    for (let hasExited = false; ;) {
      const match = pattern.exec(output);
      if (match) return match[1] ?? match[0];
      if (hasExited) throw new Error(`${script} exited without printing ${pattern}:\n${output}`);
      hasExited = await Promise.race([
        once(child.stdout, "data").then(() => false),
        result.then(() => true),
      ]);
    }
  }

  function stop() {
    child.kill("SIGTERM");
    return result;
  }

  return { pid: child.pid, result, waitForOutput, stop };
}

export async function spawnProductionServer(script: string, environment: NodeJS.ProcessEnv) {
  const server = spawnScript(script, environment);
  return { ...server, url: `http://127.0.0.1:${await server.waitForOutput(/"port":(\d+)/)}` };
}
