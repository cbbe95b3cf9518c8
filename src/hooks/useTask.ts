import { useRef, useState } from "react";

export type TaskState<Result> =
  | { status: "idle" }
  | { status: "running"; progress: number }
  | { status: "done"; result: Result }
  | { status: "failed"; error: unknown };

type Operation<Result> = (onProgress: (fraction: number) => void) => Promise<Result>;

/** Runs one long operation at a time and keeps its progress and outcome. */
export function useTask<Result>() {
  const [task, setTask] = useState<TaskState<Result>>({ status: "idle" });
  // A ref, because a second tap can precede the next render.
  const isRunning = useRef(false);

  async function runTask(operation: Operation<Result>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    const showProgress = (progress: number) => setTask({ status: "running", progress });
    showProgress(0);
    try {
      setTask({ status: "done", result: await operation(showProgress) });
    } catch (error) {
      setTask({ status: "failed", error });
    } finally {
      isRunning.current = false;
    }
  }

  return { task, runTask, resetTask: () => setTask({ status: "idle" }) };
}
