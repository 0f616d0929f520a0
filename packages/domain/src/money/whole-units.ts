import { allocateAmount } from './allocation';
import { getMinorDigits, type CurrencyCode } from './currency';

function getUnitMinor(currency: CurrencyCode): number {
  return 10 ** getMinorDigits(currency);
}

export function roundUpToWholeUnits(amountMinor: number, currency: CurrencyCode): number {
  return Math.ceil(amountMinor / getUnitMinor(currency)) * getUnitMinor(currency);
}

export function roundToWholeUnits(amountMinor: number, currency: CurrencyCode): number {
  return Math.round(amountMinor / getUnitMinor(currency)) * getUnitMinor(currency);
}

/**
 * Splits `totalMinor` like `allocateAmount`, but in whole units, which read better as limits. The
 * fraction of a unit goes to the largest weight, so the parts still sum exactly.
 */
export function allocateWholeUnits(
  totalMinor: number,
  weights: readonly number[],
  currency: CurrencyCode,
): number[] {
  const unitMinor = getUnitMinor(currency);
  const largestIndex = weights.indexOf(Math.max(...weights));
  return allocateAmount(Math.floor(totalMinor / unitMinor), weights).map(
    (unitCount, index) =>
      unitCount * unitMinor + (index === largestIndex ? totalMinor % unitMinor : 0),
  );
}
