import type { IconName } from "../../components/icons/Icon";
import { toDateTimeString } from "../../models/dates";
import type { ReplyStatus, SharedItem, SharedItemKind } from "../../models/sharedItem";
import type { Tone } from "../../theme/tones";
import type { Formatter } from "../../translations/formatter";
import { i18n } from "../../translations/i18n";
import { joinDetails } from "../../translations/joinDetails";

interface IconStyle {
  icon: IconName;
  tone: Tone;
}

export const KIND_STYLES: Record<SharedItemKind, IconStyle> = {
  question: { icon: "help-outline", tone: "tutoring" },
  study: { icon: "timer", tone: "class" },
  rehearsal: { icon: "piano", tone: "recital" },
};

export const REPLY_STYLES: Record<ReplyStatus, IconStyle> = {
  pending: { icon: "schedule", tone: "warning" },
  sent: { icon: "done", tone: "success" },
  rejected: { icon: "error-outline", tone: "danger" },
};

export function getReceivedDateTime({ receivedAt }: SharedItem): string {
  return toDateTimeString(new Date(receivedAt));
}

/** "Study session · 45 min · Cello Suite No. 1" */
export function describeItem({ kind, payload }: SharedItem, formatter: Formatter): string {
  return joinDetails(
    i18n.t(`inbox.kinds.${kind}`),
    payload.minutes > 0 && formatter.formatDuration(payload.minutes),
    payload.pieceTitle,
  );
}
