import type { DateOrder } from './date-cell';

/** Returns the order in which the locale writes a numeric date. */
export function getLocaleDateOrder(languageTag: string): DateOrder {
  const text = new Date(2033, 10, 22).toLocaleDateString(languageTag);
  if (text.startsWith('2033')) return 'YMD';
  return text.startsWith('11') ? 'MDY' : 'DMY';
}
