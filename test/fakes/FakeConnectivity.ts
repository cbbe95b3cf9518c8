import type { Connectivity } from "../../src/interfaces/Connectivity";

export class FakeConnectivity implements Connectivity {
  private online = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  isOnline = () => this.online;

  subscribe = (listener: (isOnline: boolean) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  setOnline(isOnline: boolean) {
    this.online = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}
