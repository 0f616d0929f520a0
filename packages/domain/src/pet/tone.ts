import { getBudgetStatus, getEffectiveBudget, type LimitStatus } from '../budget/effective-budget';
import { getDayOfMonth, getMonthOf, getTrailingRange, type IsoDate } from '../calendar/dates';
import type { Entry } from '../documents/entry';
import type { Profile } from '../documents/profile';
import type { Tone } from '../documents/reply';
import type { ConversionTarget } from '../money/conversion';
import { selectEntries, type Ledger, type LedgerScope } from '../spending/ledger';
import { getEntrySpend, summarizeSpending } from '../spending/summarize-spending';
import { getStreakDays } from './progress';

export const AVERAGE_DAY_COUNT = 30;
const LARGE_ENTRY_FACTOR = 3;
const PRAISE_STREAK_INTERVAL = 7;
const UNDER_BUDGET_FIRST_DAY = 20;
const UNDER_BUDGET_SHARE = 0.8;

export type ToneCause = 'overLimit' | 'unusuallyLarge' | 'streak' | 'underBudget' | 'routine';

const TONES_BY_CAUSE: Record<ToneCause, Tone> = {
  overLimit: 'concern',
  unusuallyLarge: 'concern',
  streak: 'praise',
  underBudget: 'praise',
  routine: 'neutral',
};

export interface ScopedLimit extends LimitStatus {
  scope: LedgerScope;
}

interface CategoryLimit extends ScopedLimit {
  categoryId: string;
}

/** Why the pet answers an entry as it does. Amounts are in the user's default currency. */
export interface ToneFacts {
  tone: Tone;
  cause: ToneCause;
  streakDays: number;
  /** The limit of one of the entry's categories in the entry's month; an exceeded one if any. */
  categoryLimit: CategoryLimit | null;
  overallLimit: ScopedLimit | null;
  /** The mean entry of the category over the preceding 30 days. Null without an earlier entry. */
  averageMinor: number | null;
}

export interface ToneInput {
  entry: Entry;
  /** The profile and ledgers as they are after the entry was saved. */
  profile: Profile;
  ownLedger: Ledger;
  /** Null unless the entry is shared. */
  householdLedger: Ledger | null;
  today: IsoDate;
}

interface EntryLimits {
  categoryLimits: CategoryLimit[];
  overallLimit: ScopedLimit | null;
}

function getEntryLimits(
  entry: Entry,
  ledger: Ledger | null,
  scope: LedgerScope,
  target: ConversionTarget,
): EntryLimits {
  const month = getMonthOf(entry.date);
  const budget = getEffectiveBudget(ledger?.budgets ?? [], month);
  // Undefined for a household month that has not been fetched, whose spend is unknown.
  const entries = ledger?.entriesByMonth[month];
  if (entries === undefined || budget === null) return { categoryLimits: [], overallLimit: null };

  const summary = summarizeSpending(entries, target);
  const status = getBudgetStatus(budget, summary, target);
  const categoryLimits = (entry.items.length > 0 ? entry.items : [entry]).flatMap(
    ({ categoryId }) => {
      const limit = status.categories.get(categoryId);
      return limit === undefined ? [] : [{ ...limit, scope, categoryId }];
    },
  );
  return { categoryLimits, overallLimit: status.overall && { ...status.overall, scope } };
}

function getCategoryAverage(entry: Entry, ledger: Ledger, target: ConversionTarget): number | null {
  const range = getTrailingRange(entry.date, AVERAGE_DAY_COUNT);
  const earlierEntries = selectEntries(ledger.entriesByMonth, range).filter(
    ({ id, categoryId, isRefund }) =>
      categoryId === entry.categoryId && id !== entry.id && !isRefund,
  );
  const { totalMinor, entryCount } = summarizeSpending(earlierEntries, target);
  return entryCount === 0 ? null : totalMinor / entryCount;
}

function isUnderBudget(entry: Entry, limit: LimitStatus | null, today: IsoDate): boolean {
  return (
    limit !== null &&
    getMonthOf(entry.date) === getMonthOf(today) &&
    getDayOfMonth(today) >= UNDER_BUDGET_FIRST_DAY &&
    limit.spentMinor < limit.limitMinor * UNDER_BUDGET_SHARE
  );
}

/** Applies the tone rules in order: concern, praise, neutral. A refund never causes concern. */
export function evaluateTone(input: ToneInput): ToneFacts {
  const { entry, profile, ownLedger, householdLedger, today } = input;
  const ownLimits = getEntryLimits(entry, ownLedger, 'mine', profile);
  const householdLimits = getEntryLimits(entry, householdLedger, 'household', profile);
  const categoryLimits = [...ownLimits.categoryLimits, ...householdLimits.categoryLimits];
  const exceededLimit = categoryLimits.find((limit) => limit.remainingMinor < 0);
  const overallLimit = ownLimits.overallLimit ?? householdLimits.overallLimit;
  const averageMinor = getCategoryAverage(entry, ownLedger, profile);
  const spendMinor = getEntrySpend(entry, profile) ?? 0;
  const streakDays = getStreakDays(profile.loggedDays, today);

  function getCause(): ToneCause {
    if (exceededLimit !== undefined && !entry.isRefund) return 'overLimit';
    if (averageMinor !== null && spendMinor > LARGE_ENTRY_FACTOR * averageMinor) {
      return 'unusuallyLarge';
    }
    if (streakDays > 0 && streakDays % PRAISE_STREAK_INTERVAL === 0) return 'streak';
    return isUnderBudget(entry, overallLimit, today) ? 'underBudget' : 'routine';
  }

  const cause = getCause();
  return {
    tone: TONES_BY_CAUSE[cause],
    cause,
    streakDays,
    categoryLimit: exceededLimit ?? categoryLimits[0] ?? null,
    overallLimit,
    averageMinor: averageMinor === null ? null : Math.round(averageMinor),
  };
}
