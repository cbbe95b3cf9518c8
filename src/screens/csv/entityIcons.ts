import type { IconName } from "../../components/icons/Icon";
import type { ExportEntity } from "../../database/exportRecords";
import type { Tone } from "../../theme/tones";

export const ENTITY_ICONS: Record<ExportEntity, { icon: IconName; tone: Tone }> = {
  students: { icon: "person", tone: "class" },
  groups: { icon: "groups", tone: "tutoring" },
  pieces: { icon: "library-music", tone: "concert" },
  activities: { icon: "event-note", tone: "exam" },
  results: { icon: "fact-check", tone: "success" },
  subjects: { icon: "menu-book", tone: "class" },
  contacts: { icon: "contacts", tone: "recital" },
};
