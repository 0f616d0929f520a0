import type { IsoDate } from '@tallypaw/domain/calendar/dates';
import type { Category } from '@tallypaw/domain/documents/category';
import type { Entry } from '@tallypaw/domain/documents/entry';
import type { Pet } from '@tallypaw/domain/documents/pet';
import { hasPremium, type Profile } from '@tallypaw/domain/documents/profile';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { AccountSession } from '@/stores/account-session';
import type { AccountState } from '@/stores/account-store';

/** Holds a session only while a signed-in, onboarded user's screens are shown. */
export const AccountSessionContext = createContext<AccountSession | null>(null);

export function useAccountSession(): AccountSession {
  const session = useContext(AccountSessionContext);
  if (session === null) throw new Error('useAccountSession requires an AccountSessionContext');
  return session;
}

/** `selector` must return a primitive or an existing object, never a new array or object. */
export function useAccount<Value>(selector: (state: AccountState) => Value): Value {
  return useStore(useAccountSession().store, selector);
}

export function useProfile(): Profile {
  return useAccount((state) => state.profile);
}

export function useActivePet(): Pet {
  return useAccount((state) => state.activePet);
}

/** Returns the user's categories in their order, archived ones included. */
export function useCategories(): readonly Category[] {
  return useAccount((state) => state.categories);
}

export function useToday(): IsoDate {
  return useAccount((state) => state.today);
}

export function useIsOnline(): boolean {
  return useAccount((state) => state.isOnline);
}

export function useIsPremium(): boolean {
  const { clock } = useAccountSession().services;
  return useAccount((state) => hasPremium(state.profile, clock.now()));
}

/** Returns one of the user's own entries if its month is loaded and it has not been deleted. */
export function useEntry(entryId: string): Entry | undefined {
  const session = useAccountSession();
  return useAccount(() => session.findEntry(entryId));
}
