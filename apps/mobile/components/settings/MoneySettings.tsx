import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useAccount, useCategories, useProfile } from '@/hooks/account/use-account';
import { accents } from '@/theme/tokens';

export function MoneySettings(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { defaultCurrency } = useProfile();
  const householdName = useAccount((state) => state.household?.name);
  const categoryCount = useCategories().filter(({ isArchived }) => !isArchived).length;
  return (
    <ListSection title={t('sections.money')}>
      <ListRow
        icon="people"
        iconColor={accents.teal}
        title={t('household')}
        value={householdName}
        accessory="chevron"
        onPress={() => navigation.navigate('Household')}
      />
      <ListRow
        icon="grid"
        iconColor={accents.pink}
        title={t('categories')}
        value={String(categoryCount)}
        accessory="chevron"
        onPress={() => navigation.navigate('Categories')}
      />
      <ListRow
        icon="currency"
        iconColor={accents.green}
        title={t('currencies')}
        value={defaultCurrency}
        accessory="chevron"
        onPress={() => navigation.navigate('Currencies')}
      />
    </ListSection>
  );
}
