import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';

import { AppProviders } from '@/components/app/AppProviders';
import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { SessionManagerContext } from '@/hooks/account/use-session-manager';
import type { AppServices } from '@/lib/services/app-services';
import { RootNavigator, type RootNavigatorProps } from '@/navigation/RootNavigator';
import { CrashScreen } from '@/screens/app/CrashScreen';
import { SessionManager } from '@/stores/session-manager';

void preventAutoHideAsync();

interface AppProps extends RootNavigatorProps {
  services: AppServices;
}

export function App({ services, navigationRef }: AppProps): ReactElement {
  const [sessionManager] = useState(() => new SessionManager(services));
  useEffect(() => sessionManager.start(), [sessionManager]);

  return (
    <AppProviders services={services}>
      <SessionManagerContext value={sessionManager}>
        <ErrorBoundary renderFallback={(reset) => <CrashScreen onReset={reset} />}>
          <RootNavigator navigationRef={navigationRef} />
        </ErrorBoundary>
      </SessionManagerContext>
    </AppProviders>
  );
}
