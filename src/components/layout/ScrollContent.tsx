import { clsx } from "clsx";
import { useContext, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { RefreshControlContext } from "./refreshControlContext";

// Leaves room under the caret for a field's error or suggestions.
const KEYBOARD_CLEARANCE = 72;

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

interface ScrollContentProps {
  children: ReactNode;
  /** Limits the content to the form width on wide windows. */
  isNarrow?: boolean;
}

/** A screen's scrolling body: pads the edges, spaces its children and avoids the keyboard. */
export function ScrollContent({ children, isNarrow = false }: ScrollContentProps) {
  const refreshControl = useContext(RefreshControlContext);
  return (
    <KeyboardAwareScrollView
      refreshControl={refreshControl}
      // A keyboard must be able to scroll a screen that has no control.
      tabIndex={0}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View
        className={clsx("w-full grow gap-3 self-center px-4 pb-6 pt-1", isNarrow && "max-w-form")}
      >
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
