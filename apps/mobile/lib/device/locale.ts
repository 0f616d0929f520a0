import { getCalendars, getLocales } from 'expo-localization';

import type { Locale } from '@/lib/services/locale';

export function getDeviceLocale(): Locale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    decimalMark: locale.decimalSeparator === ',' ? ',' : '.',
    currencyCode: locale.currencyCode,
    firstWeekday: (calendar.firstWeekday ?? 1) - 1,
  };
}
