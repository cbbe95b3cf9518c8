import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import type { AgendaItem } from "../../models/occurrences";

/**
 * Remembers what was completed since the screen got the focus. Those items stay where they are:
 * if the next one moved up, a double tap would complete it too.
 */
export function useRetainedItems() {
  const [retainedItems, setRetainedItems] = useState<AgendaItem[]>([]);
  useFocusEffect(
    useCallback(() => () => setRetainedItems((items) => (items.length > 0 ? [] : items)), []),
  );

  const retainItem = useCallback(({ activity, target }: AgendaItem) => {
    const completedItem: AgendaItem = {
      activity: { ...activity, status: "completed" },
      target,
      isStored: true,
    };
    setRetainedItems((items) => [...items, completedItem]);
  }, []);

  return { retainedItems, retainItem };
}
