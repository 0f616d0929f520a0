import type { SpendingSummary, SpendingTotal } from '../spending/summarize-spending';

export interface CategoryShare extends SpendingTotal {
  categoryId: string;
  /** The fraction of all positive category totals. Zero when refunds outweigh the expenses. */
  share: number;
}

/** Lists the categories of `summary`, largest total first. */
export function listCategoryShares(summary: SpendingSummary): CategoryShare[] {
  const totals = [...summary.categories];
  const positiveMinor = totals.reduce((sum, [, total]) => sum + Math.max(0, total.totalMinor), 0);
  return totals
    .map(([categoryId, total]) => ({
      categoryId,
      ...total,
      share: total.totalMinor > 0 ? total.totalMinor / positiveMinor : 0,
    }))
    .sort((left, right) => right.totalMinor - left.totalMinor);
}
