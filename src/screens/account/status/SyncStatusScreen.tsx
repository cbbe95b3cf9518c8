import { useTranslation } from "react-i18next";

import { showSaveError } from "../../../components/feedback/showSaveError";
import { DetailScreen } from "../../../components/layout/DetailScreen";
import { PullToSync } from "../../../components/layout/PullToSync";
import { CardList } from "../../../components/lists/CardList";
import { MenuRow } from "../../../components/lists/MenuRow";
import { Section } from "../../../components/lists/Section";
import { AppText } from "../../../components/text/AppText";
import { useFormatter } from "../../../hooks/useFormatter";
import { useLinkedAccount, useScoreTransfers } from "../../../hooks/useSync";
import type { ScreenProps } from "../../../interfaces/ScreenProps";
import { useGetPendingCountQuery, useGetSyncNoticesQuery } from "../../../store/syncApi";
import { useRecoveryKey } from "../recoveryKey/useRecoveryKey";
import { AccountActions } from "./AccountActions";
import { DeviceList } from "./DeviceList";
import { SyncProblems } from "./SyncProblems";
import { SyncStatusCard } from "./SyncStatusCard";

export function SyncStatusScreen({ navigation }: ScreenProps<"SyncStatus">) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatter();
  const account = useLinkedAccount();
  const { showKey } = useRecoveryKey();
  const { data: pendingCount } = useGetPendingCountQuery();
  const replacedEditCount = useGetSyncNoticesQuery().data?.replacedEditCount;
  const upload = Object.values(useScoreTransfers()).find(({ status }) => status === "uploading");
  const isSignedIn = account?.status === "signedIn";
  const formatCount = (count?: number) => (count === undefined ? undefined : formatNumber(count));

  return (
    <PullToSync>
      <DetailScreen isNarrow title={t("settings.syncStatus")}>
        <SyncStatusCard />
        {isSignedIn && <SyncProblems />}
        <CardList>
          <MenuRow
            icon="cloud-upload"
            tone="tutoring"
            title={t("sync.pending")}
            value={formatCount(pendingCount)}
            hasChevron={false}
          />
          {upload?.status === "uploading" && (
            <MenuRow
              icon="picture-as-pdf"
              tone="exam"
              title={t("sync.uploadingScore")}
              value={formatPercent(upload.fraction)}
              hasChevron={false}
            />
          )}
          <MenuRow
            icon="history"
            tone="concert"
            title={t("sync.replaced.title")}
            value={formatCount(replacedEditCount)}
            onPress={() => navigation.navigate("ReplacedEdits")}
          />
          <MenuRow
            icon="key"
            tone="class"
            title={t("account.key.title")}
            onPress={() => showKey().catch(showSaveError)}
          />
        </CardList>
        <AppText variant="caption" className="px-1">
          {t("sync.encryptionNote")}
        </AppText>
        {isSignedIn && (
          <>
            <Section title={t("account.devices.title")}>
              <DeviceList />
            </Section>
            <AccountActions email={account.email} pendingCount={pendingCount ?? 0} />
          </>
        )}
      </DetailScreen>
    </PullToSync>
  );
}
