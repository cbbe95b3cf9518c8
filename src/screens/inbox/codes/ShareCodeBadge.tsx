import { useTranslation } from "react-i18next";

import { Badge } from "../../../components/chips/Badge";
import type { ShareCodeStatus } from "../../../models/shareCode";
import type { Tone } from "../../../theme/tones";

const STATUS_TONES: Record<ShareCodeStatus, Tone> = {
  registering: "warning",
  active: "success",
  taken: "danger",
  revoking: "warning",
  revoked: "neutral",
};

export function ShareCodeBadge({ status }: { status: ShareCodeStatus }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`inbox.codes.status.${status}`)} />;
}
