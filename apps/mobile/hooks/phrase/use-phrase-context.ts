import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import type { PhraseContext } from '@tallypaw/domain/phrase/phrase-contracts';

import { useToday } from '@/hooks/account/use-account';
import { useServices } from '@/hooks/use-services';

const DECEMBER_31 = new Date(2020, 11, 31);

export function usePhraseContext(currency: CurrencyCode): PhraseContext {
  const today = useToday();
  const { languageTag } = useServices().locale;
  const isDayFirst = DECEMBER_31.toLocaleDateString(languageTag).startsWith('31');
  return { today, currency, isDayFirst };
}
