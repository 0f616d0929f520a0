import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { AuthUser } from '@/lib/services/auth';
import type { SessionManager } from '@/stores/session-manager';

export const SessionManagerContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  const manager = useContext(SessionManagerContext);
  if (manager === null) throw new Error('useSessionManager requires a SessionManagerContext');
  return manager;
}

export function useAuthUser(): AuthUser | null {
  return useStore(useSessionManager().store, (state) => state.user);
}
