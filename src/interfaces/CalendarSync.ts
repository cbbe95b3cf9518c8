import type { PermissionState } from "./Permission";

export interface SystemCalendar {
  id: string;
  title: string;
  accountName: string;
  /** Android lists no events of a calendar that the user has hidden. */
  isVisible: boolean;
}

/** Milliseconds since the epoch. */
export interface TimeRange {
  startTime: number;
  endTime: number;
}

export interface EventContent {
  title: string;
  location: string;
  /** Milliseconds since the epoch. An all-day event runs from local midnight to the next. */
  startTime: number;
  endTime: number;
  isAllDay: boolean;
}

export interface EventDraft extends EventContent {
  notes: string;
}

export interface SystemEvent extends EventDraft {
  id: string;
}

/** The device's calendar database. Calendar and event ids are valid on one device only. */
export interface CalendarSync {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  listWritableCalendars(): Promise<SystemCalendar[]>;
  /** Null when every account refuses a new calendar. */
  createCalendar(title: string): Promise<SystemCalendar | null>;
  /**
   * `range` spans at most a year. May include events of the adjacent days. An event's absence does
   * not prove its deletion.
   */
  listEvents(calendarId: string, range: TimeRange): Promise<SystemEvent[]>;
  /** Null when the event was deleted or belongs to another calendar. */
  getEvent(calendarId: string, eventId: string): Promise<SystemEvent | null>;
  /** Updates `eventId`, or creates an event if that is null or missing. Returns the event's id. */
  upsert(calendarId: string, eventId: string | null, draft: EventDraft): Promise<string>;
  /** Does nothing when the event was deleted or belongs to another calendar. */
  remove(calendarId: string, eventId: string): Promise<void>;
}
