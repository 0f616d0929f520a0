import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface NeedsConnectionStateProps {
  message?: string;
  onRetry?: () => void;
}

export function NeedsConnectionState({
  message,
  onRetry,
}: NeedsConnectionStateProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <EmptyState
      mood="sleeping"
      icon="offline"
      title={t('needsConnection.title')}
      message={message ?? t('needsConnection.message')}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}
