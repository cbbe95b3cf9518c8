import { randomUUID } from "node:crypto";
import supertest from "supertest";
import { describe, expect, onTestFinished, test } from "vitest";
import { createTemporaryDatabase, dropDatabase } from "../dev/database";
import { environmentSchema, parseEnvironment } from "../src/config/environment";
import {
  createRecords,
  downloadMedia,
  expectError,
  pullInbox,
  pullRecords,
  pushRecords,
  requestCode,
  sendPush,
  signIn,
  signInWithKey,
} from "./support/client";
import { startDatabaseProxy } from "./support/databaseProxy";
import {
  createProductionEnvironment,
  spawnProductionServer,
  spawnScript,
} from "./support/serverProcess";
import { startSmtpServer } from "./support/smtpServer";
import { startStreamedUpload } from "./support/streamedUpload";
import { countRows, useTestServer } from "./support/testServer";

const server = useTestServer();

async function createDatabaseForTest(): Promise<string> {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

async function startProduction(overrides: NodeJS.ProcessEnv = {}) {
  const environment = { ...createProductionEnvironment(server.databaseUrl), ...overrides };
  const production = await spawnProductionServer("src/index.ts", environment);
  onTestFinished(async () => void (await production.stop()));
  return production;
}

describe("start", () => {
  test("missing settings stop the server with a message that names each", async () => {
    const { exitCode, output } = await spawnScript("src/index.ts", {}).result;
    expect(exitCode).toBe(1);
    expect(output.match(/\w+(?= is missing)/g)).toEqual([
      "DATABASE_URL",
      "SMTP_URL",
      "MAIL_FROM",
      "AUTH_SECRET",
      "ALLOWED_ORIGINS",
      "TRUSTED_PROXY_COUNT",
    ]);
  });

  test.each([
    ["AUTH_SECRET", "short"],
    ["PORT", "70000"],
    ["ALLOWED_ORIGINS", "https://app.example.org/"],
    ["ALLOWED_ORIGINS", "*"],
    ["TRUSTED_PROXY_COUNT", "true"],
    ["SMTP_URL", "mail.example.org"],
  ])("%s=%s is refused", (name, value) => {
    const environment = { ...createProductionEnvironment(server.databaseUrl), [name]: value };
    expect(() => parseEnvironment(environmentSchema, environment)).toThrow(`${name} is invalid`);
  });

  test("a teacher signs in with the code sent over SMTP", async () => {
    const smtp = await startSmtpServer();
    const { url } = await startProduction({ SMTP_URL: smtp.url });
    const getSignInCode = () => /\d{6}/.exec(smtp.messages[0]?.text ?? "")?.[0] ?? "";
    expect((await signIn({ url, getSignInCode })).hasKey).toBe(false);
  });

  test("SIGTERM lets an upload in progress finish, then exits with 0", async () => {
    const production = await startProduction();
    const [device, id] = [await signInWithKey(server), randomUUID()];
    const { upload, status } = startStreamedUpload(production.url, device.token, id);
    upload.write("before ");
    await expect
      .poll(() => countRows(server, "media", device.accountId), { timeout: 30_000 })
      .toBe(1);

    const result = production.stop();
    await production.waitForOutput(/Shutting down/);
    upload.end("after");
    expect([await status, (await result).exitCode]).toEqual([204, 0]);
    expect(String(await downloadMedia(device, id))).toBe("before after");
  });
});

describe("migrate", () => {
  test("each migration is applied once", async () => {
    const environment = { DATABASE_URL: await createDatabaseForTest() };
    const runMigrate = () => spawnScript("src/commands/migrate.ts", environment).result;
    expect((await runMigrate()).output).toMatch(/^Applied 0001_accounts/);
    expect(await runMigrate()).toEqual({ exitCode: 0, output: "The database is up to date\n" });
  });
});

describe("rotate-epoch", () => {
  const runRotateEpoch = () =>
    spawnScript("src/commands/rotateEpoch.ts", { DATABASE_URL: server.databaseUrl }).result;

  test("earlier cursors get 410, and a pull from the start returns every record", async () => {
    const [device, records] = [await signInWithKey(server), createRecords(2)];
    const { cursor } = await pushRecords(device, records);
    const inbox = await pullInbox(device);
    await runRotateEpoch();

    expectError(await device.http.get("/sync").query({ since: cursor }), "epoch_changed");
    expectError(await sendPush(device, cursor, []), "epoch_changed");
    expectError(await device.http.get("/inbox").query({ since: inbox.cursor }), "epoch_changed");
    expect((await pullRecords(device)).records).toEqual(records);
  });

  test("a deletion request in the restored backup is cancelled", async () => {
    const { http, email } = await signIn(server);
    await http.post("/account/deletion-request").expect(202);
    await runRotateEpoch();
    expect((await signIn(server, email)).deletionScheduledAt).toBeNull();
  });

  test("without the command, a cursor ahead of the restored data still gets 410", async () => {
    const device = await signInWithKey(server);
    const { cursor } = await pushRecords(device, createRecords(1));
    await server.pool.query("UPDATE accounts SET record_sequence = 0 WHERE id = $1", [
      device.accountId,
    ]);
    expectError(await sendPush(device, cursor, createRecords(1)), "epoch_changed");
  });
});

describe("dev", () => {
  test("the database is created and migrated, and the sign-in code is printed", async () => {
    const databaseUrl = await createDatabaseForTest();
    await dropDatabase(databaseUrl);
    const dev = spawnScript("dev/index.ts", {
      DATABASE_URL: databaseUrl,
      HOST: "127.0.0.1",
      PORT: "0",
    });
    onTestFinished(async () => void (await dev.stop()));

    const url = await dev.waitForOutput(/listening on (\S+)\n/);
    await supertest(url)
      .get("/health")
      .set("Origin", "http://localhost:8081")
      .expect("Access-Control-Allow-Origin", "http://localhost:8081");
    await requestCode({ url }, "teacher@example.org").expect(204);
    expect(await dev.waitForOutput(/code for teacher@example.org: (.*)\n/)).toMatch(/^\d{6}$/);
  });

  test("an unreachable PostgreSQL gives one line that names DATABASE_URL", async () => {
    const proxy = await startDatabaseProxy(server.databaseUrl);
    proxy.setOnline(false);
    const { output } = await spawnScript("dev/index.ts", { DATABASE_URL: proxy.databaseUrl })
      .result;
    expect(output).toMatch(/^.*DATABASE_URL.*\n$/);
  });
});
