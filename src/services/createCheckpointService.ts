import type { Notebook } from "../database/Notebook";
import type { BackgroundService } from "./backgroundServices";
import { BackgroundTask } from "./BackgroundTask";

export const CHECKPOINT_DELAY_MS = 3000;

/**
 * Empties the write-ahead log once writes pause. The app is killed rather than closed, so otherwise
 * the log keeps its largest size, each launch reads it, and a later tap pays for its checkpoint.
 */
export function createCheckpointService(notebook: Notebook): BackgroundService {
  const task = new BackgroundTask(() => notebook.checkpoint());
  const scheduleCheckpoint = () => task.schedule(CHECKPOINT_DELAY_MS);

  return {
    start() {
      const unsubscribe = notebook.subscribe(scheduleCheckpoint);
      scheduleCheckpoint();
      return () => {
        unsubscribe();
        task.cancel();
      };
    },
    handleBackground: () => task.flush(),
  };
}
