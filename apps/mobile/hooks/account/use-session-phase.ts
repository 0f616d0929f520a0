import { useQueryClient } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { SessionPhase } from '@/stores/session-manager';

import { useSessionManager } from './use-session-manager';

/** Returns the session's phase, and hides the splash screen once there is something to show. */
export function useSessionPhase(): SessionPhase {
  const phase = useStore(useSessionManager().store, (state) => state.phase);
  const queryClient = useQueryClient();
  const { status } = phase;

  useEffect(() => {
    if (status !== 'opening') hideSplashScreen();
    if (status === 'signedOut') queryClient.clear();
  }, [status, queryClient]);

  return phase;
}
