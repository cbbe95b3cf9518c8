import { clsx } from "clsx";
import { use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useWindowLayout } from "../../hooks/useWindowLayout";
import { IsLockedContext } from "../../provider/lockContext";
import { ThemeScope } from "../../provider/ThemeScope";
import { IconButton } from "../buttons/IconButton";
import { AppText } from "../text/AppText";

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays visible under the content. */
  footer?: ReactNode;
  /** Gives the sheet a fixed height, for content that scrolls and pads itself. */
  hasList?: boolean;
}

const styles = StyleSheet.create({ container: { flex: 1 } });

/** A bottom sheet, or a centred dialog on a wide window. It is open while it is mounted. */
export function Sheet({ title, onClose, children, footer, hasList = false }: SheetProps) {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // A Modal would show above the lock screen.
  const isLocked = use(IsLockedContext);

  return (
    <Modal
      visible={!isLocked}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? "none" : "fade"}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <View
            className={clsx("flex-1 items-center", isWide ? "justify-center pb-6" : "justify-end")}
            style={{ paddingTop: insets.top + 24 }}
          >
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={onClose}
              className="absolute inset-0 bg-scrim"
            />
            <View
              onAccessibilityEscape={onClose}
              className={clsx(
                "w-full shrink border-border bg-background",
                isWide ? "max-w-lg rounded-3xl border" : "rounded-t-3xl border-t",
                hasList && "h-[680px]",
              )}
              style={{ paddingBottom: isWide ? 0 : insets.bottom }}
            >
              <View className="flex-row items-center gap-2 pb-2 pl-5 pr-2 pt-3">
                <AppText role="heading" variant="name" className="flex-1">
                  {title}
                </AppText>
                <IconButton
                  icon="close"
                  color="textMuted"
                  label={t("common.close")}
                  onPress={onClose}
                />
              </View>
              {hasList ? (
                <View className="flex-1">{children}</View>
              ) : (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerClassName="gap-3 px-4 pb-4"
                >
                  {children}
                </ScrollView>
              )}
              {footer && <View className="gap-2 px-4 pb-4 pt-2">{footer}</View>}
            </View>
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
