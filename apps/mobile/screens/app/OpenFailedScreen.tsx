import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useSessionManager } from '@/hooks/account/use-session-manager';

export function OpenFailedScreen(): ReactElement {
  const { t } = useTranslation(['app', 'common']);
  const manager = useSessionManager();
  return (
    <Screen
      footer={
        <Button variant="plain" label={t('openFailed.signOut')} onPress={() => manager.signOut()} />
      }
    >
      <EmptyState
        mood="concern"
        title={t('openFailed.title')}
        message={t('openFailed.message')}
        action={{ label: t('common:retry'), onPress: () => manager.reopen() }}
      />
    </Screen>
  );
}
