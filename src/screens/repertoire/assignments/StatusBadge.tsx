import { useTranslation } from "react-i18next";

import { Badge } from "../../../components/chips/Badge";
import type { AssignmentStatus } from "../../../models/assignment";
import type { Tone } from "../../../theme/tones";

export const STATUS_TONES = {
  learning: "warning",
  ready: "success",
  performed: "class",
  dropped: "neutral",
} satisfies Record<AssignmentStatus, Tone>;

export function StatusBadge({ status }: { status: AssignmentStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`repertoire.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
