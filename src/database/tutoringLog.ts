import { buildActivity } from "../models/activity";
import type { TutoringSession } from "../models/tutoringLog";
import { completeActivity, saveActivity } from "./activityWrites";
import type { Transaction } from "./Notebook";

/** Stores the session as a completed tutoring activity at which the student was present. */
export async function logTutoringSession(
  transaction: Transaction,
  session: TutoringSession & { courseId: string; studentId: string },
): Promise<void> {
  const activity = buildActivity({ ...session, type: "tutoring" });
  await saveActivity(transaction, { original: null, edited: activity });
  await completeActivity(transaction, { activity, isStored: true });
}
