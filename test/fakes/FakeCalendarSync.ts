import type {
  CalendarSync,
  EventDraft,
  SystemCalendar,
  SystemEvent,
  TimeRange,
} from "../../src/interfaces/CalendarSync";
import type { PermissionState } from "../../src/interfaces/Permission";

export interface FakeEvent extends SystemEvent {
  calendarId: string;
}

/** The calendars of one account, which several devices can share. */
export class FakeCalendarAccount {
  readonly calendars = new Map<string, SystemCalendar>();
  readonly events = new Map<string, FakeEvent>();
  private lastId = 0;
  readonly personalCalendar = this.addCalendar("Personal");

  addCalendar(title: string): SystemCalendar {
    const calendar = { id: this.createId(), title, accountName: "iCloud", isVisible: true };
    this.calendars.set(calendar.id, calendar);
    return calendar;
  }

  deleteCalendar(calendarId: string): void {
    this.calendars.delete(calendarId);
    for (const event of this.events.values()) {
      if (event.calendarId === calendarId) this.events.delete(event.id);
    }
  }

  storeEvent(calendarId: string, draft: EventDraft, id = this.createId()): string {
    if (!this.calendars.has(calendarId)) throw new Error(`calendarId=${calendarId} not found`);
    this.events.set(id, { ...draft, id, calendarId });
    return id;
  }

  /** Returns the events of every calendar, by start. */
  listEvents(): FakeEvent[] {
    return [...this.events.values()].sort((left, right) => left.startTime - right.startTime);
  }

  private createId(): string {
    this.lastId += 1;
    return String(this.lastId);
  }
}

/** One device's access to `account`. */
export class FakeCalendarSync implements CalendarSync {
  permissionState: PermissionState = "granted";
  acceptsNewCalendars = true;
  /** Makes every event write reject. */
  isFailing = false;
  writeCount = 0;

  constructor(readonly account = new FakeCalendarAccount()) {}

  async getPermission() {
    return this.permissionState;
  }

  async requestPermission() {
    if (this.permissionState === "undetermined") this.permissionState = "granted";
    return this.permissionState;
  }

  async listWritableCalendars() {
    return [...this.account.calendars.values()];
  }

  async createCalendar(title: string) {
    return this.acceptsNewCalendars ? this.account.addCalendar(title) : null;
  }

  async listEvents(calendarId: string, range: TimeRange): Promise<SystemEvent[]> {
    if (!this.account.calendars.get(calendarId)?.isVisible) return [];
    return [...this.account.events.values()]
      .filter((event) => event.calendarId === calendarId)
      .filter((event) => event.endTime > range.startTime && event.startTime < range.endTime);
  }

  async getEvent(calendarId: string, eventId: string): Promise<SystemEvent | null> {
    const event = this.account.events.get(eventId);
    return event?.calendarId === calendarId ? event : null;
  }

  async upsert(calendarId: string, eventId: string | null, draft: EventDraft) {
    this.countWrite();
    const event = eventId === null ? null : await this.getEvent(calendarId, eventId);
    return this.account.storeEvent(calendarId, draft, event?.id);
  }

  async remove(calendarId: string, eventId: string) {
    this.countWrite();
    if (await this.getEvent(calendarId, eventId)) this.account.events.delete(eventId);
  }

  private countWrite(): void {
    if (this.isFailing) throw new Error("Calendar write rejected because isFailing=true");
    this.writeCount += 1;
  }
}
