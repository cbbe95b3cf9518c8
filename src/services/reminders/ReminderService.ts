import { difference, isEqual } from "es-toolkit";

import { CALENDAR_TOPICS } from "../../database/calendarItems";
import type { Notebook } from "../../database/Notebook";
import { selectDeviceSettings, updateDeviceSettings } from "../../database/settings";
import type { AppInfo } from "../../interfaces/AppInfo";
import type { Notifier } from "../../interfaces/Notifier";
import { getFormatter } from "../../translations/formatter";
import { i18n } from "../../translations/i18n";
import { resolveLanguage } from "../../translations/languages";
import { BackgroundTask } from "../BackgroundTask";
import { Observable } from "../Observable";
import { readUpcomingReminders, type Reminder, type UpcomingReminders } from "./upcomingReminders";

const CHANGE_DELAY_MS = 500;
// A desktop window can stay in the foreground until every scheduled reminder has fired.
const REFILL_INTERVAL_MS = 60 * 60_000;
const NO_REMINDERS: UpcomingReminders = { reminders: [], dueIds: [] };

export interface ReminderStatus {
  /** Reminders are on, but the system does not allow notifications. */
  isBlocked: boolean;
  hasFailed: boolean;
  nextFireAt: Date | null;
}

/** Keeps the nearest reminders scheduled while the `areRemindersEnabled` setting is on. */
export class ReminderService {
  readonly status = new Observable<ReminderStatus>({
    isBlocked: false,
    hasFailed: false,
    nextFireAt: null,
  });
  private readonly task = new BackgroundTask((signal) => this.runPass(signal));
  // Empty at launch, so everything is scheduled again: a force stop clears Android's alarms.
  private readonly scheduledReminders = new Map<string, Reminder>();

  constructor(
    private readonly notebook: Notebook,
    private readonly notifier: Notifier,
    private readonly appInfo: Pick<AppInfo, "regionCode">,
  ) {}

  /** Returns the function that stops the service. */
  start(): () => void {
    const unsubscribe = this.notebook.subscribe((topics) => {
      const isAffected =
        topics.has("deviceSettings") || CALENDAR_TOPICS.some((topic) => topics.has(topic));
      if (isAffected) this.task.schedule(CHANGE_DELAY_MS);
    });
    this.handleForeground();
    return () => {
      unsubscribe();
      this.task.cancel();
    };
  }

  handleForeground(): void {
    this.task.schedule(CHANGE_DELAY_MS);
  }

  handleBackground(): void {
    this.task.flush();
  }

  /** Schedules what changed without waiting for further edits. */
  refill(): Promise<void> {
    return this.task.run();
  }

  /** After a denial the setting stays on, so reminders start once the system allows them. */
  async setEnabled(areRemindersEnabled: boolean): Promise<void> {
    if (areRemindersEnabled) await this.notifier.requestPermission(i18n.t("settings.reminders"));
    await this.notebook.write((transaction) =>
      updateDeviceSettings(transaction, { areRemindersEnabled }),
    );
    await this.refill();
  }

  private async runPass(signal: AbortSignal): Promise<void> {
    try {
      await this.updateReminders(signal);
    } catch (error) {
      this.status.setValue({ ...this.status.getValue(), hasFailed: true });
      throw error;
    }
  }

  private async updateReminders(signal: AbortSignal): Promise<void> {
    const settings = await this.notebook.read(selectDeviceSettings);
    const isEnabled = settings.areRemindersEnabled;
    const isActive = isEnabled && (await this.notifier.permission()) === "granted";
    const formatter = getFormatter(resolveLanguage([i18n.language]), this.appInfo.regionCode);
    const upcoming = isActive
      ? await readUpcomingReminders(this.notebook, settings, formatter)
      : NO_REMINDERS;
    if (signal.aborted) return;

    // A due reminder cannot be scheduled again, and its text may predate the passcode.
    const dueIds = settings.isPasscodeSet ? [] : upcoming.dueIds;
    await this.replaceScheduledReminders({ ...upcoming, dueIds });
    const nextFireAt = upcoming.reminders[0]?.fireAt ?? null;
    this.status.setValue({ isBlocked: isEnabled && !isActive, hasFailed: false, nextFireAt });
    if (isActive && !signal.aborted) this.task.schedule(REFILL_INTERVAL_MS);
  }

  private async replaceScheduledReminders({ reminders, dueIds }: UpcomingReminders): Promise<void> {
    const pendingIds = await this.notifier.listScheduledIds();
    const expectedIds = [...reminders.map((reminder) => reminder.id), ...dueIds];
    // Cancelling comes first, to stay under the system's limit.
    for (const id of difference(pendingIds, expectedIds)) await this.notifier.cancel(id);

    for (const reminder of reminders) {
      const { id, fireAt, title, body } = reminder;
      if (pendingIds.includes(id) && isEqual(this.scheduledReminders.get(id), reminder)) continue;
      await this.notifier.schedule(id, fireAt, title, body);
      this.scheduledReminders.set(id, reminder);
    }
  }
}
