const heightsByBar = new Map<string, number>();
const listeners = new Set<() => void>();

/** Keeps toasts above a bar of `height` points until the returned function is called. */
export function reserveToastClearance(barId: string, height: number): () => void {
  heightsByBar.set(barId, height);
  listeners.forEach((listener) => listener());
  return () => {
    heightsByBar.delete(barId);
    listeners.forEach((listener) => listener());
  };
}

export function subscribeToToastClearance(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The height of the tallest bar on screen, without the bottom safe area. */
export function getToastClearance(): number {
  return Math.max(0, ...heightsByBar.values());
}
