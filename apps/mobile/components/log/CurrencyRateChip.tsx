import { calculateAmount } from '@tallypaw/domain/logging/calculator';
import {
  listUsedCurrencies,
  type RateInput,
  resolveRateInput,
} from '@tallypaw/domain/logging/rate-input';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ListSection } from '@/components/ui/ListSection';
import { Sheet } from '@/components/ui/Sheet';
import { useProfile } from '@/hooks/account/use-account';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

import { CurrencyRateField } from './CurrencyRateField';

interface CurrencyRateChipProps {
  value: RateInput;
  onChange: (value: RateInput) => void;
  /** Returns the amount to preview as a keypad expression. Called when the sheet opens. */
  getExpression?: () => string;
}

/** The compact currency control. It renders nothing for a user who has only one currency. */
export function CurrencyRateChip({
  value,
  onChange,
  getExpression,
}: CurrencyRateChipProps): ReactElement | null {
  const { t } = useTranslation(['log', 'common']);
  const profile = useProfile();
  const { decimalMark } = useMoneyFormat();
  const [isOpen, setIsOpen] = useState(false);
  const [expression, setExpression] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isRateValid = resolveRateInput(value, decimalMark) !== null;
  const amount = calculateAmount(expression, value.currency);
  const isForeign = value.currency !== value.rateCurrency;

  if (!isOpen && !isForeign && listUsedCurrencies(profile).length === 1) return null;

  function openSheet(): void {
    setExpression(getExpression?.() ?? '');
    setIsSubmitted(false);
    setIsOpen(true);
  }

  function submitRate(): void {
    setIsSubmitted(true);
    setIsOpen(!isRateValid);
  }

  return (
    <>
      <Chip
        label={value.currency}
        aria-label={t('currency.chipLabel', { currency: value.currency })}
        icon={isRateValid ? undefined : 'warning'}
        trailingIcon="chevronDown"
        onPress={openSheet}
      />
      <Sheet
        isVisible={isOpen}
        title={t('currency.title')}
        onClose={() => setIsOpen(false)}
        footer={<Button label={t('common:done')} onPress={submitRate} />}
      >
        <ListSection>
          <CurrencyRateField
            value={value}
            onChange={onChange}
            amountMinor={amount.isValid ? amount.amountMinor : null}
            error={isSubmitted && !isRateValid ? t('common:rateError') : undefined}
          />
        </ListSection>
      </Sheet>
    </>
  );
}
