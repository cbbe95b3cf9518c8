import { type Assignment, buildAssignment } from "../../src/models/assignment";
import type { Piece } from "../../src/models/piece";
import { COURSE } from "./recordBuilders";

/** `fields` must name a student or a group. */
export function buildTestAssignment(piece: Piece, fields: Partial<Assignment>): Assignment {
  return buildAssignment({
    courseId: COURSE.id,
    pieceId: piece.id,
    studentId: null,
    groupId: null,
    startedAt: "2026-10-05",
    status: "learning",
    ...fields,
  });
}
