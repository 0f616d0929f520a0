import {
  type AmountError,
  formatAmount,
  formatPlainAmount,
  type FractionDisplay,
} from '@tallypaw/domain/money/amount';
import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import type { DecimalMark } from '@tallypaw/domain/money/decimal-text';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/use-services';

interface MoneyFormat {
  decimalMark: DecimalMark;
  /** `$1,234.50`, or `−$5.00`. */
  formatMoney: (amountMinor: number, currency: CurrencyCode, fraction?: FractionDisplay) => string;
  /** Rounded to whole units: `$1,235`. */
  formatWholeMoney: (amountMinor: number, currency: CurrencyCode) => string;
  /** The text of an amount field: `1234,50`. */
  formatAmountInput: (amountMinor: number, currency: CurrencyCode) => string;
  /** `$` for USD in the United States, `US$` in Canada. */
  getCurrencySymbol: (currency: CurrencyCode) => string;
  /** The message for an error from `parseAmount`. */
  formatAmountError: (error: AmountError) => string;
}

export function useMoneyFormat(): MoneyFormat {
  const { t } = useTranslation('common');
  const { languageTag, decimalMark } = useServices().locale;
  return {
    decimalMark,
    formatMoney: (amountMinor, currency, fraction) =>
      formatAmount(amountMinor, currency, languageTag, fraction),
    formatWholeMoney: (amountMinor, currency) =>
      formatAmount(amountMinor, currency, languageTag, 'never'),
    formatAmountInput: (amountMinor, currency) =>
      formatPlainAmount(amountMinor, currency, decimalMark),
    // Hermes lacks NumberFormat.formatToParts on iOS.
    getCurrencySymbol: (currency) =>
      formatAmount(0, currency, languageTag, 'never')
        .replace((0).toLocaleString(languageTag), '')
        .trim(),
    formatAmountError: (error) => t(`amountError.${error}`),
  };
}
