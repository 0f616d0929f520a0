import type { Entry } from '../documents/entry';
import type { ConversionTarget } from '../money/conversion';
import { summarizeSpending, type SpendingTotal } from '../spending/summarize-spending';

export interface MemberTotal extends SpendingTotal {
  ownerId: string;
}

/** Totals `entries` by who paid, largest total first. */
export function listMemberTotals(
  entries: readonly Entry[],
  target: ConversionTarget,
): MemberTotal[] {
  return [...new Set(entries.map((entry) => entry.ownerId))]
    .map((ownerId) => {
      const paidEntries = entries.filter((entry) => entry.ownerId === ownerId);
      const { totalMinor, entryCount } = summarizeSpending(paidEntries, target);
      return { ownerId, totalMinor, entryCount };
    })
    .sort((left, right) => right.totalMinor - left.totalMinor);
}
