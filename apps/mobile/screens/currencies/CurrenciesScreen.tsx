import { useNavigation } from '@react-navigation/native';
import { listSavedRates } from '@tallypaw/domain/money/change-default-currency';
import { getCurrencyName } from '@tallypaw/domain/money/search-currencies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SavedRateRow } from '@/components/currency/SavedRateRow';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useProfile } from '@/hooks/account/use-account';
import { accents } from '@/theme/tokens';

export function CurrenciesScreen(): ReactElement {
  const { t } = useTranslation('currencies');
  const navigation = useNavigation();
  const profile = useProfile();
  const { defaultCurrency } = profile;
  const lastUsedRates = listSavedRates(profile.lastUsedRates, defaultCurrency);
  const conversionRates = listSavedRates(profile.conversionRates, defaultCurrency);

  return (
    <Screen titleBar={<TitleBar title={t('title')} leading="back" />}>
      <ListSection footer={t('default.footer')}>
        <ListRow
          icon="currency"
          iconColor={accents.green}
          title={t('default.label')}
          subtitle={getCurrencyName(defaultCurrency)}
          value={defaultCurrency}
          accessory="chevron"
          onPress={() => navigation.navigate('ChooseCurrency', { purpose: 'default' })}
        />
      </ListSection>
      <ListSection title={t('lastUsedRates.title')} footer={t('lastUsedRates.footer')}>
        {lastUsedRates.map((saved) => (
          <SavedRateRow key={saved.sourceCurrency} table="lastUsedRates" {...saved} />
        ))}
        <ListRow
          tone="action"
          title={t('lastUsedRates.add')}
          onPress={() => navigation.navigate('ChooseCurrency', { purpose: 'additional' })}
        />
      </ListSection>
      {conversionRates.length > 0 && (
        <ListSection title={t('conversionRates.title')} footer={t('conversionRates.footer')}>
          {conversionRates.map((saved) => (
            <SavedRateRow key={saved.sourceCurrency} table="conversionRates" {...saved} />
          ))}
        </ListSection>
      )}
    </Screen>
  );
}
