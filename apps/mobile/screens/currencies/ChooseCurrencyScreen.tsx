import type { StaticScreenProps } from '@react-navigation/native';
import { listUsedCurrencies } from '@tallypaw/domain/logging/rate-input';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencyList } from '@/components/currency/CurrencyList';
import { RateSheet } from '@/components/currency/RateSheet';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useProfile } from '@/hooks/account/use-account';
import {
  type CurrencyPurpose,
  useChooseCurrencyViewModel,
} from '@/hooks/currency/use-choose-currency-view-model';

type ChooseCurrencyScreenProps = StaticScreenProps<{ purpose: CurrencyPurpose }>;

export function ChooseCurrencyScreen({ route }: ChooseCurrencyScreenProps): ReactElement {
  const { t } = useTranslation('currencies');
  const { purpose } = route.params;
  const profile = useProfile();
  const { rateRequest, selectCurrency, closeRateRequest } = useChooseCurrencyViewModel(purpose);
  const isDefault = purpose === 'default';
  const title = t(isDefault ? 'default.label' : 'lastUsedRates.add');

  return (
    <Screen isScrollable={false} titleBar={<TitleBar title={title} leading="back" />}>
      <CurrencyList
        selectedCode={isDefault ? profile.defaultCurrency : null}
        preferredCodes={isDefault ? listUsedCurrencies(profile) : []}
        onSelect={selectCurrency}
      />
      {rateRequest && <RateSheet {...rateRequest} onClose={closeRateRequest} />}
    </Screen>
  );
}
