import type { RateInput } from '@tallypaw/domain/logging/rate-input';
import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrencyPicker } from '@/components/currency/CurrencyPicker';
import { RateField } from '@/components/log/RateField';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';

interface CurrencyFieldsProps {
  /** The currency of rows that name none. */
  currency: CurrencyCode;
  onCurrencyChange: (currency: CurrencyCode) => void;
  rateInputs: RateInput[];
  onRateChange: (rateInput: RateInput) => void;
  getRateError: (rateInput: RateInput) => string | undefined;
}

/** The statement's currency, and a rate for each foreign currency that its rows use. */
export function CurrencyFields({
  currency,
  onCurrencyChange,
  rateInputs,
  onRateChange,
  getRateError,
}: CurrencyFieldsProps): ReactElement {
  const { t } = useTranslation('import');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const usedCurrencies = rateInputs.map((input) => input.currency);
  const isSetByRows = usedCurrencies.length > 0 && !usedCurrencies.includes(currency);
  return (
    <ListSection title={t('mapping.currency')}>
      {isSetByRows ? (
        <ListRow title={t('mapping.rowCurrency')} value={usedCurrencies.join(', ')} />
      ) : (
        <ListRow
          title={t('mapping.statementCurrency')}
          value={currency}
          accessory="chevron"
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {rateInputs
        .filter((input) => input.currency !== input.rateCurrency)
        .map((input) => (
          <RateField
            key={input.currency}
            value={input}
            onChange={onRateChange}
            error={getRateError(input)}
          />
        ))}
      <CurrencyPicker
        isVisible={isPickerOpen}
        selectedCode={currency}
        onSelect={onCurrencyChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </ListSection>
  );
}
