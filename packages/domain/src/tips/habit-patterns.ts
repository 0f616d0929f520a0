import { isWeekend } from 'date-fns/isWeekend';

import { countDaysBetween, parseIsoDate, shiftDate, type DateRange } from '../calendar/dates';
import {
  getMonthlyAverages,
  getPeriod,
  isEverydayEntry,
  listLoggedPeriods,
} from '../spending/spending-history';
import { summarizeSpending } from '../spending/summarize-spending';
import {
  getNoteKey,
  groupPurchases,
  listPurchases,
  sumPurchases,
  type Pattern,
  type PatternInput,
  type Purchase,
} from './pattern';

/** A habit is assumed to shrink by a quarter, and a recent rise to be reversed by half. */
export const HABIT_SAVING_SHARE = 0.25;
const RISE_SAVING_SHARE = 0.5;

const MIN_RISE_RATIO = 1.25;
const MIN_RISING_ENTRY_COUNT = 3;
/** A purchase is small up to this fraction of the month's spending, whatever the currency. */
const SMALL_PURCHASE_SHARE = 0.005;
const MIN_SMALL_PURCHASE_COUNT = 8;
const MIN_MERCHANT_PURCHASE_COUNT = 4;
const MIN_WEEKEND_RATIO = 2;
const MIN_WEEKEND_DATE_COUNT = 3;

/** Lists the last month's everyday purchases outside the essential categories. */
function listOptionalPurchases({ entries, categories, today, target }: PatternInput): Purchase[] {
  const optionalIds = new Set(
    categories.filter(({ isEssential }) => !isEssential).map(({ id }) => id),
  );
  const optionalEntries = getPeriod(entries, today, 0).entries.filter(
    (entry) => isEverydayEntry(entry) && optionalIds.has(entry.categoryId),
  );
  return listPurchases(optionalEntries, target);
}

export function findRisingCategories({ entries, today, target }: PatternInput): Pattern[] {
  const earlierPeriods = listLoggedPeriods(entries, today).filter(({ range }) => range.end < today);
  const usualAmounts = getMonthlyAverages(earlierPeriods, target, isEverydayEntry);
  const recentEntries = getPeriod(entries, today, 0).entries.filter(isEverydayEntry);

  return [...summarizeSpending(recentEntries, target).categories].flatMap<Pattern>(
    ([categoryId, { totalMinor: recentMinor, entryCount }]) => {
      const usualMinor = usualAmounts.get(categoryId) ?? 0;
      const isRising = usualMinor > 0 && recentMinor >= usualMinor * MIN_RISE_RATIO;
      if (!isRising || entryCount < MIN_RISING_ENTRY_COUNT) return [];
      const monthlySavingMinor = (recentMinor - usualMinor) * RISE_SAVING_SHARE;
      return { kind: 'risingCategory', categoryId, recentMinor, usualMinor, monthlySavingMinor };
    },
  );
}

/** Groups the small purchases by category, for the categories where they are frequent. */
function listSmallPurchaseGroups(input: PatternInput): [string, Purchase[]][] {
  const { entries, today, target } = input;
  const monthMinor = summarizeSpending(getPeriod(entries, today, 0).entries, target).totalMinor;
  const smallPurchases = listOptionalPurchases(input).filter(
    ({ spendMinor }) => spendMinor <= monthMinor * SMALL_PURCHASE_SHARE,
  );
  return [...groupPurchases(smallPurchases, (entry) => entry.categoryId)].filter(
    ([, purchases]) => purchases.length >= MIN_SMALL_PURCHASE_COUNT,
  );
}

export function findSmallPurchases(input: PatternInput): Pattern[] {
  return listSmallPurchaseGroups(input).map(([categoryId, purchases]) => ({
    kind: 'smallPurchases',
    categoryId,
    purchaseCount: purchases.length,
    totalMinor: sumPurchases(purchases),
    monthlySavingMinor: sumPurchases(purchases) * HABIT_SAVING_SHARE,
  }));
}

/** Leaves out what `findSmallPurchases` covers, or one coffee habit would give the same tip twice. */
export function findFrequentMerchants(input: PatternInput): Pattern[] {
  const smallPurchases = listSmallPurchaseGroups(input).flatMap(([, purchases]) => purchases);
  const coveredIds = new Set(smallPurchases.map(({ entry }) => entry.id));
  const otherPurchases = listOptionalPurchases(input).filter(
    ({ entry }) => !coveredIds.has(entry.id),
  );
  return [...groupPurchases(otherPurchases, getNoteKey).values()]
    .filter((purchases) => purchases.length >= MIN_MERCHANT_PURCHASE_COUNT)
    .map((purchases) => ({
      kind: 'frequentMerchant',
      categoryId: purchases[0].entry.categoryId,
      name: purchases[0].entry.note,
      purchaseCount: purchases.length,
      totalMinor: sumPurchases(purchases),
      monthlySavingMinor: sumPurchases(purchases) * HABIT_SAVING_SHARE,
    }));
}

function countDaysByKind(range: DateRange): { weekendDayCount: number; weekdayCount: number } {
  const dayCount = countDaysBetween(range.start, range.end) + 1;
  const dates = Array.from({ length: dayCount }, (_, index) => shiftDate(range.start, index));
  const weekendDayCount = dates.filter((date) => isWeekend(parseIsoDate(date))).length;
  return { weekendDayCount, weekdayCount: dayCount - weekendDayCount };
}

export function findWeekendSpikes(input: PatternInput): Pattern[] {
  const { range } = getPeriod(input.entries, input.today, 0);
  const { weekendDayCount, weekdayCount } = countDaysByKind(range);
  const groups = groupPurchases(listOptionalPurchases(input), (entry) => entry.categoryId);

  return [...groups].flatMap<Pattern>(([categoryId, purchases]) => {
    const weekendPurchases = purchases.filter(({ entry }) => isWeekend(parseIsoDate(entry.date)));
    const weekendMinor = sumPurchases(weekendPurchases);
    const weekendDayMinor = Math.round(weekendMinor / weekendDayCount);
    const weekdayMinor = Math.round((sumPurchases(purchases) - weekendMinor) / weekdayCount);
    const dateCount = new Set(weekendPurchases.map(({ entry }) => entry.date)).size;
    if (dateCount < MIN_WEEKEND_DATE_COUNT) return [];
    if (weekendDayMinor < weekdayMinor * MIN_WEEKEND_RATIO) return [];
    const excessMinor = (weekendDayMinor - weekdayMinor) * weekendDayCount;
    const monthlySavingMinor = excessMinor * HABIT_SAVING_SHARE;
    return { kind: 'weekendSpike', categoryId, weekendDayMinor, weekdayMinor, monthlySavingMinor };
  });
}
