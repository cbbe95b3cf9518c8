import { toInstant } from "../../src/models/dates";
import { createId } from "../../src/models/ids";
import type { SharedItem } from "../../src/models/sharedItem";
import { COURSE, TODAY } from "./recordBuilders";

type SharedItemFields = Partial<Omit<SharedItem, "payload"> & SharedItem["payload"]>;

/** An unread study session that arrived at noon on its date. */
export function buildTestSharedItem(studentId: string, fields: SharedItemFields = {}): SharedItem {
  const { date = TODAY, minutes = 30, pieceTitle = "", text = "", ...itemFields } = fields;
  return {
    id: createId(),
    courseId: COURSE.id,
    studentId,
    kind: "study",
    receivedAt: toInstant(`${date}T12:00`).getTime(),
    payload: { date, minutes, pieceTitle, text },
    reply: "",
    read: false,
    ...itemFields,
  };
}
