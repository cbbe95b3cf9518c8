import { getMinuteOfDay } from "../../../models/dates";
import type { Language } from "../../../models/deviceSettings";
import { createId } from "../../../models/ids";
import { type Slot, slotSchema } from "../../../models/slot";
import { DEFAULT_DURATION_MINUTES } from "../../../models/slotChanges";
import { findWeekday } from "./calendarNames";
import { isPlaceholder } from "./parseValues";

const MINUTES_PER_DAY = 24 * 60;
// "17:00", "17.00", "17h30" and "17h".
const TIME = String.raw`(\d{1,2})(?:[:.h]([0-5]\d)|h)(?:\s*Uhr)?`;
const SLOT_TEXT = new RegExp(
  String.raw`^([^\s\d.,]{2,})[.,\s]*${TIME}(?:\s*[-–]\s*${TIME})?(?:\s*\((.*)\))?$`,
);
const SLOT_SEPARATOR = /\n+|[;,](?=\s*[^\s\d]+\s+\d{1,2}(?:[:.]\d{2}|h))/;

function parseSlot(text: string, language: Language, today: string): Slot | undefined {
  const [, weekdayName, startHour, startMinute = "00", endHour, endMinute = "00", room = ""] =
    SLOT_TEXT.exec(text.trim()) ?? [];
  if (!weekdayName || !startHour) return undefined;
  const startTime = `${startHour.padStart(2, "0")}:${startMinute}`;
  const minuteDifference = Number(endHour) * 60 + Number(endMinute) - getMinuteOfDay(startTime);
  return slotSchema.safeParse({
    id: createId(),
    weekday: findWeekday(weekdayName, language),
    startTime,
    durationMin: endHour
      ? (minuteDifference + MINUTES_PER_DAY) % MINUTES_PER_DAY
      : DEFAULT_DURATION_MINUTES,
    room,
    validFrom: today,
    validUntil: null,
  }).data;
}

/** Reads "Monday 17:00–17:45 (Room 3); Thu 18:00". Returns undefined if any part is unreadable. */
export function parseSchedule(text: string, language: Language, today: string): Slot[] | undefined {
  if (isPlaceholder(text)) return [];
  const slots = text.split(SLOT_SEPARATOR).map((slotText) => parseSlot(slotText, language, today));
  return slots.every((slot) => slot !== undefined) ? slots : undefined;
}
