import { createRateInput, listUsedCurrencies } from '@tallypaw/domain/logging/rate-input';
import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CurrencyPicker } from '@/components/currency/CurrencyPicker';
import { ListRow } from '@/components/ui/ListRow';
import { useProfile } from '@/hooks/account/use-account';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

import { RateField, type RateFieldProps } from './RateField';

/** `ListSection` rows: the currency and, when it is foreign, its rate. */
export function CurrencyRateField(props: RateFieldProps): ReactElement {
  const { t } = useTranslation('log');
  const profile = useProfile();
  const { decimalMark } = useMoneyFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { currency, rateCurrency } = props.value;

  function selectCurrency(code: CurrencyCode): void {
    if (code !== currency) props.onChange(createRateInput(code, profile, decimalMark));
  }

  return (
    <View>
      <ListRow
        title={t('currency.label')}
        value={currency}
        accessory="chevron"
        onPress={() => setIsPickerOpen(true)}
      />
      {currency !== rateCurrency && <RateField {...props} />}
      <CurrencyPicker
        isVisible={isPickerOpen}
        selectedCode={currency}
        preferredCodes={listUsedCurrencies(profile)}
        onSelect={selectCurrency}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}
