import { findAdjustmentsFor } from './adjustments';
import { sumAmounts, type PricedRow } from './receipt-rows';
import { isTotalKind, type RowKind } from './row-kind';

export interface ReceiptTotal {
  value: number;
  /** True when other figures on the receipt give the same value. */
  isCorroborated: boolean;
}

const SCORE_BY_KIND: Partial<Record<RowKind, number>> = { amountDue: 4, total: 3, payment: 1 };
const CHANGE_SCORE = 4;
const ARITHMETIC_SCORE = 2;
const PAYMENT_SCORE = 2;
const REPETITION_SCORE = 1;
const INTERMEDIATE_PENALTY = 4;
const IMPLAUSIBLE_PENALTY = 3;

interface ReceiptFigures {
  /** The rows from the first total on, or the payment rows that end a receipt without one. */
  summary: PricedRow[];
  totals: PricedRow[];
  /** Each payment less the change printed below it. */
  netPayments: number[];
  itemSum: number;
}

function collectFigures(rows: PricedRow[]): ReceiptFigures {
  const totalIndex = rows.findIndex((row) => isTotalKind(row.kind));
  const summaryIndex =
    totalIndex === -1
      ? rows.findLastIndex((row) => row.kind === 'item' && !row.amount.isInferred) + 1
      : totalIndex;
  const summary = rows.slice(summaryIndex);
  const items = rows
    .slice(0, summaryIndex)
    .filter((row) => row.kind === 'item' && !row.amount.isInferred);
  const netPayments = summary.flatMap((row, index) => {
    const previous = summary[index - 1];
    if (row.kind !== 'change' || !previous) return [];
    return Math.abs(previous.amount.value) - Math.abs(row.amount.value);
  });
  return {
    summary,
    totals: summary.filter((row) => isTotalKind(row.kind)),
    netPayments,
    itemSum: sumAmounts(items),
  };
}

/** Returns whether adjustments printed between the two rows lead from `earlier` to `later`. */
function leadsTo(rows: PricedRow[], earlier: PricedRow, later: PricedRow): boolean {
  const difference = later.amount.value - earlier.amount.value;
  const rowsBetween = rows.slice(rows.indexOf(earlier) + 1, rows.indexOf(later));
  return difference !== 0 && findAdjustmentsFor(rowsBetween, difference) !== null;
}

/** Returns whether `row` is what remains of an earlier total after a part payment. */
function isRemainder(summary: PricedRow[], row: PricedRow): boolean {
  const earlierRows = summary.slice(0, summary.indexOf(row));
  const paid = Math.abs(sumAmounts(earlierRows.filter(({ kind }) => kind === 'payment')));
  return (
    paid > 0 &&
    earlierRows.some(
      ({ kind, amount }) => isTotalKind(kind) && amount.value === row.amount.value + paid,
    )
  );
}

function scoreValue(
  rows: PricedRow[],
  figures: ReceiptFigures,
  value: number,
): ReceiptTotal & { score: number } {
  const { summary, totals, netPayments, itemSum } = figures;
  const matches = summary.filter((row) => row.amount.value === value && row.kind !== 'taxTable');
  const totalMatches = matches.filter((row) => isTotalKind(row.kind));
  const wordingScore = Math.max(0, ...matches.map((row) => SCORE_BY_KIND[row.kind] ?? 0));
  const matchesChange = netPayments.includes(value);
  const isDerived = matches.some((match) => totals.some((base) => leadsTo(rows, base, match)));
  if (wordingScore === 0 && !matchesChange && !isDerived)
    return { value, score: 0, isCorroborated: false };

  const matchesArithmetic = isDerived || findAdjustmentsFor(rows, value - itemSum) !== null;
  const matchesPayment = totalMatches.length > 0 && matches.some((row) => row.kind === 'payment');
  const isRepeated = totalMatches.length > 1;
  const outcomes = summary.filter((row) => isTotalKind(row.kind) || row.kind === 'payment');
  const isIntermediate = matches.some((match) =>
    outcomes.some((next) => leadsTo(rows, match, next)),
  );

  let score = wordingScore;
  // Change alone is weaker than a printed total: either of its two figures could be misread.
  if (matchesChange && wordingScore > 0) score += CHANGE_SCORE;
  else if (matchesChange || matchesPayment) score += PAYMENT_SCORE;
  if (matchesArithmetic) score += ARITHMETIC_SCORE;
  else if (value * 2 < itemSum) score -= IMPLAUSIBLE_PENALTY;
  if (isRepeated) score += REPETITION_SCORE;
  if (isIntermediate || totalMatches.some((match) => isRemainder(summary, match)))
    score -= INTERMEDIATE_PENALTY;
  const isCorroborated =
    matchesArithmetic || matchesPayment || isRepeated || (matchesChange && totalMatches.length > 0);
  return { value, score, isCorroborated };
}

/**
 * Returns the amount paid, weighing each printed figure's wording against the arithmetic. Returns
 * null when neither a total nor a payment is printed: a sum of items could be missing some.
 */
export function findTotal(rows: PricedRow[]): ReceiptTotal | null {
  const figures = collectFigures(rows);
  const values = new Set([
    ...figures.summary.map((row) => row.amount.value),
    ...figures.netPayments,
  ]);
  const [best] = [...values]
    .filter((value) => value > 0)
    .map((value) => scoreValue(rows, figures, value))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score || second.value - first.value);
  return best ?? null;
}
