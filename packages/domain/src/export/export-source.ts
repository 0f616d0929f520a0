import type { CategoryLabel } from '../documents/category';
import type { Entry } from '../documents/entry';
import type { ConversionTarget } from '../money/conversion';

/** The data of one export. */
export interface ExportSource {
  /** Oldest first. */
  entries: readonly Entry[];
  target: ConversionTarget;
  getCategory(categoryId: string): Pick<CategoryLabel, 'name' | 'color'>;
  /** Names who paid. Null outside the household scope. */
  getMemberName: ((ownerId: string) => string) | null;
}

/** Returns the entry's amount in its own currency, negative for a refund. */
export function getSignedAmount(entry: Entry): number {
  return entry.isRefund ? -entry.amountMinor : entry.amountMinor;
}
