import { clsx } from "clsx";
import { useEffect, type ReactNode } from "react";
import { Keyboard, View } from "react-native";

import { useIsAppActive } from "../../hooks/useIsAppActive";
import { useObservable } from "../../hooks/useObservable";
import { IsCoveredContext, IsLockedContext } from "../../provider/lockContext";
import { useDeviceSettings } from "../../store/settingsApi";
import { LockScreen } from "./LockScreen";
import { useAppLock } from "./useAppLock";

/** Covers `children` while the app is locked. They stay mounted, so an open form keeps its text. */
export function LockGate({ children }: { children: ReactNode }) {
  const appLock = useAppLock();
  const isLocked = useObservable(appLock.isLocked);
  const { isPasscodeSet } = useDeviceSettings();
  const isAppActive = useIsAppActive();

  useEffect(() => appLock.isLocked.subscribe(Keyboard.dismiss), [appLock]);

  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        className={clsx("flex-1", isLocked && "pointer-events-none opacity-0 web:invisible")}
      >
        <IsLockedContext value={isLocked}>
          <IsCoveredContext value={isPasscodeSet && !isAppActive}>{children}</IsCoveredContext>
        </IsLockedContext>
      </View>
      {isLocked && (
        <View className="absolute inset-0">
          <LockScreen />
        </View>
      )}
    </>
  );
}
