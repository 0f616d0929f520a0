import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useIsOnline } from '@/hooks/account/use-account';

const EXPLAINED_REASONS = [
  'no-categories',
  'missing-rate',
  'rate-limited',
  'too-little-data',
  'wrong-date',
] as const;

/** Says that the phone is offline, or why the last call to a function failed. */
export function CallNotice({
  failureReason,
}: {
  failureReason: string | undefined;
}): ReactElement | null {
  const { t } = useTranslation(['budget', 'common']);
  const isOnline = useIsOnline();
  if (!isOnline || failureReason === 'offline') {
    return (
      <Banner
        icon="offline"
        title={t('common:needsConnection.title')}
        message={t('failure.offline')}
      />
    );
  }
  if (failureReason === undefined) return null;

  const reason = EXPLAINED_REASONS.find((candidate) => candidate === failureReason) ?? 'other';
  return (
    <Banner tone="negative" title={t('common:error.title')} message={t(`failure.${reason}`)} />
  );
}
