import { mergeTests } from "@playwright/test";

import { createId } from "../../src/models/ids";
import { buildPiece } from "../../src/models/piece";
import { MAX_SCORE_BYTE_COUNT } from "../../src/services/scores/validateScoreFile";
import { choosePdfFile, printScorePdf } from "../e2e/support/scorePdf";
import { test as serverTest } from "../e2e/support/serverFixtures";
import { createRemoteDevice, signInFreshInstall } from "../e2e/support/signInSteps";
import { DAMAGED_PDF, PROTECTED_PDF } from "../support/pdfSamples";
import { test as screenshotTest } from "./support/fixtures";

const test = mergeTests(screenshotTest, serverTest);

// Answered by `page.route`; no request leaves the browser.
const LINK = "https://scores.example.org/studies.pdf";
const piece = buildPiece({ title: "Six Studies", composer: "Wohlfahrt", links: [LINK] });

test("viewer", async ({ app, browser, capture }) => {
  await app.open({ records: { piece: [piece] }, path: `repertoire/${piece.id}` });
  const buffer = await printScorePdf(browser, 6);
  await choosePdfFile(app, app.t("scores.attach"), { name: "Studies.pdf", buffer });
  await app.waitForText(app.t("scores.open"));
  await capture("attached");
  await app.press(app.t("scores.open"));
  await app.press(app.t("scores.nextPage"));
  await app.page.locator("canvas").waitFor();
  await capture("viewer");
  await app.press(app.t("scores.zoomIn"));
  await app.press(app.t("scores.pagePosition", { pageNumber: 2, pageCount: 6 }));
  await app.fill(app.t("scores.page"), "9");
  await app.press(app.t("scores.go"));
  await capture("go to page");
});

test("unreadable attachments", async ({ app, capture }) => {
  const pieceWithoutFile = { ...piece, pdfRef: createId() };
  await app.open({ records: { piece: [pieceWithoutFile] }, path: `repertoire/${piece.id}/score` });
  await app.waitForText(app.t("scores.problems.notFound.title"));
  await capture("not found");

  for (const [problem, content] of [
    ["damaged", DAMAGED_PDF],
    ["password", PROTECTED_PDF],
  ] as const) {
    await app.press(app.t("repertoire.editTitle"));
    const name = `${problem}.pdf`;
    await choosePdfFile(app, app.t("scores.replace"), { name, buffer: Buffer.from(content) });
    await app.waitForText(name);
    await app.press(app.t("common.save"));
    await app.waitForText(app.t(`scores.problems.${problem}.title`));
    await capture(problem);
  }
});

test("links", async ({ app, page, capture }) => {
  await app.open({ records: { piece: [piece] }, path: `repertoire/${piece.id}` });
  let failDownload = () => Promise.resolve();
  await page.route(LINK, (route) => void (failDownload = () => route.abort()));
  await app.press("scores.example.org");
  await app.waitForText(app.t("scores.downloadTitle"));
  await capture("downloading");

  await failDownload();
  await app.waitForText(app.t("scores.problems.linkFailed.title"));
  await capture("link failed");

  await page.route(LINK, (route) => route.fulfill({ body: "<html>Please wait</html>" }));
  await app.press(app.t("common.retry"));
  await app.waitForText(app.t("scores.problems.notPdf.title"));
  await capture("link to a page");

  const body = Buffer.alloc(MAX_SCORE_BYTE_COUNT + 1);
  await page.route(LINK, (route) => route.fulfill({ body }));
  await app.press(app.t("common.back"));
  await app.press("scores.example.org");
  await app.waitForText(app.t("scores.problems.tooLarge.title"));
  await capture("link too large");

  await page.route(LINK, (route) => route.abort());
  await app.setOffline(true);
  await app.waitForText(app.t("common.offline"));
  await app.press(app.t("common.back"));
  await app.press("scores.example.org");
  await app.waitForText(app.t("scores.problems.offline.title"));
  await capture("offline");
});

test("a score that is only in the account", async ({ app, page, server, capture }) => {
  const pdfRef = createId();
  const scoreUrl = `${server.url}/media/${pdfRef}`;
  await createRemoteDevice(server, { piece: [{ ...piece, pdfRef }] });
  await signInFreshInstall(app, server);
  await app.openTab("repertoire");
  await app.press(piece.title);
  await app.waitForText(app.t("scores.notDownloaded"));
  await capture("not downloaded");

  await page.route(scoreUrl, (route) => route.fulfill({ status: 500 }));
  await app.press(app.t("scores.open"));
  await app.waitForText(app.t("scores.problems.failed.title"));
  await capture("download failed");

  await page.route(scoreUrl, (route) => route.fulfill({ status: 401 }));
  await app.press(app.t("common.retry"));
  // An expired session opens the sign-in screen on top of the viewer.
  await app.press(app.t("common.cancel"));
  await app.waitForText(app.t("scores.problems.signedOut.title"));
  await capture("signed out");
});
