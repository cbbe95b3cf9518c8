import type { ColorToken } from "./colors";

interface ToneStyle {
  foreground: ColorToken;
  mutedClassName: string;
  solidClassName: string;
}

/** A tone is a foreground colour and its tinted background. Each activity type is a tone. */
export const TONES = {
  class: { foreground: "class", mutedClassName: "bg-class-muted", solidClassName: "bg-class" },
  recital: {
    foreground: "recital",
    mutedClassName: "bg-recital-muted",
    solidClassName: "bg-recital",
  },
  exam: { foreground: "exam", mutedClassName: "bg-exam-muted", solidClassName: "bg-exam" },
  concert: {
    foreground: "concert",
    mutedClassName: "bg-concert-muted",
    solidClassName: "bg-concert",
  },
  tutoring: {
    foreground: "tutoring",
    mutedClassName: "bg-tutoring-muted",
    solidClassName: "bg-tutoring",
  },
  success: {
    foreground: "success",
    mutedClassName: "bg-success-muted",
    solidClassName: "bg-success",
  },
  warning: {
    foreground: "warning",
    mutedClassName: "bg-warning-muted",
    solidClassName: "bg-warning",
  },
  danger: { foreground: "danger", mutedClassName: "bg-danger-muted", solidClassName: "bg-danger" },
  action: { foreground: "action", mutedClassName: "bg-action-muted", solidClassName: "bg-action" },
  neutral: {
    foreground: "textMuted",
    mutedClassName: "bg-surface-muted",
    solidClassName: "bg-text-muted",
  },
} as const satisfies Record<string, ToneStyle>;

export type Tone = keyof typeof TONES;

const IDENTITY_TONES: Tone[] = ["class", "recital", "exam", "concert", "tutoring", "success"];

/** Returns the same tone for the same `id` on every device. */
export function getToneForId(id: string): Tone {
  let checksum = 0;
  for (let index = 0; index < id.length; index++) checksum += id.charCodeAt(index);
  return IDENTITY_TONES[checksum % IDENTITY_TONES.length] ?? "class";
}
