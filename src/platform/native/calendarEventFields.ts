import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";
import type { Event } from "expo-calendar/legacy";
import { getCalendars } from "expo-localization";
import { Platform } from "react-native";

import type { EventDraft, SystemEvent } from "../../interfaces/CalendarSync";
import { toDateString, toInstant } from "../../models/dates";

const MILLISECONDS_PER_SECOND = 1000;

/**
 * Returns every field, because an update resets the omitted ones. It has no `calendarId`: with
 * one, Android treats an update as a new event.
 */
export function toEventFields(draft: EventDraft) {
  const { title, location, notes, isAllDay } = draft;
  return { title, location, notes, allDay: isAllDay, ...toDateFields(draft) };
}

export function toSystemEvent(event: Event): SystemEvent {
  const times = event.allDay
    ? getAllDayTimes(new Date(event.startDate))
    : {
        startTime: new Date(event.startDate).getTime(),
        endTime: new Date(event.endDate).getTime(),
      };
  // The native modules omit empty text fields, although the library's types require them.
  return {
    id: event.id,
    title: event.title ?? "",
    location: event.location ?? "",
    notes: event.notes ?? "",
    isAllDay: event.allDay,
    ...times,
  };
}

function toDateFields({ startTime, endTime, isAllDay }: EventDraft) {
  if (!isAllDay) {
    const timeZone = getCalendars()[0].timeZone ?? "UTC";
    return { startDate: new Date(startTime), endDate: new Date(endTime), timeZone };
  }
  if (Platform.OS === "android") {
    return {
      startDate: toUtcMidnight(startTime),
      endDate: toUtcMidnight(endTime),
      timeZone: "UTC",
    };
  }
  // EventKit includes the day that contains `endDate`.
  return { startDate: new Date(startTime), endDate: new Date(endTime - MILLISECONDS_PER_SECOND) };
}

function toUtcMidnight(localMidnight: number): Date {
  return new Date(`${toDateString(new Date(localMidnight))}T00:00:00Z`);
}

function getAllDayTimes(startDate: Date) {
  const localMidnight =
    Platform.OS === "android"
      ? toInstant(startDate.toISOString().slice(0, 10))
      : startOfDay(startDate);
  return { startTime: localMidnight.getTime(), endTime: addDays(localMidnight, 1).getTime() };
}
