import { useEffect, useRef, useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { useWindowLayout } from "../../hooks/useWindowLayout";
import { SelectedChipRefContext } from "./chipRowContext";

interface ChipRowProps {
  children: ReactNode;
  role?: "tablist" | "radiogroup";
  "aria-label"?: string;
}

const MIN_EDGE_GAP = 8;

/** Scrolls sideways and extends through the screen's 16-point padding to the edge. */
export function ChipRow({ children, ...groupProps }: ChipRowProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollXRef = useRef(0);
  const [width, setWidth] = useState(0);
  const [selectedChip, setSelectedChip] = useState<View | null>(null);
  const isMotionReduced = useReducedMotion();
  const { isWide } = useWindowLayout();

  useEffect(() => {
    if (width === 0 || !contentRef.current) return;
    selectedChip?.measureLayout(contentRef.current, (chipX, _chipY, chipWidth) => {
      const scrollX = scrollXRef.current;
      const edgeGap = Math.min(chipX - scrollX, scrollX + width - chipX - chipWidth);
      if (edgeGap >= MIN_EDGE_GAP) return;
      // Centring keeps the neighbours in view; a chip wider than the row shows its start.
      const x = Math.max(0, chipX - Math.max(0, width - chipWidth) / 2);
      scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
    });
  }, [selectedChip, width, isMotionReduced]);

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
        onScroll={({ nativeEvent }) => {
          scrollXRef.current = nativeEvent.contentOffset.x;
        }}
        scrollEventThrottle={16}
      >
        <View ref={contentRef} className="flex-row gap-2 px-4" {...groupProps}>
          <SelectedChipRefContext value={setSelectedChip}>{children}</SelectedChipRefContext>
        </View>
      </ScrollView>
    </View>
  );
}
