import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useIsPremium } from '@/hooks/account/use-account';
import { accents } from '@/theme/tokens';

export function PremiumSettings(): ReactElement {
  const { t } = useTranslation('premium');
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  return (
    <ListSection>
      <ListRow
        icon="premium"
        iconColor={accents.purple}
        title={t('title')}
        value={t(isPremium ? 'settings.active' : 'settings.free')}
        accessory="chevron"
        onPress={() => navigation.navigate('Premium')}
      />
    </ListSection>
  );
}
