export type MobilePlatform = "ios" | "android";

interface NativeSource {
  id: string;
  type: string;
  name: string;
  /** "refuses" like Google and Exchange; "hides" like the local account while iCloud is on. */
  behavior: "accepts" | "refuses" | "hides";
}

interface NativeCalendar {
  id: string;
  title: string;
  source: { name: string };
  allowsModifications: boolean;
  isVisible?: boolean;
}

interface EventFields {
  calendarId?: string;
  title?: string;
  location?: string;
  notes?: string;
  startDate: Date;
  endDate: Date;
  timeZone?: string;
  allDay?: boolean;
  alarms?: { relativeOffset?: number }[];
}

interface NativeEvent extends Omit<EventFields, "startDate" | "endDate"> {
  id: string;
  startDate: string;
  endDate: string;
}

function createCodedError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

/** `expo-calendar/legacy` with the behaviour of its iOS or Android module. */
export class FakeExpoCalendar {
  readonly EntityTypes = { EVENT: "event" };
  readonly SourceType = { CALDAV: "caldav", LOCAL: "local" };
  readonly CalendarAccessLevel = { OWNER: "owner" };
  readonly Availability = { BUSY: "busy", FREE: "free" };

  platform: MobilePlatform = "ios";
  permission = { granted: true, canAskAgain: true };
  sources: NativeSource[] = [];
  readonly calendars = new Map<string, NativeCalendar>();
  readonly events = new Map<string, NativeEvent>();
  private readonly unlistedCalendarIds = new Set<string>();
  private lastId = 0;

  reset(platform: MobilePlatform): void {
    this.platform = platform;
    this.permission = { granted: true, canAskAgain: true };
    this.sources = [{ id: "icloud", type: "caldav", name: "iCloud", behavior: "accepts" }];
    this.calendars.clear();
    this.events.clear();
  }

  getCalendarPermissionsAsync = async () => this.permission;
  requestCalendarPermissionsAsync = async () => this.permission;
  getSourcesAsync = async () => this.sources;

  getCalendarsAsync = async (entityType?: string) => {
    if (this.platform === "ios" && !entityType) throw createCodedError("ERR_MISSION_PERMISSIONS");
    return [...this.calendars.values()].filter(({ id }) => !this.unlistedCalendarIds.has(id));
  };

  createCalendarAsync = async (details: Record<string, unknown> & { title: string }) => {
    const id = this.createId();
    const calendar = { id, title: details.title, allowsModifications: true };
    if (this.platform === "android") {
      const requiredFields = ["name", "color", "ownerAccount", "accessLevel", "source"];
      if (requiredFields.some((field) => !details[field])) {
        throw createCodedError("E_CALENDARS_NOT_SAVED");
      }
      const source = details.source as { name: string };
      this.calendars.set(id, { ...calendar, source, isVisible: details.isVisible === true });
      return id;
    }
    const source = this.sources.find((candidate) => candidate.id === details.sourceId);
    if (!details.entityType || !source || source.behavior === "refuses") {
      throw createCodedError("ERR_UNEXPECTED");
    }
    if (source.behavior === "hides") this.unlistedCalendarIds.add(id);
    this.calendars.set(id, { ...calendar, source });
    return id;
  };

  deleteCalendarAsync = async (id: string) => void this.calendars.delete(id);

  getEventsAsync = async ([calendarId = ""]: string[], rangeStart: Date, rangeEnd: Date) => {
    const calendar = this.calendars.get(calendarId);
    const [start, end] = [rangeStart.toISOString(), rangeEnd.toISOString()];
    return [...this.events.values()].filter((event) =>
      this.platform === "ios"
        ? (!calendar || event.calendarId === calendarId) &&
          event.endDate > start &&
          event.startDate < end
        : calendar?.isVisible &&
          event.calendarId === calendarId &&
          event.startDate >= start &&
          event.endDate <= end,
    );
  };

  getEventAsync = async (id: string) => {
    const event = this.events.get(id);
    if (event) return event;
    throw createCodedError(this.platform === "ios" ? "ERR_EVENT_NOT_FOUND" : "E_EVENT_NOT_FOUND");
  };

  createEventAsync = async (calendarId: string, fields: EventFields) =>
    this.storeEvent(this.createId(), { ...fields, calendarId });

  /** Keeps no omitted field. */
  updateEventAsync = async (id: string, fields: EventFields) => {
    if (this.platform === "android") {
      if (fields.calendarId) return this.storeEvent(this.createId(), fields);
      if (!this.events.has(id)) return id;
    }
    const { calendarId } = await this.getEventAsync(id);
    return this.storeEvent(id, { ...fields, calendarId });
  };

  deleteEventAsync = async (id: string) => {
    const wasDeleted = this.events.delete(id);
    if (!wasDeleted && this.platform === "android") throw createCodedError("E_EVENT_NOT_DELETED");
  };

  private storeEvent(id: string, { startDate, endDate, ...fields }: EventFields): string {
    this.events.set(id, {
      ...fields,
      id,
      location: fields.location || undefined,
      startDate: startDate.toISOString(),
      endDate: endDate.toISOString(),
    });
    return id;
  }

  private createId(): string {
    this.lastId += 1;
    return String(this.lastId);
  }
}
