import { getBudgetStatus, getEffectiveBudget } from '../budget/effective-budget';
import { countDaysInMonth, getDayOfMonth, getMonthOf } from '../calendar/dates';
import { isEverydayEntry } from '../spending/spending-history';
import { summarizeSpending } from '../spending/summarize-spending';
import { HABIT_SAVING_SHARE } from './habit-patterns';
import type { Pattern, PatternInput } from './pattern';

/** A projection from fewer days or entries than these is unreliable. */
const MIN_PROJECTION_DAY = 7;
const MIN_PROJECTION_ENTRY_COUNT = 3;

/** Finds the category limits that this month has passed, or will pass at its everyday pace. */
export function findLimitOverruns(input: PatternInput): Pattern[] {
  const { entries, categories, budgets, today, target } = input;
  const month = getMonthOf(today);
  const day = getDayOfMonth(today);
  const monthEntries = entries.filter((entry) => getMonthOf(entry.date) === month);
  const everyday = summarizeSpending(monthEntries.filter(isEverydayEntry), target);
  const budget = getEffectiveBudget(budgets, month);
  const status = getBudgetStatus(budget, summarizeSpending(monthEntries, target), target);

  return [...status.categories].flatMap<Pattern>(([categoryId, { limitMinor, spentMinor }]) => {
    const { totalMinor: everydayMinor = 0, entryCount = 0 } =
      everyday.categories.get(categoryId) ?? {};
    const facts = { categoryId, limitMinor, spentMinor };
    if (spentMinor > limitMinor) {
      // The advice is to pause the category, which is impossible for an essential one.
      if (categories.some(({ id, isEssential }) => id === categoryId && isEssential)) return [];
      const savingMinor = Math.min(spentMinor - limitMinor, everydayMinor * HABIT_SAVING_SHARE);
      return { kind: 'limitPassed', ...facts, monthlySavingMinor: savingMinor };
    }

    if (day < MIN_PROJECTION_DAY || entryCount < MIN_PROJECTION_ENTRY_COUNT) return [];
    const expectedMinor = Math.round((everydayMinor / day) * (countDaysInMonth(month) - day));
    const projectedMinor = spentMinor + expectedMinor;
    if (projectedMinor <= limitMinor) return [];
    const savingMinor = Math.min(projectedMinor - limitMinor, projectedMinor * HABIT_SAVING_SHARE);
    return { kind: 'limitAtRisk', ...facts, projectedMinor, monthlySavingMinor: savingMinor };
  });
}
