import type { Activity } from "./activity";

export class ActivityStatusError extends Error {
  override name = "ActivityStatusError";

  constructor(operation: string, { id, status }: Pick<Activity, "id" | "status">) {
    super(
      `Activity status forbids the operation (operation=${operation}, id=${id}, status=${status})`,
    );
  }
}
