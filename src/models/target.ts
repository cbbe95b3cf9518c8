import type { Group } from "./group";
import type { Slot } from "./slot";
import type { Student } from "./student";
import { getFullName } from "./studentName";

/** The student or group that an activity or assignment is for. */
export type Target =
  | { kind: "student"; student: Student }
  /** `memberCount` leaves out withdrawn students. It is absent where the students are not loaded. */
  | { kind: "group"; group: Group; memberCount?: number };

/** How records refer to a target: exactly one of the two ids is set. */
export interface TargetReference {
  studentId: string | null;
  groupId: string | null;
}

export function hasOneTarget({ studentId, groupId }: TargetReference): boolean {
  return (studentId === null) !== (groupId === null);
}

export function getReferencedId({ studentId, groupId }: TargetReference): string {
  return studentId ?? groupId ?? "";
}

export function getTargetReference(target: Target): TargetReference {
  return target.kind === "student"
    ? { studentId: target.student.id, groupId: null }
    : { studentId: null, groupId: target.group.id };
}

export function getTargetId(target: Target): string {
  return target.kind === "student" ? target.student.id : target.group.id;
}

export function getTargetName(target: Target): string {
  return target.kind === "student" ? getFullName(target.student) : target.group.name;
}

export function getTargetSlots(target: Target): Slot[] {
  return target.kind === "student" ? target.student.classSlots : target.group.slots;
}
