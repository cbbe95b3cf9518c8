import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useId, useState } from "react";
import { View, type ViewProps } from "react-native";

import { reserveToastClearance } from "../feedback/toastClearance";

/** Controls directly above the bottom safe area, which toasts must not cover. */
export function BottomBar(viewProps: ViewProps) {
  const barId = useId();
  const [height, setHeight] = useState(0);
  useFocusEffect(useCallback(() => reserveToastClearance(barId, height), [barId, height]));

  return (
    <View {...viewProps} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} />
  );
}
