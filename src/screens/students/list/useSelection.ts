import { xor } from "es-toolkit";
import { useCallback, useState } from "react";

import { useHardwareBack } from "../../../hooks/useHardwareBack";

/** `selectedIds` is null outside selection mode. Android's back button leaves that mode. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const toggleId = useCallback((id: string) => setSelectedIds((ids) => xor(ids ?? [], [id])), []);
  const endSelection = useCallback(() => setSelectedIds(null), []);
  useHardwareBack(selectedIds ? endSelection : null);
  return { selectedIds, setSelectedIds, toggleId, endSelection };
}
