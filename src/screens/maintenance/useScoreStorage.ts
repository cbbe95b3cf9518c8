import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { useServices } from "../../hooks/useServices";
import { useSyncServices } from "../../hooks/useSync";
import type { StoredFile } from "../../interfaces/FileStore";

interface ScoreStorage {
  storedFiles: StoredFile[];
  unusedFiles: StoredFile[];
}

/** The score files on this device, read each time the screen gains focus. */
export function useScoreStorage() {
  const { files } = useServices();
  const { media } = useSyncServices();
  const [state, setState] = useState<{ data?: ScoreStorage; isError: boolean }>({ isError: false });

  const refetch = useCallback(async () => {
    try {
      const storedFiles = await files.list("scores");
      const unusedFiles = await media.listUnusedScores();
      setState({ data: { storedFiles, unusedFiles }, isError: false });
    } catch {
      setState({ isError: true });
    }
  }, [files, media]);

  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  return { ...state, refetch };
}
