import { FakePermission } from "../../dev/standIns/FakePermission";
import type {
  CalendarSync,
  EventDraft,
  SystemCalendar,
  SystemEvent,
} from "../../src/interfaces/CalendarSync";

export interface FakeEvent extends SystemEvent {
  calendarId: string;
}

/** The calendars of one account, which several devices can share. */
export class FakeCalendarAccount {
  readonly calendars = new Map<string, SystemCalendar>();
  readonly events = new Map<string, FakeEvent>();
  acceptsNewCalendars = true;
  private lastId = 0;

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
  readonly access = new FakePermission();
  writeCount = 0;

  constructor(readonly account = new FakeCalendarAccount()) {}

  async getPermission() {
    return this.access.state;
  }

  async requestPermission() {
    return this.access.request();
  }

  async listWritableCalendars() {
    return [...this.account.calendars.values()];
  }

  async createCalendar(title: string) {
    return this.account.acceptsNewCalendars ? this.account.addCalendar(title) : null;
  }

  async listEvents(calendarId: string, year: number): Promise<SystemEvent[]> {
    if (!this.account.calendars.get(calendarId)?.isVisible) return [];
    return this.account
      .listEvents()
      .filter((event) => event.calendarId === calendarId)
      .filter((event) => new Date(event.startTime).getFullYear() === year);
  }

  async getEvent(calendarId: string, eventId: string): Promise<SystemEvent | null> {
    const event = this.account.events.get(eventId);
    return event?.calendarId === calendarId ? event : null;
  }

  async upsert(calendarId: string, eventId: string | null, draft: EventDraft) {
    this.writeCount += 1;
    const event = eventId === null ? null : await this.getEvent(calendarId, eventId);
    return this.account.storeEvent(calendarId, draft, event?.id);
  }

  async remove(calendarId: string, eventId: string) {
    this.writeCount += 1;
    if (await this.getEvent(calendarId, eventId)) this.account.events.delete(eventId);
  }
}
