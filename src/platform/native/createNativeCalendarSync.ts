import { addDays } from "date-fns/addDays";
// The legacy API, because on iOS the object API looks events up by a different id than it returns.
import * as Calendar from "expo-calendar/legacy";
import { Platform } from "react-native";

import type { CalendarSync, SystemCalendar } from "../../interfaces/CalendarSync";
import type { SystemDialogs } from "../../interfaces/SystemDialogs";
import { THEME_COLORS } from "../../theme/colors";
import { toEventFields, toSystemEvent } from "./calendarEventFields";
import { toPermissionState } from "./toPermissionState";

const RANGE_MARGIN_DAYS = 2;
const EVENT_NOT_FOUND_CODES = { ios: "ERR_EVENT_NOT_FOUND", android: "E_EVENT_NOT_FOUND" };

export function createNativeCalendarSync(systemDialogs: SystemDialogs): CalendarSync {
  return {
    getPermission: async () => toPermissionState(await Calendar.getCalendarPermissionsAsync()),
    requestPermission: async () =>
      toPermissionState(await systemDialogs.track(Calendar.requestCalendarPermissionsAsync)),
    listWritableCalendars,
    createCalendar,

    async listEvents(calendarId, { startTime, endTime }) {
      // Android omits an event that straddles either end, so the range is extended.
      const rangeStart = addDays(startTime, -RANGE_MARGIN_DAYS);
      const rangeEnd = addDays(endTime, RANGE_MARGIN_DAYS);
      const events = await Calendar.getEventsAsync([calendarId], rangeStart, rangeEnd);
      // iOS searches every calendar when it does not know `calendarId`.
      return events.filter((event) => event.calendarId === calendarId).map(toSystemEvent);
    },

    async getEvent(calendarId, eventId) {
      const event = await findEvent(calendarId, eventId);
      return event && toSystemEvent(event);
    },

    async upsert(calendarId, eventId, draft) {
      // Android reports success for an update of a deleted event.
      const event = eventId === null ? null : await findEvent(calendarId, eventId);
      const fields = { ...toEventFields(draft), availability: Calendar.Availability.BUSY };
      if (draft.isAllDay) fields.availability = Calendar.Availability.FREE;
      if (!event) return Calendar.createEventAsync(calendarId, fields);
      return Calendar.updateEventAsync(event.id, { ...fields, alarms: copyAlarms(event) });
    },

    async remove(calendarId, eventId) {
      if (await findEvent(calendarId, eventId)) await Calendar.deleteEventAsync(eventId);
    },
  };
}

async function listWritableCalendars(): Promise<SystemCalendar[]> {
  // Without the entity type, iOS also demands the permission for its Reminders app.
  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  return calendars
    .filter((calendar) => calendar.allowsModifications)
    .map(({ id, title, source, isVisible }) => ({
      id,
      title,
      accountName: source.name,
      isVisible: isVisible ?? true,
    }));
}

async function createCalendar(title: string): Promise<SystemCalendar | null> {
  for (const accountFields of await listAccountFields(title)) {
    // Google and Exchange accounts refuse new calendars.
    const calendarId = await Calendar.createCalendarAsync({
      title,
      color: THEME_COLORS.light.action,
      ...accountFields,
    }).catch(() => null);
    if (calendarId === null) continue;

    const calendar = (await listWritableCalendars()).find(({ id }) => id === calendarId);
    if (calendar) return calendar;
    // iOS hides local calendars while iCloud is on, and may then be unable to delete them too.
    await Calendar.deleteCalendarAsync(calendarId).catch(() => undefined);
  }
  return null;
}

/** Returns the accounts to try, in order. iCloud is found by type because it can be renamed. */
async function listAccountFields(title: string): Promise<Partial<Calendar.Calendar>[]> {
  if (Platform.OS === "android") {
    return [
      {
        name: title,
        ownerAccount: title,
        accessLevel: Calendar.CalendarAccessLevel.OWNER,
        source: { name: title, type: "LOCAL", isLocalAccount: true },
        isVisible: true,
        isSynced: true,
      },
    ];
  }
  const sources = await Calendar.getSourcesAsync();
  const sourceTypes: string[] = [Calendar.SourceType.CALDAV, Calendar.SourceType.LOCAL];
  return sourceTypes
    .flatMap((type) => sources.filter((source) => source.type === type))
    .map((source) => ({ entityType: Calendar.EntityTypes.EVENT, sourceId: source.id }));
}

/** Checks `calendarId` because Android's ids are row numbers, which an unrelated event can have. */
async function findEvent(calendarId: string, eventId: string): Promise<Calendar.Event | null> {
  try {
    const event = await Calendar.getEventAsync(eventId);
    return event.calendarId === calendarId ? event : null;
  } catch (error) {
    const { code } = error as { code?: string };
    if (Object.values(EVENT_NOT_FOUND_CODES).includes(code ?? "")) return null;
    throw error;
  }
}

/** An update drops the alerts that the user added, unless they are sent again. */
function copyAlarms(event: Calendar.Event): Calendar.Alarm[] {
  return (event.alarms ?? []).map(({ absoluteDate, relativeOffset, method }) =>
    absoluteDate ? { absoluteDate } : { relativeOffset, ...(method && { method }) },
  );
}
