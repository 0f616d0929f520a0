import {
  formatIsoDate,
  getMonthOf,
  parseIsoDate,
  shiftDate,
  shiftMonth,
  type IsoDate,
} from '@tallypaw/domain/calendar/dates';
import type { Budget } from '@tallypaw/domain/documents/budget';
import type { Entry } from '@tallypaw/domain/documents/entry';
import type { RecurringRule } from '@tallypaw/domain/documents/recurring-rule';
import { getReplyMonth, type Reply } from '@tallypaw/domain/documents/reply';
import { getRecurringEntryId, listUngeneratedDates } from '@tallypaw/domain/recurring/schedule';

import { createRandom } from './random';
import type { AccountSeed } from './seed-account';
import {
  CATEGORY_LIMITS,
  FOREIGN_PURCHASES,
  HABITS,
  MONTHLY_PAYMENTS,
  RECEIPT_ITEMS,
} from './spending-habits';

const HISTORY_MONTH_COUNT = 14;
const STREAK_DAYS = 12;

const PERSONAL_USD_FIELDS = {
  currency: 'USD',
  rateToDefault: '1',
  rateCurrency: 'USD',
  isPrivate: false,
  householdId: null,
};

type EntryFields = Pick<Entry, 'id' | 'date' | 'amountMinor' | 'categoryId'> & Partial<Entry>;

/** Returns 14 months of entries, budgets and rules up to today, with a stage-3 fox named Miso. */
export function createHistorySeed(): AccountSeed {
  const today = formatIsoDate(new Date());
  const firstDate = `${shiftMonth(getMonthOf(today), 1 - HISTORY_MONTH_COUNT)}-01`;
  const createdAt = parseIsoDate(firstDate).getTime();
  const rules = MONTHLY_PAYMENTS.map((payment) => createRule(payment, firstDate));
  const coffee = createSeedEntry({
    id: 'coffee',
    date: today,
    amountMinor: 480,
    categoryId: 'dining',
    note: 'Blue Door Cafe',
  });
  const reply = createReply(coffee);

  return {
    profile: {
      createdAt,
      reminderTime: '20:30',
      food: 3,
      loggedDays: Array.from({ length: STREAK_DAYS }, (_, index) =>
        shiftDate(today, index + 1 - STREAK_DAYS),
      ),
      collectedForms: { hatchling: createdAt, c1: createdAt, c2: createdAt, c3: createdAt },
      lastUsedRates: { EUR_USD: '1.09', JPY_USD: '0.0067' },
      latestReply: reply,
    },
    pet: { formId: 'c3', xp: 1640 },
    budgets: [createSeedBudget(getMonthOf(firstDate))],
    recurringRules: rules.map((rule) => ({
      ...rule,
      lastGeneratedMonth: listUngeneratedDates(rule, today).map(getMonthOf).at(-1) ?? null,
    })),
    replies: [reply],
    entries: [
      coffee,
      ...createHabitEntries({ start: firstDate, end: today }, 1),
      ...createEdgeCaseEntries(today),
      ...rules.flatMap((rule) => createRuleEntries(rule, today)),
    ],
  };
}

/** Returns the purchases of `HABITS` from `start` to `end`. The same arguments give the same entries. */
export function createHabitEntries(
  { start, end }: { start: IsoDate; end: IsoDate },
  randomSeed: number,
): Entry[] {
  const getRandom = createRandom(randomSeed);
  const entries: Entry[] = [];
  for (let date = end; date >= start; date = shiftDate(date, -1)) {
    for (const { categoryId, timesPerMonth, amountRange, notes } of HABITS) {
      if (getRandom() >= timesPerMonth / 30) continue;
      const [minimum, maximum] = amountRange;
      entries.push(
        createSeedEntry({
          id: `habit-${randomSeed}-${entries.length}`,
          date,
          categoryId,
          amountMinor: Math.round(minimum + getRandom() * (maximum - minimum)),
          note: notes[Math.floor(getRandom() * notes.length)] ?? '',
          paymentMethod: getRandom() < 0.8 ? 'card' : 'cash',
        }),
      );
    }
  }
  return entries;
}

export function createSeedBudget(month: string): Budget {
  return {
    id: month,
    month,
    householdId: null,
    currency: 'USD',
    overallLimitMinor: 240_000,
    categoryLimits: CATEGORY_LIMITS,
    categoryLabels: [],
    source: 'manual',
  };
}

/** Returns the foreign purchases, one entry with items and one refund. */
function createEdgeCaseEntries(today: IsoDate): Entry[] {
  return [
    ...FOREIGN_PURCHASES.map(({ daysAgo, ...purchase }, index) =>
      createSeedEntry({ ...purchase, id: `foreign-${index}`, date: shiftDate(today, -daysAgo) }),
    ),
    createSeedEntry({
      id: 'with-items',
      date: shiftDate(today, -1),
      amountMinor: 1250,
      categoryId: 'groceries',
      note: 'Corner market',
      items: RECEIPT_ITEMS,
      mode: 'receipt',
    }),
    createSeedEntry({
      id: 'refund',
      date: shiftDate(today, -2),
      amountMinor: 1499,
      categoryId: 'shopping',
      note: 'Returned umbrella',
      isRefund: true,
    }),
  ];
}

function createRule(payment: (typeof MONTHLY_PAYMENTS)[number], firstDate: IsoDate): RecurringRule {
  return {
    ...PERSONAL_USD_FIELDS,
    ...payment,
    startMonth: getMonthOf(firstDate),
    endMonth: null,
    lastGeneratedMonth: null,
    createdAt: parseIsoDate(firstDate).getTime(),
  };
}

function createRuleEntries(rule: RecurringRule, today: IsoDate): Entry[] {
  const { id: recurringId, amountMinor, categoryId, note } = rule;
  return listUngeneratedDates(rule, today).map((date) => {
    const id = getRecurringEntryId(recurringId, getMonthOf(date));
    return createSeedEntry({
      id,
      date,
      amountMinor,
      categoryId,
      note,
      recurringId,
      mode: 'recurring',
    });
  });
}

function createReply(entry: Entry): Reply {
  return {
    id: entry.id,
    text: `${STREAK_DAYS} days in a row! I hope that coffee made your morning.`,
    tone: 'praise',
    createdAt: entry.createdAt,
    months: [getReplyMonth(entry)],
  };
}

function createSeedEntry(fields: EntryFields): Entry {
  return {
    ...PERSONAL_USD_FIELDS,
    ownerId: 'replaced-when-seeded',
    isRefund: false,
    note: '',
    paymentMethod: 'card',
    items: [],
    receiptKey: null,
    categoryLabels: [],
    mode: 'detailed',
    recurringId: null,
    importBatchId: null,
    createdAt: Math.min(parseIsoDate(fields.date).getTime(), Date.now()),
    months: [getMonthOf(fields.date)],
    ...fields,
  };
}
