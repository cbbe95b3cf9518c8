export interface Connectivity {
  /** False without a network link or when the API's `/health` fails; true until that is known. */
  isOnline(): boolean;
  /** Calls `listener` on each change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
