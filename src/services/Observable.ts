import { isEqual } from "es-toolkit";

/** An immutable value with change listeners, in the shape that `useSyncExternalStore` expects. */
export class Observable<Value> {
  private readonly listeners = new Set<() => void>();

  constructor(private value: Value) {}

  getValue = (): Value => this.value;

  /** Returns the function that unsubscribes. */
  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** An equal `value` notifies no listener. */
  setValue(value: Value): void {
    if (isEqual(value, this.value)) return;
    this.value = value;
    this.listeners.forEach((listener) => listener());
  }
}
