import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';

export function DownloadScreen({ entryCount }: { entryCount: number }): ReactElement {
  const { t } = useTranslation('app');
  const message =
    entryCount === 0 ? t('downloading') : t('downloadingEntries', { count: entryCount });
  return (
    <Screen>
      <LoadingState message={message} />
    </Screen>
  );
}
