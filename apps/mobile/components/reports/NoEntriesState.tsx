import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

interface NoEntriesStateProps {
  title?: string;
  message: string;
}

export function NoEntriesState({ title, message }: NoEntriesStateProps): ReactElement {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const action = { label: t('logEntry'), onPress: () => navigation.navigate('Log', {}) };
  return <EmptyState title={title} message={message} action={action} />;
}
