import { findAdjustmentsFor, listAdjustments } from './adjustments';
import { isInPriceColumn, sumAmounts, type PricedRow } from './receipt-rows';
import { isTotalKind } from './row-kind';

export interface ReceiptBreakdown {
  items: PricedRow[];
  /** Signed by their effect on the total. */
  adjustments: PricedRow[];
  /** True when the items sum to a printed subtotal, or with the adjustments to the total. */
  isReconciled: boolean;
}

function isSummaryStart({ kind, label, amount }: PricedRow): boolean {
  // "Tip" alone is a gratuity, whereas "Tri tip" is a steak.
  const isPlainTip = kind === 'tip' && label.match(/\p{L}+/gu)?.length === 1;
  return isTotalKind(kind) || ((kind === 'tax' || isPlainTip) && !amount.isInferred);
}

/** Counted as an item, such a row would reconcile by itself. */
function isCertainSummary(row: PricedRow, total: number | null): boolean {
  return isSummaryStart(row) && (row.kind !== 'total' || row.amount.value === total);
}

function listCandidates(rows: PricedRow[]): PricedRow[] {
  return rows.filter((row) => row.amount.value !== 0 && row.kind !== 'information');
}

/** Lists the readings of the rows above the summary, the most literal first. */
function listReadings(rows: PricedRow[]): PricedRow[][] {
  const candidates = listCandidates(rows);
  const firm = candidates.filter((row) => !row.amount.isInferred && isInPriceColumn(row));
  const uncertain = candidates.filter((row) => !firm.includes(row));
  const include = (extras: PricedRow[]): PricedRow[] =>
    candidates.filter((row) => firm.includes(row) || extras.includes(row));
  const uncertainPairs = uncertain
    .slice(1)
    .map((row, index) => [row, ...uncertain.slice(index, index + 1)]);
  return [
    firm,
    ...uncertain.map((row) => include([row])),
    ...uncertainPairs.map(include),
    include(uncertain.filter(isInPriceColumn)),
    include(uncertain.filter((row) => !row.amount.isInferred)),
    firm.map((row): PricedRow => ({ ...row, kind: 'item' })),
    ...firm.map((excluded) => firm.filter((row) => row !== excluded)),
  ];
}

/** Separates the purchases in `reading` from the discounts printed among them. */
function splitReading(reading: PricedRow[]): Pick<ReceiptBreakdown, 'items' | 'adjustments'> {
  const isDiscount = (row: PricedRow): boolean => row.amount.value < 0 || row.kind === 'discount';
  return {
    items: reading.filter((row) => !isDiscount(row)),
    adjustments: listAdjustments(
      reading.filter(isDiscount).map((row) => ({ ...row, kind: 'discount' })),
    ),
  };
}

function removeDuplicates(adjustments: PricedRow[]): PricedRow[] {
  return adjustments.filter(
    (row, index) =>
      adjustments.findIndex((other) => other.amount.value === row.amount.value) === index,
  );
}

/** Returns the summary's adjustments when the items cannot confirm them. */
function estimateAdjustments(summary: PricedRow[], total: number | null): PricedRow[] {
  const base = summary.find((row) => isTotalKind(row.kind));
  const confirmed =
    base && total !== null && findAdjustmentsFor(summary, total - base.amount.value);
  // Rows below the total are suggested tips and tax breakdowns.
  const totalIndex = summary.findLastIndex((row) => row.amount.value === total);
  const firmRows = summary.filter(
    (row, index) => !row.amount.isInferred && (totalIndex === -1 || index < totalIndex),
  );
  return confirmed && (confirmed.length > 0 || base === summary[0])
    ? confirmed
    : removeDuplicates(listAdjustments(firmRows));
}

function reconcile(
  reading: PricedRow[],
  summary: PricedRow[],
  total: number | null,
): ReceiptBreakdown | null {
  const { items, adjustments: discounts } = splitReading(reading);
  if (items.length === 0) return null;
  const netSum = sumAmounts([...items, ...discounts]);
  const subtotal = summary.find((row) => row.kind === 'subtotal');
  const adjustments =
    (total === null ? null : findAdjustmentsFor(summary, total - netSum)) ??
    (subtotal?.amount.value === netSum ? estimateAdjustments(summary, total) : null);
  return adjustments && { items, adjustments: [...discounts, ...adjustments], isReconciled: true };
}

/** Without a reading that adds up, keeps the inferred amounts only if they bring the sum closer. */
function estimateBreakdown(
  rows: PricedRow[],
  boundary: number,
  total: number | null,
): ReceiptBreakdown {
  const summaryAdjustments = estimateAdjustments(rows.slice(boundary), total);
  const inColumn = listCandidates(rows.slice(0, boundary)).filter(isInPriceColumn);
  const createBreakdown = (reading: PricedRow[]): ReceiptBreakdown => {
    const { items, adjustments } = splitReading(reading);
    return { items, adjustments: [...adjustments, ...summaryAdjustments], isReconciled: false };
  };
  const getError = ({ items, adjustments }: ReceiptBreakdown): number =>
    Math.abs((total ?? 0) - sumAmounts([...items, ...adjustments]));

  const firm = createBreakdown(inColumn.filter((row) => !row.amount.isInferred));
  const complete = createBreakdown(inColumn);
  return getError(complete) < getError(firm) ? complete : firm;
}

/**
 * Splits `rows` into items and adjustments. Of the possible readings, the first whose arithmetic
 * works wins, so "Colgate Total" stays an item and a stray unit price does not become one.
 */
export function findBreakdown(rows: PricedRow[], total: number | null): ReceiptBreakdown {
  const summaryIndexes = rows.flatMap((row, index) => (isSummaryStart(row) ? [index] : []));
  const paymentIndex =
    rows.findLastIndex((row) => row.kind !== 'payment' && row.kind !== 'change') + 1;
  const boundaries = summaryIndexes.length > 0 ? summaryIndexes : [paymentIndex];

  for (const boundary of boundaries) {
    const itemRows = rows.slice(0, boundary);
    if (itemRows.some((row) => isCertainSummary(row, total))) break;
    for (const reading of listReadings(itemRows)) {
      const breakdown = reconcile(reading, rows.slice(boundary), total);
      if (breakdown) return breakdown;
    }
  }
  return estimateBreakdown(rows, boundaries[0] ?? paymentIndex, total);
}
