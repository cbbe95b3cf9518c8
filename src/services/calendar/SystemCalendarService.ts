import {
  type CalendarState,
  clearEventIds,
  countLinkedEvents,
  selectCalendarState,
  updateCalendarState,
} from "../../database/calendarEvents";
import { CALENDAR_TOPICS } from "../../database/calendarItems";
import { selectActiveCourse } from "../../database/courses";
import type { Notebook } from "../../database/Notebook";
import { selectDeviceSettings, updateDeviceSettings } from "../../database/settings";
import type { CalendarSync, SystemCalendar } from "../../interfaces/CalendarSync";
import { toDateTimeString } from "../../models/dates";
import { i18n } from "../../translations/i18n";
import { BackgroundTask } from "../BackgroundTask";
import { Observable } from "../Observable";
import { advanceCheckpoint, type PassScope } from "./advanceCheckpoint";
import type { Progress, ReconciliationContext } from "./applyEventChanges";
import { removeAllEvents } from "./reconcileCalendar";

const OWN_CALENDAR_TITLE = "Ledgerline";
const CHANGE_DELAY_MS = 1000;
// Leaves the first seconds to the first screen and to the pull of other devices' edits.
const FOREGROUND_DELAY_MS = 2000;

export type SystemCalendarStatus =
  | { phase: "off" | "checking" | "failed" }
  | { phase: "denied"; wasRevoked: boolean }
  | ({ phase: "writing" | "removing" } & Progress)
  | { phase: "needsCalendar"; calendars: SystemCalendar[] }
  | {
      phase: "upToDate" | "waitingForSync" | "hidden";
      calendar: SystemCalendar;
      eventCount: number;
      updatedAt: string;
    };

/** Keeps the system calendar equal to the notebook while the `calendarSync` setting is on. */
export class SystemCalendarService {
  readonly status = new Observable<SystemCalendarStatus>({ phase: "off" });
  private readonly task = new BackgroundTask((signal) => this.runPass(signal));
  /** The widest scope requested since the last completed pass. */
  private pendingScope: PassScope = "changes";

  /** `syncNotebook` resolves to whether the notebook now has the other devices' edits. */
  constructor(
    private readonly notebook: Notebook,
    private readonly calendarSync: CalendarSync,
    private readonly syncNotebook: () => Promise<boolean>,
  ) {}

  /** Returns the function that stops the service. */
  start(): () => void {
    const unsubscribe = this.notebook.subscribe((topics) => {
      const isAffected = CALENDAR_TOPICS.some((topic) => topics.has(topic));
      if (isAffected) this.task.schedule(CHANGE_DELAY_MS);
    });
    const scheduleCheck = () => this.handleForeground();
    i18n.on("languageChanged", scheduleCheck);
    scheduleCheck();
    return () => {
      unsubscribe();
      i18n.off("languageChanged", scheduleCheck);
      this.task.cancel();
    };
  }

  /** The user may have changed the calendar or the permission while the app was away. */
  handleForeground(): void {
    if (this.pendingScope === "changes") this.pendingScope = "upcoming";
    this.task.schedule(FOREGROUND_DELAY_MS);
  }

  handleBackground(): void {
    this.task.flush();
  }

  /** Writes what changed in the notebook without waiting for further edits. */
  syncChanges(): Promise<void> {
    return this.task.run();
  }

  /** Also restores deleted events and removes duplicates. */
  syncNow(): Promise<void> {
    this.pendingScope = "all";
    return this.task.run();
  }

  /** Asks for the permission. Resolves once the setting is stored, before any event is written. */
  async turnOn(): Promise<void> {
    if ((await this.calendarSync.requestPermission()) !== "granted") {
      this.status.setValue({ phase: "denied", wasRevoked: false });
      return;
    }
    this.task.cancel();
    await this.storeSetting(true, { isRemovalPending: false, checkpoint: null });
    this.status.setValue({ phase: "checking" });
    void this.syncNow();
  }

  async turnOff({ shouldRemoveEvents }: { shouldRemoveEvents: boolean }): Promise<void> {
    this.task.cancel();
    await this.storeSetting(false, { isRemovalPending: shouldRemoveEvents });
    this.status.setValue({ phase: "off" });
    void this.syncNow();
  }

  async chooseCalendar(calendar: SystemCalendar): Promise<void> {
    await this.storeCalendar(calendar);
    this.status.setValue({ phase: "checking" });
    void this.syncNow();
  }

