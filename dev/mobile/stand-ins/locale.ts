import type { Locale } from '@/lib/services/locale';

export function createLocaleStandIn(overrides: Partial<Locale> = {}): Locale {
  return {
    languageTag: 'en-US',
    decimalMark: '.',
    currencyCode: 'USD',
    firstWeekday: 0,
    ...overrides,
  };
}
