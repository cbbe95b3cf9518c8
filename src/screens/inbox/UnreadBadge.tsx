import { useTranslation } from "react-i18next";

import { Badge } from "../../components/chips/Badge";
import { useUnreadCount } from "./useUnreadCount";

export function UnreadBadge() {
  const { t } = useTranslation();
  const count = useUnreadCount();
  return count > 0 ? <Badge tone="action" label={t("inbox.newCount", { count })} /> : null;
}
