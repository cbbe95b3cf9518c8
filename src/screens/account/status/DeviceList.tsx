import { sortBy } from "es-toolkit";
import { useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { TextButton } from "../../../components/buttons/TextButton";
import { Banner } from "../../../components/feedback/Banner";
import { showToast } from "../../../components/feedback/showToast";
import { CardList } from "../../../components/lists/CardList";
import { MenuRow } from "../../../components/lists/MenuRow";
import { LoadingState } from "../../../components/states/LoadingState";
import { useConfirm } from "../../../hooks/useConfirm";
import { useFormatter } from "../../../hooks/useFormatter";
import { useToday } from "../../../hooks/useNow";
import { useSyncServices, useSyncState } from "../../../hooks/useSync";
import { toDateTimeString } from "../../../models/dates";
import type { DeviceSession } from "../../../services/account/Account";
import { describeRequestError } from "../describeRequestError";

export function DeviceList() {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatter();
  const today = useToday();
  const confirm = useConfirm();
  const { account } = useSyncServices();
  const { lastSyncedAt } = useSyncState();
  const [result, setResult] = useState<DeviceSession[] | "failed">();

  const loadDevices = useCallback(() => {
    account.listDevices().then(setResult, () => setResult("failed"));
  }, [account]);
  useEffect(loadDevices, [loadDevices, lastSyncedAt]);

  const getName = (device: DeviceSession) => device.deviceName || t("account.devices.unnamed");

  function describeDevice({ isCurrent, hasKey, lastSeenAt }: DeviceSession): string {
    if (isCurrent) return t("account.devices.current");
    if (!hasKey) return t("account.devices.withoutKey");
    const time = formatRelativeDateTime(toDateTimeString(new Date(lastSeenAt)), today);
    return t("account.devices.lastSeen", { time });
  }

  async function signOutDevice(device: DeviceSession) {
    const isConfirmed = await confirm({
      title: t("account.devices.removeTitle", { name: getName(device) }),
      message: t("account.devices.removeMessage"),
      confirmLabel: t("account.devices.removeConfirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await account
      .signOutDevice(device.id)
      .then(loadDevices, (error: unknown) => showToast(describeRequestError(error)));
  }

  if (result === undefined) return <LoadingState />;
  if (result === "failed") {
    return (
      <Banner
        tone="neutral"
        message={t("account.devices.loadFailed")}
        action={{ label: t("common.retry"), onPress: loadDevices }}
      />
    );
  }
  return (
    <CardList>
      {sortBy(result, [({ isCurrent }) => (isCurrent ? 0 : 1)]).map((device) => (
        <MenuRow
          key={device.id}
          icon="devices"
          tone={device.isCurrent ? "success" : "neutral"}
          title={getName(device)}
          subtitle={describeDevice(device)}
          hasChevron={false}
          actions={
            device.isCurrent ? undefined : (
              <TextButton
                size="small"
                label={t("common.remove")}
                aria-label={t("common.removeItem", { name: getName(device) })}
                onPress={() => signOutDevice(device)}
              />
            )
          }
        />
      ))}
    </CardList>
  );
}
