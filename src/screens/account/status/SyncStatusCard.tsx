import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../components/buttons/Button";
import { IconTile } from "../../../components/icons/IconTile";
import { Card } from "../../../components/lists/Card";
import { AddressText } from "../../../components/text/AddressText";
import { AppText } from "../../../components/text/AppText";
import { useIsOnline } from "../../../hooks/useIsOnline";
import { useLinkedAccount, useSyncServices, useSyncState } from "../../../hooks/useSync";
import { DownloadProgressBar } from "../DownloadProgressBar";
import { useSyncSummary } from "../useSyncSummary";

const TILES = {
  signedOut: { icon: "cloud-off", tone: "neutral" },
  interrupted: { icon: "sync-problem", tone: "warning" },
  synced: { icon: "cloud-done", tone: "success" },
} as const;

export function SyncStatusCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { engine } = useSyncServices();
  const account = useLinkedAccount();
  const { isSyncing, failure, download } = useSyncState();
  const summary = useSyncSummary();
  const isOnline = useIsOnline();
  const signedInTile = failure || !isOnline ? TILES.interrupted : TILES.synced;
  const signedOutMessage =
    account?.status === "expired" ? t("account.expiredMessage") : t("sync.signedOutMessage");

  return (
    <Card className="gap-3.5">
      <View className="items-center gap-1 pt-2">
        <IconTile size="large" {...(summary ? signedInTile : TILES.signedOut)} />
        <AppText role="heading" variant="name" className="mt-2 text-center">
          {summary ?? t("sync.signedOutTitle")}
        </AppText>
        <AddressText variant="subtitle" className="text-center">
          {summary ? account?.email : signedOutMessage}
        </AddressText>
      </View>
      {download && <DownloadProgressBar download={download} />}
      {summary ? (
        <Button
          icon="sync"
          label={t("sync.syncNow")}
          isLoading={isSyncing}
          onPress={() => engine.sync()}
        />
      ) : (
        <Button label={t("account.signInToSync")} onPress={() => navigation.navigate("SignIn")} />
      )}
    </Card>
  );
}
