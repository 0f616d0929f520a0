import { type CurrencyCode, getMinorDigits } from '@tallypaw/domain/money/currency';
import type { ReactElement } from 'react';

import { useMoneyFormat } from '@/hooks/ui/use-money-format';

import { AppText } from './AppText';
import { TextField, type TextFieldProps } from './TextField';

const MAX_TEXT_LENGTH = 20;

interface AmountFieldProps extends TextFieldProps {
  currency: CurrencyCode;
}

/** Holds the typed text. Read it with `parseAmount` and the locale's decimal mark. */
export function AmountField({ currency, ...fieldProps }: AmountFieldProps): ReactElement {
  const { formatAmountInput } = useMoneyFormat();
  // A placeholder in words, such as "No limit", takes no currency code.
  const isCurrencyVisible = fieldProps.placeholder === undefined || fieldProps.value !== '';
  return (
    <TextField
      keyboardType={getMinorDigits(currency) === 0 ? 'number-pad' : 'decimal-pad'}
      returnKeyType="done"
      maxLength={MAX_TEXT_LENGTH}
      placeholder={formatAmountInput(0, currency)}
      trailing={isCurrencyVisible && <AppText color="secondaryText">{currency}</AppText>}
      {...fieldProps}
    />
  );
}
