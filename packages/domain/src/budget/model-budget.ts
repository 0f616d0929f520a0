import type { Category } from '../documents/category';
import type { ConversionTarget } from '../money/conversion';
import { allocateWholeUnits, roundToWholeUnits } from '../money/whole-units';
import { getMonthlyAverages, type HistoryPeriod } from '../spending/spending-history';
import type { ModelBudget } from './budget-contracts';
import { getSurveyShares, type Demographics } from './survey-shares';

/** Turns a fraction into the integer weight that allocation needs. */
const SHARE_PRECISION = 1_000_000;
const CLOSE_TOLERANCE = 0.1;

interface ModelInput {
  monthlyTotalMinor: number;
  demographics: Demographics;
  categories: readonly Category[];
  periods: readonly HistoryPeriod[];
  target: ConversionTarget;
}

/** Returns the mean monthly spend in whole units, or 0 without history. */
export function getSpendingLevel(
  periods: readonly HistoryPeriod[],
  target: ConversionTarget,
): number {
  const averages = [...getMonthlyAverages(periods, target).values()];
  const totalMinor = averages.reduce((sum, averageMinor) => sum + averageMinor, 0);
  return roundToWholeUnits(totalMinor, target.defaultCurrency);
}

/** Compares `ownMinor` with `modelMinor`. A relative difference up to `CLOSE_TOLERANCE` is close. */
export function compareWithModel(
  ownMinor: number,
  modelMinor: number,
): 'above' | 'below' | 'close' {
  if (Math.abs(ownMinor - modelMinor) <= modelMinor * CLOSE_TOLERANCE) return 'close';
  return ownMinor > modelMinor ? 'above' : 'below';
}

/**
 * Splits `monthlyTotalMinor` by the survey's shares, beside the user's own averages. Returns null
 * when every default category is archived.
 */
export function buildModelBudget(input: ModelInput): ModelBudget | null {
  const { monthlyTotalMinor, demographics, categories, periods, target } = input;
  const shares = [...getSurveyShares(demographics)].filter(([key]) =>
    categories.some(({ id, isArchived }) => id === key && !isArchived),
  );
  if (shares.length === 0) return null;

  const weights = shares.map(([, share]) => Math.round(share * SHARE_PRECISION));
  const amounts = allocateWholeUnits(monthlyTotalMinor, weights, target.defaultCurrency);
  const modelAmounts = new Map<string, number>(
    shares.map(([key], index) => [key, amounts[index] ?? 0]),
  );
  const ownAmounts = getMonthlyAverages(periods, target);
  const lines = [...new Set([...modelAmounts.keys(), ...ownAmounts.keys()])].map((categoryId) => ({
    categoryId,
    modelMinor: modelAmounts.get(categoryId) ?? 0,
    ownMinor: periods.length === 0 ? null : (ownAmounts.get(categoryId) ?? 0),
  }));
  return { lines: lines.sort((left, right) => right.modelMinor - left.modelMinor) };
}
