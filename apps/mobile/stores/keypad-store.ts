import { createStore, type StoreApi } from 'zustand';

interface KeypadState {
  expression: string;
  /** Why the last save was refused. The next key press clears it. */
  errorMessage: string | null;
}

export type KeypadStore = StoreApi<KeypadState>;

/** Holds the typed amount outside React state, so that a key press re-renders only its display. */
export function createKeypadStore(): KeypadStore {
  return createStore<KeypadState>(() => ({ expression: '', errorMessage: null }));
}
