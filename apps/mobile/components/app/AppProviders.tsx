import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { UiProvider } from '@/components/ui/UiProvider';
import { ServicesContext } from '@/hooks/use-services';
import { i18n } from '@/lib/i18n';
import { createQueryClient } from '@/lib/query-client';
import type { AppServices } from '@/lib/services/app-services';

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={queryClient}>
              <UiProvider>{children}</UiProvider>
            </QueryClientProvider>
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
