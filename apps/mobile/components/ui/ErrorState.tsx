import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message?: string;
  onRetry: () => void;
}

export function ErrorState({ message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <EmptyState
      mood="concern"
      title={t('error.title')}
      message={message ?? t('error.message')}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
