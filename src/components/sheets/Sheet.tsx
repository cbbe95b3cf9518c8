import { clsx } from "clsx";
import { use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useWindowLayout } from "../../hooks/useWindowLayout";
import { IsCoveredContext, IsLockedContext } from "../../provider/lockContext";
import { ThemeScope } from "../../provider/ThemeScope";
import { IconButton } from "../buttons/IconButton";
import { ToastHost } from "../feedback/ToastHost";
import { RefreshControlContext } from "../layout/refreshControlContext";
import { TransitionView } from "../motion/TransitionView";
import { AppText } from "../text/AppText";
import { SheetScrollView } from "./SheetScrollView";
import { useDismissal } from "./useDismissal";

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays visible under the content. */
  footer?: ReactNode;
  /** Gives the sheet a fixed height, for content that scrolls and pads itself. */
  hasList?: boolean;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  hidden: { opacity: 0 },
  bottomSheet: { width: "100%", flexShrink: 1 },
  dialog: { width: "100%", maxWidth: 512, flexShrink: 1 },
});

/**
 * A bottom sheet, or a centred dialog on a wide window. It is open while it is mounted, so it
 * animates out when dismissed, but not when a choice unmounts it and may present something else.
 */
export function Sheet({ title, onClose, children, footer, hasList = false }: SheetProps) {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const bottomInset = isWide ? 0 : insets.bottom;
  // A Modal would show above the lock screen.
  const isLocked = use(IsLockedContext);
  // The iOS app switcher's blur covers only the root view, which a Modal is presented above.
  const isCovered = use(IsCoveredContext);
  const { isExiting, dismiss } = useDismissal(onClose);

  return (
    <Modal
      visible={!isLocked}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      // While a Modal animates out, iOS refuses to present another one, a picker or a share sheet.
      animationType="none"
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      onRequestClose={dismiss}
    >
      <ThemeScope>
        <View
          collapsable={false}
          pointerEvents={isExiting ? "none" : "auto"}
          style={[styles.container, isCovered && styles.hidden]}
        >
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-bottomInset}
            style={styles.container}
          >
            <View
              className={clsx(
                "flex-1 items-center",
                isWide ? "justify-center pb-6" : "justify-end",
              )}
              style={{ paddingTop: insets.top + 24 }}
            >
              <TransitionView effect="fade" isExiting={isExiting} style={StyleSheet.absoluteFill}>
                <Pressable
                  aria-hidden
                  tabIndex={-1}
                  onPress={dismiss}
                  className="flex-1 bg-scrim"
                />
              </TransitionView>
              <TransitionView
                effect={isWide ? "fade" : "slide"}
                isExiting={isExiting}
                style={isWide ? styles.dialog : styles.bottomSheet}
              >
                <View
                  onAccessibilityEscape={dismiss}
                  className={clsx(
                    "shrink border-border bg-background",
                    isWide ? "rounded-3xl border" : "rounded-t-3xl border-t",
                    hasList && "h-[680px]",
                  )}
                  style={{ paddingBottom: bottomInset }}
                >
                  <View className="flex-row items-center gap-2 pb-2 pl-5 pr-2 pt-3">
                    <AppText role="heading" variant="name" className="flex-1">
                      {title}
                    </AppText>
                    <IconButton
                      icon="close"
                      color="textMuted"
                      label={t("common.close")}
                      onPress={dismiss}
                    />
                  </View>
                  {hasList ? (
                    <View className="flex-1">
                      {/* Pulling down a picker's list must not sync, as the screen under it does. */}
                      <RefreshControlContext value={undefined}>{children}</RefreshControlContext>
                    </View>
                  ) : (
                    <SheetScrollView>{children}</SheetScrollView>
                  )}
                  {footer && <View className="gap-2 px-4 pb-4 pt-2">{footer}</View>}
                </View>
              </TransitionView>
            </View>
          </KeyboardAvoidingView>
          <ToastHost position="top" />
        </View>
      </ThemeScope>
    </Modal>
  );
}
