import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '@/theme/use-theme';

import { EmptyState } from './EmptyState';

interface PremiumPromptProps {
  feature: 'customPet' | 'fusion' | 'reportHistory' | 'tipRefresh';
}

export function PremiumPrompt({ feature }: PremiumPromptProps): ReactElement {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <EmptyState
      mood="praise"
      icon="premium"
      iconColor={colors.premium}
      title={t(`premium.${feature}.title`)}
      message={t(`premium.${feature}.message`)}
      action={{ label: t('premium.action'), onPress: () => navigation.navigate('Premium') }}
    />
  );
}
