import type { Pet } from '@tallypaw/domain/documents/pet';
import { useContext, useSyncExternalStore } from 'react';

import { AccountSessionContext } from './use-account';

function subscribeToNothing(): () => void {
  return () => {};
}

/** Returns the active pet, or null on screens that are shown without an account. */
export function useOptionalPet(): Pet | null {
  const store = useContext(AccountSessionContext)?.store;
  return useSyncExternalStore(
    store?.subscribe ?? subscribeToNothing,
    () => store?.getState().activePet ?? null,
  );
}
