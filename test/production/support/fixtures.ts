import appConfig from "../../../app.json";
import { createTemporaryDatabase, dropDatabase } from "../../../server/dev/database";
import { openMailbox } from "../../../server/test/support/mailbox";
import {
  createProductionEnvironment,
  spawnProductionServer,
  spawnScript,
} from "../../../server/test/support/serverProcess";
import { launchOptions } from "../../e2e/support/browserOptions";
import { expect, test as appTest } from "../../e2e/support/fixtures";
import { getPreviewUrl } from "../../e2e/support/servePreview";

export { expect };

interface ProductionServer {
  url: string;
  /** Waits for the next message over SMTP, which must be addressed to `email`. */
  readSignInCode: (email: string) => Promise<string>;
}

export const test = appTest.extend<object, { server: ProductionServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from it.
    async ({}, provide) => {
      const databaseUrl = await createTemporaryDatabase();
      const mailbox = await openMailbox();
      const environment = {
        ...process.env,
        ...createProductionEnvironment(databaseUrl),
        SMTP_URL: mailbox.url,
        ALLOWED_ORIGINS: getPreviewUrl(),
      };

      async function readSignInCode(email: string) {
        await expect.poll(() => mailbox.messages.length).toBeGreaterThan(0);
        const message = mailbox.messages.shift();
        expect(message?.to).toMatchObject({ text: email });
        return /\d{6}/.exec(message?.text ?? "")?.[0] ?? "";
      }

      try {
        const migration = await spawnScript("dist/commands/migrate.js", environment).result;
        expect(migration).toMatchObject({ exitCode: 0 });
        const server = await spawnProductionServer("dist/index.js", environment);
        await provide({ url: server.url, readSignInCode });
        await server.stop();
      } finally {
        await mailbox.close();
        await dropDatabase(databaseUrl);
      }
    },
    { scope: "worker" },
  ],

  // The API address is compiled into the export. Chromium resolves it to the server's free port,
  // and no other name at all.
  launchOptions: [
    async ({ server }, provide) => {
      const compiledHost = new URL(appConfig.expo.extra.apiUrl).host;
      const rules = [
        `MAP ${compiledHost} ${new URL(server.url).host}`,
        "MAP * ~NOTFOUND",
        "EXCLUDE 127.0.0.1",
      ];
      await provide({ ...launchOptions, args: [`--host-resolver-rules=${rules.join(",")}`] });
    },
    { scope: "worker" },
  ],
});
