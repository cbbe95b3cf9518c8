import { millisecondsInMinute } from "date-fns/constants";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../hooks/useFormatter";
import { useNow } from "../../hooks/useNow";
import { useIsSignedIn, useSyncState } from "../../hooks/useSync";
import { getDatePart, toDateTimeString, toInstant } from "../../models/dates";

/** "Synced just now" and its older forms. Null without a session. */
export function useSyncSummary(): string | null {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatter();
  const now = useNow();
  const isSignedIn = useIsSignedIn();
  const { isSyncing, lastSyncedAt } = useSyncState();

  if (!isSignedIn) return null;
  if (lastSyncedAt === null) return isSyncing ? t("sync.syncing") : t("sync.notSyncedYet");
  const minuteCount = Math.floor((toInstant(now).getTime() - lastSyncedAt) / millisecondsInMinute);
  if (minuteCount < 1) return t("sync.syncedJustNow");
  if (minuteCount < 60) return t("sync.syncedMinutesAgo", { minuteCount });
  const time = formatRelativeDateTime(toDateTimeString(new Date(lastSyncedAt)), getDatePart(now));
  return t("sync.lastSync", { time });
}
