import { calculateAmount } from '@tallypaw/domain/logging/calculator';
import { formatExpression, hasOperator } from '@tallypaw/domain/logging/keypad';
import { convertRateInput, type RateInput } from '@tallypaw/domain/logging/rate-input';
import { formatPlainAmount } from '@tallypaw/domain/money/amount';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useMoneyFormat } from '@/hooks/ui/use-money-format';
import type { KeypadStore } from '@/stores/keypad-store';

import { useEntryErrorMessage } from './use-entry-error-message';

interface AmountDisplayModel {
  symbol: string;
  /** The typed number, or the live result of the expression. */
  amountText: string;
  /** Empty until the user types an operator. */
  expressionText: string;
  hint: string;
  errorMessage: string | null;
  isPlaceholder: boolean;
}

export function useAmountDisplay(store: KeypadStore, rate: RateInput): AmountDisplayModel {
  const { t } = useTranslation('log');
  const { decimalMark, formatMoney, getCurrencySymbol } = useMoneyFormat();
  const getErrorMessage = useEntryErrorMessage();
  const { expression, errorMessage } = useStore(store);
  const result = calculateAmount(expression, rate.currency);
  const isCalculation = hasOperator(expression);

  function getAmountText(): string {
    if (!isCalculation) return formatExpression(expression || '0', decimalMark);
    if (!result.isValid) return '0';
    return formatExpression(formatPlainAmount(result.amountMinor, rate.currency), decimalMark);
  }

  function getHint(): string {
    if (!result.isValid) return t('keypad.emptyHint');
    const convertedMinor = convertRateInput(result.amountMinor, rate, decimalMark);
    return convertedMinor === null
      ? t('keypad.saveHint')
      : t('keypad.convertedHint', { amount: formatMoney(convertedMinor, rate.rateCurrency) });
  }

  // Zero is a normal step on the way to 0.50, so it is an error only when the user saves it.
  const liveErrorMessage =
    result.isValid || result.error === 'notPositive' ? null : getErrorMessage(result.error);

  return {
    symbol: getCurrencySymbol(rate.currency),
    amountText: getAmountText(),
    expressionText: isCalculation ? formatExpression(expression, decimalMark) : '',
    hint: getHint(),
    errorMessage: errorMessage ?? liveErrorMessage,
    isPlaceholder: expression === '' || (isCalculation && !result.isValid),
  };
}
