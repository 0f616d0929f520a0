import { buildProfile } from '../../../../dev/scripts/seed/build-account';
import {
  buildBudget,
  buildEntriesByMonth,
  buildEntry,
} from '../../../../test/support/build-documents';
import { shiftDate } from '../calendar/dates';
import type { Budget } from '../documents/budget';
import type { Entry } from '../documents/entry';
import { evaluateTone } from './tone';

interface Situation {
  entry?: Partial<Entry>;
  earlierEntry?: Partial<Entry>;
  budget?: Partial<Budget>;
  streakDays?: number;
  today?: string;
}

/** Returns the cause for a 10.00 Groceries entry logged on `today`. */
function getCause({ streakDays = 1, today = '2026-03-10', ...situation }: Situation) {
  const entry = buildEntry({ date: today, ...situation.entry });
  const earlierEntries = situation.earlierEntry
    ? [buildEntry({ date: today, ...situation.earlierEntry })]
    : [];
  const loggedDays = Array.from({ length: streakDays }, (_, index) => shiftDate(today, -index));
  return evaluateTone({
    entry,
    profile: buildProfile({ loggedDays: loggedDays.reverse() }),
    ownLedger: {
      entriesByMonth: buildEntriesByMonth([entry, ...earlierEntries]),
      categories: [],
      budgets: situation.budget ? [buildBudget(situation.budget)] : [],
    },
    householdLedger: null,
    today,
  }).cause;
}

const EXCEEDED_BUDGET = { categoryLimits: { groceries: 999 } };
const HEALTH_ITEM = { label: 'Bandages', amountMinor: 1000, categoryId: 'health' };

describe('evaluateTone', () => {
  it.each<[string, string, Situation]>([
    ['routine', 'a first entry', {}],
    ['overLimit', 'a category past its limit', { budget: EXCEEDED_BUDGET }],
    [
      'routine',
      'a category exactly at its limit',
      { budget: { categoryLimits: { groceries: 1000 } } },
    ],
    [
      'overLimit',
      'an item’s category past its limit',
      { entry: { items: [HEALTH_ITEM] }, budget: { categoryLimits: { health: 999 } } },
    ],
    [
      'routine',
      'a refund in a category past its limit',
      { entry: { isRefund: true }, earlierEntry: { amountMinor: 9000 }, budget: EXCEEDED_BUDGET },
    ],
    ['unusuallyLarge', 'more than 3 times the average', { earlierEntry: { amountMinor: 333 } }],
    [
      'routine',
      'exactly 3 times the average',
      { entry: { amountMinor: 999 }, earlierEntry: { amountMinor: 333 } },
    ],
    [
      'routine',
      'a small entry 31 days earlier',
      { earlierEntry: { amountMinor: 1, date: '2026-02-07' } },
    ],
    ['routine', 'a small entry elsewhere', { earlierEntry: { amountMinor: 1, categoryId: 'fun' } }],
    ['streak', 'a 14-day streak', { streakDays: 14 }],
    ['routine', 'an 8-day streak', { streakDays: 8 }],
    ['overLimit', 'a 7-day streak past a limit', { streakDays: 7, budget: EXCEEDED_BUDGET }],
    [
      'underBudget',
      'under 80% on day 20',
      { today: '2026-03-20', budget: { overallLimitMinor: 1251 } },
    ],
    [
      'routine',
      'exactly 80% on day 20',
      { today: '2026-03-20', budget: { overallLimitMinor: 1250 } },
    ],
    [
      'routine',
      'under 80% on day 19',
      { today: '2026-03-19', budget: { overallLimitMinor: 9000 } },
    ],
    ['routine', 'day 20 without a budget', { today: '2026-03-20' }],
  ])('gives %s for %s', (expectedCause, _, situation) => {
    expect(getCause(situation)).toBe(expectedCause);
  });
});
