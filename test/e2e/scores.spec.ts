import { readFile } from "node:fs/promises";

import { buildPiece } from "../../src/models/piece";
import type { AppDriver } from "./support/AppDriver";
import { choosePdfFile, printScorePdf } from "./support/scorePdf";
import { expect, test } from "./support/serverFixtures";
import { createRemoteDevice, signInFreshInstall } from "./support/signInSteps";

/** The drawn page as a data URL; empty while there is none or it is blank. */
function readCanvas(app: AppDriver): Promise<string> {
  return app.page.locator("canvas").evaluate((canvas: HTMLCanvasElement) => {
    const { data } = canvas.getContext("2d")!.getImageData(0, 0, canvas.width, canvas.height);
    return data.some((channel) => channel < 128) ? canvas.toDataURL() : "";
  });
}

test("a PDF attached on one profile opens on a second one", async ({
  app,
  secondApp,
  server,
  browser,
}) => {
  const pdf = await printScorePdf(browser, 5);
  await createRemoteDevice(server, {});
  await signInFreshInstall(app, server);

  await app.openTab("repertoire");
  await app.press("Add");
  await app.fill("Title", "Humoresque");
  await app.fill("Composer", "Dvořák");
  await choosePdfFile(app, "Attach PDF", { name: "scan-0042.pdf", buffer: pdf });
  await app.waitForText("scan-0042.pdf");
  const upload = app.page.waitForResponse((response) => response.request().method() === "PUT");
  await app.press("Save");
  expect((await upload).ok()).toBe(true);

  await signInFreshInstall(secondApp, server);
  await secondApp.openTab("repertoire");
  await secondApp.press("Humoresque");
  await secondApp.waitForText("Not downloaded yet");

  await test.step("offline, it opens by itself once the connection returns", async () => {
    await secondApp.setOffline(true);
    await secondApp.waitForText("Offline, changes saved");
    await secondApp.press("Open PDF");
    await secondApp.waitForText("Score not downloaded yet");
    await secondApp.setOffline(false);
    await secondApp.waitForText("1 / 5");
  });

  await test.step("each page is drawn, and the last one viewed is remembered", async () => {
    await expect.poll(() => readCanvas(secondApp)).not.toBe("");
    const firstPage = await readCanvas(secondApp);
    await secondApp.press("Next page");
    await expect.poll(async () => (await readCanvas(secondApp)) !== firstPage).toBe(true);
    await secondApp.reload();
    await secondApp.waitForText("2 / 5");
  });

  await test.step("sharing hands over the same bytes under a readable name", async () => {
    const downloadEvent = secondApp.page.waitForEvent("download");
    await secondApp.press("Share PDF");
    const download = await downloadEvent;
    expect(download.suggestedFilename()).toBe("Dvořák, Humoresque.pdf");
    expect((await readFile(await download.path())).equals(pdf)).toBe(true);
  });
});

test("a PDF link opens in the viewer", async ({ app, browser }) => {
  const link = "https://scores.example.org/humoresque.pdf";
  const piece = buildPiece({ title: "Humoresque", links: [link] });
  const body = await printScorePdf(browser, 3);
  await app.page.route(link, (route) => route.fulfill({ body }));
  await app.open({ records: { piece: [piece] }, path: `repertoire/${piece.id}` });

  await app.press("scores.example.org");

  await app.waitForText("1 / 3");
  await expect.poll(() => readCanvas(app)).not.toBe("");
});
