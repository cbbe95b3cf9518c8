import { clsx } from "clsx";
import { useEffect, type ReactNode } from "react";
import { Keyboard, View } from "react-native";

import { useObservable } from "../../hooks/useObservable";
import { IsLockedContext } from "../../provider/lockContext";
import { LockScreen } from "./LockScreen";
import { useAppLock } from "./useAppLock";

/** Covers `children` while the app is locked. They stay mounted, so an open form keeps its text. */
export function LockGate({ children }: { children: ReactNode }) {
  const appLock = useAppLock();
  const isLocked = useObservable(appLock.isLocked);

  useEffect(() => appLock.isLocked.subscribe(Keyboard.dismiss), [appLock]);

  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        className={clsx("flex-1", isLocked && "pointer-events-none opacity-0 web:invisible")}
      >
        <IsLockedContext value={isLocked}>{children}</IsLockedContext>
      </View>
      {isLocked && (
        <View className="absolute inset-0">
          <LockScreen />
        </View>
      )}
    </>
  );
}
