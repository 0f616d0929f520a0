import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function CrashScreen({ onReset }: { onReset: () => void }): ReactElement {
  const { t } = useTranslation('app');
  // An error in the first screen's render skips the effect that normally hides the splash screen.
  useEffect(() => hideSplashScreen(), []);

  return (
    <Screen>
      <EmptyState
        mood="concern"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.action'), onPress: onReset }}
      />
    </Screen>
  );
}
