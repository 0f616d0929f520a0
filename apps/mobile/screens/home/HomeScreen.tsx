import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeBudgetCard } from '@/components/budget/HomeBudgetCard';
import { EntryRow } from '@/components/entry/EntryRow';
import { FirstLogCard } from '@/components/home/FirstLogCard';
import { LogButton } from '@/components/log/LogButton';
import { HomePetScene } from '@/components/pet/HomePetScene';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { ListSection } from '@/components/ui/ListSection';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useHomeViewModel } from '@/hooks/home/use-home-view-model';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const viewModel = useHomeViewModel();
  const { hasEntries, recentEntries, recentStatus } = viewModel;

  return (
    <Screen
      titleBar={
        <TitleBar
          variant="large"
          title={t('title')}
          actions={
            <IconButton icon="settings" label={t('settings')} onPress={viewModel.openSettings} />
          }
        />
      }
      floating={<LogButton />}
      onRefresh={viewModel.refreshAccount}
    >
      <HomePetScene />
      {!hasEntries && <FirstLogCard petName={viewModel.petName} />}
      <HomeBudgetCard />
      <SyncIndicator />
      {recentEntries.length > 0 && (
        <ListSection
          title={t('recent')}
          action={{ label: t('common:seeAll'), onPress: viewModel.openEntries }}
        >
          {recentEntries.map(({ entry, category, dayLabel }) => (
            <EntryRow
              key={entry.id}
              entry={entry}
              category={category}
              detail={dayLabel}
              onPress={() => viewModel.openEntry(entry)}
            />
          ))}
        </ListSection>
      )}
      {hasEntries && recentEntries.length === 0 && recentStatus === 'loading' && <LoadingState />}
      {recentStatus === 'error' && (
        <Banner
          tone="negative"
          message={t('recentFailed')}
          action={{ label: t('common:retry'), onPress: viewModel.retryRecent }}
        />
      )}
    </Screen>
  );
}
