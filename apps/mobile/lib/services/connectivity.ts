export interface Connectivity {
  isOnline(): Promise<boolean>;
  /** Calls `listener` on each change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
