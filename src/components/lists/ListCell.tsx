import { use } from "react";
import { View, type LayoutChangeEvent, type ViewProps } from "react-native";

import { ListRefContext } from "./listRefContext";

/**
 * FlashList's cell. A layout event can arrive after a search has shortened the list, and FlashList
 * throws on an `index` that it no longer has.
 */
export function ListCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }) {
  const listRef = use(ListRefContext);

  function reportLayout(event: LayoutChangeEvent) {
    if (listRef?.current?.getLayout(index)) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={reportLayout} />;
}
