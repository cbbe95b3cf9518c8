import { ApiError } from "../ApiError";

export interface Cursor {
  epoch: string;
  sequence: number;
}

const CURSOR_PATTERN = /^([0-9a-f-]{36})\.(\d{1,15})$/;

export function formatCursor({ epoch, sequence }: Cursor): string {
  return `${epoch}.${sequence}`;
}

export function parseCursor(text: string): Cursor {
  const [, epoch, sequence] = CURSOR_PATTERN.exec(text) ?? [];
  if (!epoch) throw new ApiError("invalid_request", "The cursor was not issued by this server");
  return { epoch, sequence: Number(sequence) };
}

/** A cursor ahead of `head` proves a restore too, even if the operator kept the epoch. */
export function assertSameHistory(cursor: Cursor, head: Cursor): void {
  if (cursor.epoch !== head.epoch || cursor.sequence > head.sequence) {
    throw new ApiError("epoch_changed", "The cursor is no longer valid; pull without since");
  }
}

export function assertCursorAtHead(cursor: Cursor, head: Cursor): void {
  if (cursor.sequence < head.sequence) {
    throw new ApiError("cursor_behind", "The account has newer records; pull before pushing");
  }
}
