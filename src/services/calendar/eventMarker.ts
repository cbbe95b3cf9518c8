import type { SystemEvent } from "../../interfaces/CalendarSync";

/** Stored in an event's notes, because event ids differ between devices and are lost on reinstall. */
export interface EventMarker {
  itemId: string;
  /** Milliseconds since the epoch. Android reports no creation date of its own. */
  createdAt: number;
  /** Lets a device recognize an occurrence that its timetable no longer yields. */
  slotId: string | null;
}

export interface MarkedEvent extends SystemEvent {
  marker: EventMarker;
}

const MARKER_PATTERN = /ledgerline:([0-9a-f-]{36})\/(\d+)(?:\/([0-9a-f-]{36}))?/;

export function formatMarker({ itemId, createdAt, slotId }: EventMarker): string {
  return `ledgerline:${itemId}/${createdAt}${slotId === null ? "" : `/${slotId}`}`;
}

/** Null for an event that the app did not write. */
export function toMarkedEvent(event: SystemEvent): MarkedEvent | null {
  const [, itemId, createdAt, slotId = null] = MARKER_PATTERN.exec(event.notes) ?? [];
  return itemId ? { ...event, marker: { itemId, createdAt: Number(createdAt), slotId } } : null;
}
