import { useRef, type ReactNode } from "react";
import { Platform, ScrollView, TextInput, View, type LayoutChangeEvent } from "react-native";

const INPUT_MARGIN = 16;

/** A sheet's scrolling body. It keeps the focused input visible when the keyboard shrinks it. */
export function SheetScrollView({ children }: { children: ReactNode }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedInput(event: LayoutChangeEvent) {
    // Android and browsers do this themselves.
    if (Platform.OS !== "ios" || !contentRef.current) return;
    const viewportHeight = event.nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const offset = top + height + INPUT_MARGIN - viewportHeight;
        scrollViewRef.current?.scrollTo({ y: Math.max(offset, 0) });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedInput}
    >
      <View ref={contentRef} collapsable={false} className="gap-3 px-4 pb-4">
        {children}
      </View>
    </ScrollView>
  );
}
