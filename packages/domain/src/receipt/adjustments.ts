import { sumAmounts, type PricedRow } from './receipt-rows';
import type { RowKind } from './row-kind';

const ADJUSTMENT_KINDS: RowKind[] = ['tax', 'fee', 'tip', 'discount', 'rounding'];
/** Bounds the search below at 3^7 combinations. */
const MAX_ADJUSTMENT_COUNT = 7;

function withValue(row: PricedRow, value: number): PricedRow {
  return { ...row, amount: { ...row.amount, value } };
}

/** Returns the tax, fee, tip, discount and rounding rows, signed by their effect on the total. */
export function listAdjustments(rows: PricedRow[]): PricedRow[] {
  return rows
    .filter(({ kind, amount }) => ADJUSTMENT_KINDS.includes(kind) && amount.value !== 0)
    .map((row) => (row.kind === 'discount' ? withValue(row, -Math.abs(row.amount.value)) : row));
}

/**
 * Returns the adjustments that sum to `difference`, or null. A receipt also prints rows that do not
 * count: tax that the prices include, or "Total tax" after each rate. Rounding has no reliable sign.
 */
export function findAdjustmentsFor(rows: PricedRow[], difference: number): PricedRow[] | null {
  let combinations: PricedRow[][] = [[]];
  for (const row of listAdjustments(rows).slice(0, MAX_ADJUSTMENT_COUNT)) {
    const variants = row.kind === 'rounding' ? [row, withValue(row, -row.amount.value)] : [row];
    const extended = variants.flatMap((variant) => combinations.map((rest) => [...rest, variant]));
    combinations = [...combinations, ...extended];
  }
  return combinations.find((combination) => sumAmounts(combination) === difference) ?? null;
}
