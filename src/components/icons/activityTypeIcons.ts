import type { IconName } from "./Icon";

/** The tone of an activity type has the type's name. */
export const ACTIVITY_TYPE_ICONS = {
  class: "music-note",
  recital: "piano",
  exam: "school",
  concert: "local-activity",
  tutoring: "forum",
} as const satisfies Record<string, IconName>;
