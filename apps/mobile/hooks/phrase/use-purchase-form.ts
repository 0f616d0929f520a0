import { isPrivateByDefault } from '@tallypaw/domain/household/sharing';
import { createRateInput } from '@tallypaw/domain/logging/rate-input';
import type { Purchase } from '@tallypaw/domain/phrase/phrase-contracts';

import { useProfile } from '@/hooks/account/use-account';
import { useEntryForm, type EntryForm } from '@/hooks/log/use-entry-form';
import { useCategorySuggester } from '@/hooks/suggestion/use-category-suggester';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

/** Returns the Detailed form, filled in from a spoken `purchase`. */
export function usePurchaseForm(purchase: Purchase): EntryForm {
  const profile = useProfile();
  const suggestCategory = useCategorySuggester();
  const { decimalMark, formatAmountInput } = useMoneyFormat();
  const { amountMinor, currency, categoryKey, date, note, isRefund } = purchase;
  return useEntryForm({
    amountText: amountMinor === null ? '' : formatAmountInput(amountMinor, currency),
    rate: createRateInput(currency, profile, decimalMark),
    categoryId: suggestCategory(note, categoryKey),
    date,
    note,
    paymentMethod: null,
    items: [],
    isRefund,
    isPrivate: isPrivateByDefault(profile),
  });
}
