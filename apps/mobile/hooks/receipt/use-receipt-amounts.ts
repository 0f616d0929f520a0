import { toMinorUnits } from '@tallypaw/domain/money/amount';
import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import { createAmountTextCodec, type AmountTextCodec } from '@tallypaw/domain/receipt/amount-text';

import { useMoneyFormat } from '@/hooks/ui/use-money-format';

interface ReceiptAmounts extends AmountTextCodec {
  /** `$12.50` for "12.50". */
  formatDisplay: (amount: string) => string;
}

/** Formats and parses a receipt draft's decimal amounts in the user's locale. */
export function useReceiptAmounts(currency: CurrencyCode): ReceiptAmounts {
  const { decimalMark, formatMoney, formatAmountError } = useMoneyFormat();
  return {
    ...createAmountTextCodec(currency, decimalMark, formatAmountError),
    formatDisplay: (amount) => formatMoney(toMinorUnits(amount, currency), currency),
  };
}
