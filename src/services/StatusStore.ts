import { isEqual } from "es-toolkit";

/** The status of a background service, for screens to observe. */
export class StatusStore<Status> {
  private readonly listeners = new Set<() => void>();

  constructor(private status: Status) {}

  readonly get = (): Status => this.status;

  /** Returns the function that unsubscribes. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  set(status: Status): void {
    if (isEqual(status, this.status)) return;
    this.status = status;
    this.listeners.forEach((listener) => listener());
  }
}
