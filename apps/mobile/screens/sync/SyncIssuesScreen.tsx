import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RefusedChangeRow } from '@/components/sync/RefusedChangeRow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useSyncViewModel } from '@/hooks/sync/use-sync-view-model';
import { accents } from '@/theme/tokens';

const MAX_WAITING_ROW_COUNT = 20;

export function SyncIssuesScreen(): ReactElement {
  const { t } = useTranslation('sync');
  const viewModel = useSyncViewModel();
  const { refusedChanges, waitingChanges, waitingReason, unreadableMessage } = viewModel;
  const hiddenRowCount = waitingChanges.length - MAX_WAITING_ROW_COUNT;
  const isSynced = refusedChanges.length === 0 && waitingChanges.length === 0;

  return (
    <Screen
      titleBar={<TitleBar title={t('title')} leading="back" />}
      footer={
        <Button
          variant="secondary"
          icon="sync"
          label={t('syncNow')}
          isLoading={viewModel.isSyncing}
          onPress={viewModel.syncNow}
        />
      }
    >
      {unreadableMessage !== null && (
        <Banner
          tone="warning"
          title={t('unreadable.title')}
          message={unreadableMessage}
          action={{
            label: t('unreadable.acknowledge'),
            onPress: viewModel.acknowledgeUnreadableData,
          }}
        />
      )}
      {refusedChanges.length > 0 && (
        <ListSection title={t('refused.title')} footer={t('refused.footer')}>
          {refusedChanges.map((change) => (
            <RefusedChangeRow
              key={change.recordId}
              change={change}
              onRetry={() => viewModel.retryChange(change)}
              onDiscard={() => viewModel.discardChange(change)}
            />
          ))}
        </ListSection>
      )}
      {waitingChanges.length > 0 && (
        <ListSection title={t('waiting.title')} footer={t(`waiting.${waitingReason}`)}>
          {waitingChanges.slice(0, MAX_WAITING_ROW_COUNT).map(({ recordId, title, subtitle }) => (
            <ListRow
              key={recordId}
              accessible
              icon="cloudUpload"
              iconColor={accents.gray}
              title={title}
              subtitle={subtitle}
            />
          ))}
          {hiddenRowCount > 0 && <ListRow title={t('waiting.more', { count: hiddenRowCount })} />}
        </ListSection>
      )}
      {isSynced && (
        <EmptyState
          mood="praise"
          icon="cloudDone"
          title={t('synced.title')}
          message={t('synced.message')}
        />
      )}
    </Screen>
  );
}
