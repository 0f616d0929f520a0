import type { Rate } from '@tallypaw/domain/money/conversion';
import type { CurrencyCode } from '@tallypaw/domain/money/currency';

import { useAccountSession, useProfile } from '@/hooks/account/use-account';

export type RateTableName = 'conversionRates' | 'lastUsedRates';

type SaveRate = (
  table: RateTableName,
  sourceCurrency: CurrencyCode,
  rate: Rate | null,
) => Promise<void>;

/** Returns a function that stores the rate from a currency to the default one. Null removes it. */
export function useSaveRate(): SaveRate {
  const session = useAccountSession();
  const targetCurrency = useProfile().defaultCurrency;
  return (table, sourceCurrency, rate) =>
    session.dispatch({ type: 'setRate', table, sourceCurrency, targetCurrency, rate });
}
