import type { Slot } from "../../../models/slot";

/** A student's form keeps its slots in `classSlots`; a group's and a subject's in `slots`. */
export type SlotListName = "classSlots" | "slots";

export type SlotFormValues = Record<SlotListName, Slot[]>;
