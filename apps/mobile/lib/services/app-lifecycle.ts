/** `inactive` is iOS's state under the app switcher or a system prompt. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  /** Calls `listener` on each change. Returns the function that unsubscribes. */
  subscribe(listener: (state: LifecycleState) => void): () => void;
}
