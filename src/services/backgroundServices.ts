import type { Notebook } from "../database/Notebook";
import type { Services } from "../interfaces/Services";
import { SystemCalendarService } from "./calendar/SystemCalendarService";
import { ReminderService } from "./reminders/ReminderService";

/** Work that follows the notebook for as long as the app runs. */
export interface BackgroundService {
  /** Returns the function that stops the service. */
  start(): () => void;
  handleForeground?(): void;
  /** Timers are suspended in the background, so delayed work has to start now. */
  handleBackground?(): void;
}

/** A service is null where the platform lacks what it needs. */
export function createBackgroundServices(notebook: Notebook, services: Services) {
  const { appInfo, calendarSync, notifier } = services;
  return {
    systemCalendar: calendarSync && new SystemCalendarService(notebook, calendarSync),
    reminders: notifier && new ReminderService(notebook, notifier, appInfo),
  } satisfies Record<string, BackgroundService | null>;
}

export type BackgroundServices = ReturnType<typeof createBackgroundServices>;
