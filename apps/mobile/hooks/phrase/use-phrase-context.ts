import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import type { PhraseContext } from '@tallypaw/domain/phrase/phrase-contracts';
import { getLocaleDateOrder } from '@tallypaw/domain/calendar/locale-date-order';

import { useToday } from '@/hooks/account/use-account';
import { useServices } from '@/hooks/use-services';

export function usePhraseContext(currency: CurrencyCode): PhraseContext {
  const today = useToday();
  const { languageTag } = useServices().locale;
  const isDayFirst = getLocaleDateOrder(languageTag) === 'DMY';
  return { today, currency, isDayFirst };
}
