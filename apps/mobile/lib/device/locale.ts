import { getLocales } from 'expo-localization';

import type { Locale } from '@/lib/services/locale';

export function getDeviceLocale(): Locale {
  const [locale] = getLocales();
  return {
    languageTag: locale.languageTag,
    decimalMark: locale.decimalSeparator === ',' ? ',' : '.',
    currencyCode: locale.currencyCode,
    regionCode: locale.regionCode,
  };
}
