import { useEffect, useRef, useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { useWindowLayout } from "../../hooks/useWindowLayout";

interface ChipRowProps {
  children: ReactNode;
  role?: "tablist" | "radiogroup";
  "aria-label"?: string;
  /** The x coordinate of a chip's right edge that has to be in view when the row appears. */
  revealedX?: number;
}

/** Leaves part of the next chip in view, to show that the row goes on. */
const NEXT_CHIP_CLEARANCE = 40;

/** Scrolls sideways and extends through the screen's 16-point padding to the edge. */
export function ChipRow({ children, revealedX = 0, ...groupProps }: ChipRowProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);

  useEffect(() => {
    if (width === 0 || revealedX <= width) return;
    scrollViewRef.current?.scrollTo({
      x: revealedX + NEXT_CHIP_CLEARANCE - width,
      animated: false,
    });
  }, [revealedX, width]);

  const { isWide } = useWindowLayout();

  // A mouse wheel does not scroll sideways, and sub-tabs are few enough to wrap.
  if (isWide && groupProps.role === "tablist") {
    return (
      <View className="-my-1 flex-row flex-wrap gap-x-2" {...groupProps}>
        {children}
      </View>
    );
  }
  return (
    <View className="-mx-4 -my-1">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={isWide}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View className="flex-row gap-2 px-4" {...groupProps}>
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
