import type { Notebook } from "../database/Notebook";
import type { Services } from "../interfaces/Services";
import { SystemCalendarService } from "./calendar/SystemCalendarService";
import { createCheckpointService } from "./createCheckpointService";
import { AppLock } from "./lock/AppLock";
import { ReminderService } from "./reminders/ReminderService";
import { createSyncServices } from "./sync/createSyncServices";

/** Work that follows the notebook for as long as the app runs. */
export interface BackgroundService {
  /** Returns the function that stops the service. */
  start(): () => void;
  handleForeground?(): void;
  /** Timers are suspended in the background, so delayed work has to start now. */
  handleBackground?(): void;
}

/** A service is null where the platform lacks what it needs. */
export async function createBackgroundServices(notebook: Notebook, services: Services) {
  const { appInfo, calendarSync, notifier } = services;
  const sync = await createSyncServices(notebook, services);
  return {
    appLock: await AppLock.load(notebook, services),
    checkpoints: createCheckpointService(notebook),
    systemCalendar:
      calendarSync && new SystemCalendarService(notebook, calendarSync, sync.syncNotebook),
    reminders: notifier && new ReminderService(notebook, notifier, appInfo),
    sync,
  } satisfies Record<string, BackgroundService | null>;
}

export type BackgroundServices = Awaited<ReturnType<typeof createBackgroundServices>>;
