import { toMajorUnits } from './amount';
import type { CurrencyCode } from './currency';

const MAGNITUDES = [
  { name: 'billions', divisor: 1e9 },
  { name: 'millions', divisor: 1e6 },
  { name: 'thousands', divisor: 1e3 },
] as const;

export interface CompactAmount {
  value: number;
  magnitude: (typeof MAGNITUDES)[number]['name'] | 'units';
}

/** Shortens an amount to fit a calendar cell. Hermes on iOS has no compact notation. */
export function getCompactAmount(amountMinor: number, currency: CurrencyCode): CompactAmount {
  const amountMajor = toMajorUnits(amountMinor, currency);
  const magnitude = MAGNITUDES.find(({ divisor }) => amountMajor.abs().prec(3).gte(divisor));
  const value = amountMajor.div(magnitude?.divisor ?? 1);
  const fractionDigitCount = value.abs().lt(magnitude ? 10 : 1) ? 1 : 0;
  return {
    value: value.round(fractionDigitCount).toNumber(),
    magnitude: magnitude?.name ?? 'units',
  };
}
