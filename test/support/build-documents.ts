import { getMonthOf } from '@tallypaw/domain/calendar/dates';
import type { Budget } from '@tallypaw/domain/documents/budget';
import { compareEntries, type Entry } from '@tallypaw/domain/documents/entry';
import type { RecurringRule } from '@tallypaw/domain/documents/recurring-rule';
import type { ConversionTarget } from '@tallypaw/domain/money/conversion';
import type { EntriesByMonth } from '@tallypaw/domain/spending/ledger';
import { millisecondsInDay } from 'date-fns/constants';

let documentCount = 0;

/** Returns a private 10.00 USD Groceries entry with a unique id. */
export function buildEntry(overrides: Partial<Entry> = {}): Entry {
  documentCount += 1;
  const date = overrides.date ?? '2026-03-21';
  return {
    id: `entry-${documentCount}`,
    ownerId: 'owner',
    amountMinor: 1000,
    currency: 'USD',
    rateToDefault: '1',
    rateCurrency: overrides.currency ?? 'USD',
    isRefund: false,
    categoryId: 'groceries',
    date,
    note: '',
    paymentMethod: null,
    items: [],
    receiptKey: null,
    isPrivate: true,
    householdId: null,
    categoryLabels: [],
    mode: 'simple',
    recurringId: null,
    importBatchId: null,
    createdAt: documentCount,
    months: [getMonthOf(date)],
    ...overrides,
  };
}

/** Returns an open-ended private 50.00 USD Housing rule with a unique id. */
export function buildRecurringRule(overrides: Partial<RecurringRule> = {}): RecurringRule {
  documentCount += 1;
  return {
    id: `rule-${documentCount}`,
    amountMinor: 5000,
    currency: 'USD',
    rateToDefault: '1',
    rateCurrency: overrides.currency ?? 'USD',
    categoryId: 'housing',
    note: '',
    isPrivate: true,
    householdId: null,
    createdAt: documentCount,
    dayOfMonth: 1,
    startMonth: '2026-01',
    endMonth: null,
    lastGeneratedMonth: null,
    ...overrides,
  };
}

/** Returns a personal USD budget without limits. */
export function buildBudget(overrides: Partial<Budget> = {}): Budget {
  const month = overrides.month ?? '2026-03';
  return {
    id: month,
    month,
    householdId: null,
    currency: 'USD',
    overallLimitMinor: null,
    categoryLimits: {},
    categoryLabels: [],
    source: 'manual',
    ...overrides,
  };
}

/** Arranges `entries` as the app's store does: by month, newest first. */
export function buildEntriesByMonth(entries: readonly Entry[]): EntriesByMonth {
  const entriesByMonth: Record<string, Entry[]> = {};
  for (const entry of [...entries].sort(compareEntries)) {
    (entriesByMonth[getMonthOf(entry.date)] ??= []).push(entry);
  }
  return entriesByMonth;
}

export const USD_TARGET: ConversionTarget = { defaultCurrency: 'USD', conversionRates: {} };

/** The profile fields of a user whose Premium lasts one more day. */
export const PREMIUM_PROFILE = { isPremium: true, premiumUntil: Date.now() + millisecondsInDay };
