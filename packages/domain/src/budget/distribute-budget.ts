import { isCategoryKey, type Category, type CategoryKey } from '../documents/category';
import type { ConversionTarget } from '../money/conversion';
import type { CurrencyCode } from '../money/currency';
import { allocateWholeUnits, roundUpToWholeUnits } from '../money/whole-units';
import {
  getMonthlyAverages,
  isEverydayEntry,
  type HistoryPeriod,
} from '../spending/spending-history';
import type { BudgetProposal, ProposedLimit } from './budget-contracts';
import { getSurveyShares, type Demographics } from './survey-shares';

/** Categories that consist of bills. A fixed cost there replaces the survey's estimate. */
const BILLED_CATEGORY_KEYS: readonly CategoryKey[] = ['housing', 'utilities', 'subscriptions'];

type FixedCosts = Readonly<Record<string, number>>;

interface DistributionInput {
  incomeMinor: number;
  fixedCosts: FixedCosts;
  categories: readonly Category[];
  /** Empty when the user has less than a month of history. */
  periods: readonly HistoryPeriod[];
  demographics: Demographics;
  target: ConversionTarget;
}

interface Baseline {
  categoryId: string;
  isEssential: boolean;
  baselineMinor: number;
}

function sumAmounts(amounts: readonly number[]): number {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

/** Returns income minus fixed costs. No budget can be built when this is zero or less. */
export function getDistributableAmount(incomeMinor: number, fixedCosts: FixedCosts): number {
  return incomeMinor - sumAmounts(Object.values(fixedCosts));
}

function listBaselines(
  input: DistributionInput,
  getEstimatedSpend: (categoryId: string, fixedMinor: number) => number,
): Baseline[] {
  return input.categories
    .filter((category) => !category.isArchived)
    .map(({ id, isEssential }) => ({
      categoryId: id,
      isEssential,
      baselineMinor: roundUpToWholeUnits(
        getEstimatedSpend(id, input.fixedCosts[id] ?? 0),
        input.target.defaultCurrency,
      ),
    }))
    .filter(({ baselineMinor }) => baselineMinor > 0);
}

function listHabitBaselines(input: DistributionInput): Baseline[] {
  const { periods, target } = input;
  const everyday = getMonthlyAverages(periods, target, isEverydayEntry);
  const recurring = getMonthlyAverages(periods, target, (entry) => !isEverydayEntry(entry));
  return listBaselines(input, (categoryId, fixedMinor) => {
    // A fixed cost that no recurring entry accounts for was logged by hand, among the everyday entries.
    const manualFixedMinor = Math.max(0, fixedMinor - (recurring.get(categoryId) ?? 0));
    return (everyday.get(categoryId) ?? 0) - manualFixedMinor;
  });
}

function listSurveyBaselines(input: DistributionInput): Baseline[] {
  const shares = getSurveyShares(input.demographics);
  return listBaselines(input, (categoryId, fixedMinor) => {
    if (!isCategoryKey(categoryId)) return 0;
    if (fixedMinor > 0 && BILLED_CATEGORY_KEYS.includes(categoryId)) return 0;
    return (shares.get(categoryId) ?? 0) * input.incomeMinor - fixedMinor;
  });
}

function allocateByBaseline(
  totalMinor: number,
  baselines: readonly Baseline[],
  currency: CurrencyCode,
): [categoryId: string, amountMinor: number][] {
  if (baselines.length === 0) return [];
  const weights = baselines.map(({ baselineMinor }) => baselineMinor);
  const amounts = allocateWholeUnits(totalMinor, weights, currency);
  return baselines.map(({ categoryId }, index) => [categoryId, amounts[index] ?? 0]);
}

/** Allocates in proportion to `baselines`; essentials first when they exceed `distributableMinor`. */
function allocateDistributable(
  distributableMinor: number,
  baselines: readonly Baseline[],
  currency: CurrencyCode,
): Map<string, number> {
  const sumBaselines = (rows: readonly Baseline[]): number =>
    sumAmounts(rows.map(({ baselineMinor }) => baselineMinor));
  if (distributableMinor >= sumBaselines(baselines)) {
    return new Map(allocateByBaseline(distributableMinor, baselines, currency));
  }
  const essentials = baselines.filter(({ isEssential }) => isEssential);
  const nonEssentials = baselines.filter(({ isEssential }) => !isEssential);
  const essentialMinor = Math.min(distributableMinor, sumBaselines(essentials));
  return new Map([
    ...allocateByBaseline(essentialMinor, essentials, currency),
    ...allocateByBaseline(distributableMinor - essentialMinor, nonEssentials, currency),
  ]);
}

function getReason(
  baseline: Baseline | undefined,
  allocatedMinor: number,
): ProposedLimit['reason'] {
  if (baseline === undefined) return 'fixedOnly';
  if (allocatedMinor < baseline.baselineMinor) return 'trimmed';
  return baseline.isEssential && allocatedMinor === baseline.baselineMinor
    ? 'protected'
    : 'covered';
}

/**
 * Distributes income minus fixed costs over the active categories, and adds each fixed cost to its
 * own category. Returns null when neither the habits nor the survey cover any active category.
 */
export function distributeBudget(input: DistributionInput): BudgetProposal | null {
  const distributableMinor = getDistributableAmount(input.incomeMinor, input.fixedCosts);
  if (distributableMinor <= 0) {
    throw new RangeError(`incomeMinor must exceed fixedCosts, received ${input.incomeMinor}`);
  }
  const habitBaselines = listHabitBaselines(input);
  const basis = habitBaselines.length > 0 ? 'habits' : 'statistics';
  const baselines = basis === 'habits' ? habitBaselines : listSurveyBaselines(input);
  if (baselines.length === 0) return null;

  const currency = input.target.defaultCurrency;
  const allocations = allocateDistributable(distributableMinor, baselines, currency);
  const categoryIds = new Set([...allocations.keys(), ...Object.keys(input.fixedCosts)]);
  const limits = [...categoryIds].map((categoryId) => {
    const baseline = baselines.find((candidate) => candidate.categoryId === categoryId);
    const allocatedMinor = allocations.get(categoryId) ?? 0;
    const fixedMinor = input.fixedCosts[categoryId] ?? 0;
    return {
      categoryId,
      limitMinor: allocatedMinor + fixedMinor,
      fixedMinor,
      baselineMinor: baseline?.baselineMinor ?? 0,
      reason: getReason(baseline, allocatedMinor),
    };
  });
  limits.sort((left, right) => right.limitMinor - left.limitMinor);
  return { basis, distributableMinor, limits };
}