  private storeSetting(isEnabled: boolean, state: Partial<CalendarState>): Promise<void> {
    return this.notebook.write(async (transaction) => {
      await updateDeviceSettings(transaction, { calendarSync: isEnabled });
      await updateCalendarState(transaction, state);
    });
  }

  private storeCalendar(calendar: SystemCalendar): Promise<void> {
    return this.notebook.write(async (transaction) => {
      await updateCalendarState(transaction, { calendar });
      await clearEventIds(transaction);
    });
  }

  private async runPass(signal: AbortSignal): Promise<void> {
    try {
      const status = await this.updateCalendar(signal);
      if (status && !signal.aborted) this.status.setValue(status);
    } catch (error) {
      this.pendingScope = "all";
      if (!signal.aborted) this.status.setValue({ phase: "failed" });
      throw error;
    }
  }

  /** Resolves to the new status, or to null if it stays as it is. */
  private async updateCalendar(signal: AbortSignal): Promise<SystemCalendarStatus | null> {
    const { calendarSync: isEnabled } = await this.notebook.read(selectDeviceSettings);
    const state = await this.notebook.read(selectCalendarState);
    const isDenialShown = this.status.getValue().phase === "denied";
    if (!isEnabled && !state.isRemovalPending && !isDenialShown) return { phase: "off" };

    if ((await this.calendarSync.getPermission()) !== "granted") {
      if (isEnabled) await this.storeSetting(false, {});
      if (!isDenialShown) this.status.setValue({ phase: "denied", wasRevoked: isEnabled });
      return null;
    }
    if (isEnabled) return this.writeEvents(state, signal);
    if (state.isRemovalPending) await this.removeEvents(state, signal);
    return { phase: "off" };
  }

  private async writeEvents(
    state: CalendarState,
    signal: AbortSignal,
  ): Promise<SystemCalendarStatus> {
    const calendars = await this.calendarSync.listWritableCalendars();
    const calendar =
      findCalendar(calendars, state.calendar) ??
      (await this.calendarSync.createCalendar(OWN_CALENDAR_TITLE));
    if (!calendar) return { phase: "needsCalendar", calendars };
    if (calendar.id !== state.calendar?.id) await this.storeCalendar(calendar);

    const context = this.createContext(calendar, "writing", signal);
    const { hasDeferredChanges } = await advanceCheckpoint(context, {
      checkpoint: state.checkpoint,
      scope: this.pendingScope,
      syncNotebook: this.syncNotebook,
    });
    if (!signal.aborted) this.pendingScope = "changes";
    const eventCount = await this.notebook.read(countLinkedEvents);
    const visiblePhase = hasDeferredChanges ? "waitingForSync" : "upToDate";
    const phase = calendar.isVisible ? visiblePhase : "hidden";
    return { phase, calendar, eventCount, updatedAt: toDateTimeString(new Date()) };
  }

  private async removeEvents(state: CalendarState, signal: AbortSignal): Promise<void> {
    const calendar = findCalendar(await this.calendarSync.listWritableCalendars(), state.calendar);
    const course = await this.notebook.read(selectActiveCourse);
    if (calendar) await removeAllEvents(this.createContext(calendar, "removing", signal), course);
    if (signal.aborted) return;
    await this.notebook.write((transaction) =>
      updateCalendarState(transaction, { isRemovalPending: false }),
    );
  }

  private createContext(
    calendar: SystemCalendar,
    phase: "writing" | "removing",
    signal: AbortSignal,
  ): ReconciliationContext {
    const { notebook, calendarSync } = this;
    const onProgress = (progress: Progress) => {
      if (!signal.aborted) this.status.setValue({ phase, ...progress });
    };
    return { notebook, calendarSync, calendar, signal, onProgress };
  }
}

/** iOS can change a calendar's id, Android can reuse one, and a reinstall loses the stored one. */
function findCalendar(
  calendars: SystemCalendar[],
  stored: CalendarState["calendar"],
): SystemCalendar | undefined {
  const accountCalendars = calendars.filter(
    ({ accountName }) => accountName === stored?.accountName,
  );
  return (
    accountCalendars.find(({ id }) => id === stored?.id) ??
    calendars.find(({ id, title }) => id === stored?.id && title === stored.title) ??
    accountCalendars.find(({ title }) => title === stored?.title) ??
    calendars.find(({ title }) => title === OWN_CALENDAR_TITLE)
  );
}
