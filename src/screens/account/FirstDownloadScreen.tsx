import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/buttons/Button";
import { Banner } from "../../components/feedback/Banner";
import { showSaveError } from "../../components/feedback/showSaveError";
import { Card } from "../../components/lists/Card";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useServices } from "../../hooks/useServices";
import { useSyncServices, useSyncState } from "../../hooks/useSync";
import { DownloadProgressBar } from "./DownloadProgressBar";
import { SignInPage } from "./signIn/SignInPage";

/** Takes the place of onboarding on a new device until its first sync has completed. */
export function FirstDownloadScreen() {
  const { t } = useTranslation();
  const { device } = useServices();
  const { engine, account } = useSyncServices();
  const { isSyncing, failure, download } = useSyncState();
  const isOnline = useIsOnline();
  const isInterrupted = !isSyncing && (failure !== null || !isOnline);

  useEffect(() => device.keepScreenAwake(), [device]);

  return (
    <SignInPage
      icon="cloud-download"
      title={t("sync.downloadTitle")}
      message={t("sync.downloadMessage")}
    >
      {isInterrupted ? (
        <>
          <Banner message={t("sync.downloadInterrupted")} icon="cloud-off" />
          <Button label={t("common.retry")} onPress={() => engine.sync()} />
          <Button
            variant="text"
            label={t("account.signOut")}
            onPress={() => account.signOut().catch(showSaveError)}
          />
        </>
      ) : (
        <Card className="py-5">
          <DownloadProgressBar download={download} />
        </Card>
      )}
    </SignInPage>
  );
}
