import { expect, type Locator, type Page } from "@playwright/test";
import { escapeRegExp } from "es-toolkit";
import type { TFunction } from "i18next";

import type { LaunchOptions } from "../../../dev/launchOptions";
import { listCreations, type RecordsByType } from "../../../dev/notebooks/storeNotebook";
import { i18n } from "../../../src/translations/i18n";
import { resolveLanguage } from "../../../src/translations/languages";
import { TEST_NOW } from "../../support/clock";
import { COURSE } from "../../support/recordBuilders";
import { EMPTY_API_PATH, getPreviewUrl } from "./servePreview";
import { shiftClock } from "./shiftClock";

const LAUNCH_TIMEOUT_MS = 90_000;

type Role = Parameters<Page["getByRole"]>[0];
type TabName = "home" | "students" | "groups" | "repertoire" | "calendar" | "more";

/** Without `notebook` and `records` the app is a fresh install and opens onboarding. */
export interface OpenOptions extends LaunchOptions {
  /** Added to `notebook`, or stored with `COURSE` when there is none. */
  records?: RecordsByType;
  /** A route's path, such as "settings". Home by default. */
  path?: string;
  /** An ISO date-time with an offset, from which the clock runs on. */
  now?: string;
  timeoutMs?: number;
}

/** Merges `options` into the launch options of every later load of `page`. */
export async function addLaunchOptions(page: Page, options: LaunchOptions): Promise<void> {
  await page.addInitScript(
    `window.launchOptions = { ...window.launchOptions, ...${JSON.stringify(options)} };`,
  );
}

/** Operates the browser preview as a teacher would. */
export class AppDriver {
  /** Translates into the browser's language, so that the same steps run in every language. */
  readonly t: TFunction;
  private readonly pageErrors: string[] = [];

  constructor(
    readonly page: Page,
    locale = "en",
    private readonly baseUrl = getPreviewUrl(),
  ) {
    this.t = i18n.getFixedT(resolveLanguage([locale]));
    page.on("pageerror", (error) => this.pageErrors.push(error.stack ?? error.message));
    // React reports an error that a boundary caught only on the console.
    page.on("console", (message) => {
      const isReported = message.type() === "error" && !message.text().startsWith("Failed to load");
      if (isReported) console.error(`Browser console: ${message.text().slice(0, 600)}`);
    });
  }

  /** Launches the app. Call it once for each page; use `goTo` or `reload` afterwards. */
  async open({ records, path, now = TEST_NOW, timeoutMs, ...options }: OpenOptions = {}) {
    const launchOptions = { apiUrl: `${this.baseUrl}${EMPTY_API_PATH}`, ...options };
    if (records) {
      const creations = listCreations(
        options.notebook ? records : { course: [COURSE], ...records },
      );
      launchOptions.changes = [...creations, ...(options.changes ?? [])];
    }
    await shiftClock(this.page, now);
    await addLaunchOptions(this.page, launchOptions);
    await this.goTo(path ?? "", timeoutMs);
  }

  /** Loads the app again, at a route's `path`. */
  async goTo(path: string, timeoutMs = LAUNCH_TIMEOUT_MS) {
    await this.page.goto(new URL(path, this.baseUrl).href);
    await this.waitUntilLaunched(timeoutMs);
  }

  async reload() {
    await this.page.reload();
    await this.waitUntilLaunched(LAUNCH_TIMEOUT_MS);
  }

  /**
   * Finds a control of the front screen or sheet. An exact name is preferred; otherwise `name` may
   * be part of a longer one, as a row's title is.
   */
  async findControl(name: string | RegExp, role: Role = "button"): Promise<Locator> {
    const sheets = this.page.locator("[aria-modal=true]");
    const scope = (await sheets.count()) > 0 ? sheets.last() : this.page;
    await this.page.getByRole(role, { name }).first().waitFor();
    const candidates = [
      scope.getByRole(role, { name, exact: true }),
      scope.getByRole(role, { name }),
    ];
    for (const candidate of candidates) {
      if ((await candidate.count()) > 0) return candidate.first();
    }
    return this.page.getByRole(role, { name }).first();
  }

  async press(name: string | RegExp, role: Role = "button") {
    await (await this.findControl(name, role)).click();
  }

  async fill(label: string | RegExp, text: string) {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
  }

  async openTab(tabName: TabName) {
    await this.press(new RegExp(`^${escapeRegExp(this.t(`common.tabs.${tabName}`))}`), "tab");
  }

  async waitForText(text: string | RegExp) {
    await expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  async setOffline(isOffline: boolean) {
    await this.page.context().setOffline(isOffline);
  }

  assertNoPageErrors() {
    expect(this.pageErrors, "Uncaught errors in the page").toEqual([]);
  }

  private async waitUntilLaunched(timeoutMs: number) {
    const firstText = this.page.locator("#root [dir=auto]").first();
    await Promise.race([
      firstText.waitFor({ state: "attached", timeout: timeoutMs }),
      this.page.waitForEvent("pageerror", { timeout: 0 }).then(() => this.assertNoPageErrors()),
    ]);
  }
}
