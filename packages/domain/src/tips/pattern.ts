import type { IsoDate } from '../calendar/dates';
import type { Budget } from '../documents/budget';
import type { Category } from '../documents/category';
import type { Entry } from '../documents/entry';
import type { ConversionTarget } from '../money/conversion';
import { getEntrySpend } from '../spending/summarize-spending';

/** The user's own data that the detectors read. */
export interface PatternInput {
  /** The entries of `getHistoryRange(today)`, newest first. */
  entries: readonly Entry[];
  categories: readonly Category[];
  budgets: readonly Budget[];
  today: IsoDate;
  target: ConversionTarget;
}

type Evidence =
  | { kind: 'risingCategory'; recentMinor: number; usualMinor: number }
  | { kind: 'smallPurchases'; purchaseCount: number; totalMinor: number }
  | { kind: 'frequentMerchant'; name: string; purchaseCount: number; totalMinor: number }
  | { kind: 'weekendSpike'; weekendDayMinor: number; weekdayMinor: number }
  | { kind: 'stackedSubscriptions'; subscriptionCount: number; totalMinor: number; name: string }
  | { kind: 'priceRise'; name: string; previousMinor: number; currentMinor: number }
  | { kind: 'limitAtRisk'; spentMinor: number; limitMinor: number; projectedMinor: number }
  | { kind: 'limitPassed'; spentMinor: number; limitMinor: number };

/** A habit with its evidence. All amounts are in the target's currency. */
export type Pattern = Evidence & { categoryId: string; monthlySavingMinor: number };

export type PatternKind = Pattern['kind'];

/** An expense with its amount in the target's currency. */
export interface Purchase {
  entry: Entry;
  spendMinor: number;
}

export function listPurchases(entries: readonly Entry[], target: ConversionTarget): Purchase[] {
  return entries
    .map((entry) => ({ entry, spendMinor: getEntrySpend(entry, target) ?? 0 }))
    .filter(({ spendMinor }) => spendMinor > 0);
}

export function sumPurchases(purchases: readonly Purchase[]): number {
  return purchases.reduce((sum, { spendMinor }) => sum + spendMinor, 0);
}

/** Groups `purchases` in their order, leaving out those whose key is empty. */
export function groupPurchases(
  purchases: readonly Purchase[],
  getKey: (entry: Entry) => string,
): Map<string, [Purchase, ...Purchase[]]> {
  const groups = new Map<string, [Purchase, ...Purchase[]]>();
  for (const purchase of purchases) {
    const key = getKey(purchase.entry);
    const group = groups.get(key);
    if (group !== undefined) group.push(purchase);
    else if (key !== '') groups.set(key, [purchase]);
  }
  return groups;
}

/** Keeps only the letters of the note, since bank descriptions vary in their reference numbers. */
export function getNoteKey(entry: Entry): string {
  return entry.note
    .toLowerCase()
    .replace(/[^\p{L}]+/gu, ' ')
    .trim();
}
