import type { SharedItem } from "../../../src/models/sharedItem";

interface SharedItemRow extends Partial<Omit<SharedItem["payload"], "date">> {
  studentIndex: number;
  ageDays: number;
  kind: SharedItem["kind"];
  reply?: string;
}

const BRUCH = "Violin Concerto No. 1";

export const SHARED_ITEM_ROWS: SharedItemRow[] = [
  {
    studentIndex: 0,
    ageDays: 1,
    kind: "question",
    pieceTitle: BRUCH,
    text: "Which fingering should I use in bar 24? The shift to fifth position keeps slipping.",
  },
  { studentIndex: 1, ageDays: 1, kind: "study", minutes: 40, text: "Scales for the exam." },
  {
    studentIndex: 0,
    ageDays: 2,
    kind: "rehearsal",
    minutes: 30,
    pieceTitle: BRUCH,
    text: "First movement with piano. The entry after the cadenza is now secure.",
  },
  {
    studentIndex: 2,
    ageDays: 5,
    kind: "question",
    text: "Do I need to play from memory at the recital?",
    reply: "Only the first movement. Bring the part anyway.",
  },
  ...[3, 4, 6, 9, 11, 13, 18, 24, 26, 31].map((ageDays) => ({
    studentIndex: 0,
    ageDays,
    kind: "study" as const,
    minutes: 30 + (ageDays % 5) * 10,
    pieceTitle: ageDays % 2 === 0 ? BRUCH : "Partita No. 3, Gavotte",
  })),
];
