import { getRowText, type TextCell, type TextRow } from '../recognition/text-row';
import { findPrintedAmount } from './printed-amount';
import { classifyLabel, isTotalKind, type RowKind } from './row-kind';

export interface ReceiptRow {
  label: string;
  kind: RowKind;
  amount: RowAmount | null;
}

interface RowAmount {
  /** In units of the last printed digit; negative for a deduction. */
  value: number;
  isInferred: boolean;
  confidence: number;
  /** The right edge of the amount, from 0 at the text's left margin to 1 at the price column. */
  columnPosition: number;
}

export type PricedRow = ReceiptRow & { amount: RowAmount };

/** Below this, a cell without digits is a logo, a stain or print showing through from the back. */
const MIN_WORD_CONFIDENCE = 0.85;
const MAX_STRAY_CELL_LENGTH = 3;
/** An amount left of this column position is a unit price or part of a sentence. */
const MIN_COLUMN_POSITION = 0.75;
const UNIT_PRICE_PREFIX = /(@|\bat)\s*[$€£]?$/i;

export function isPriced(row: ReceiptRow): row is PricedRow {
  return row.amount !== null;
}

export function isInPriceColumn({ label, amount }: PricedRow): boolean {
  return amount.columnPosition >= MIN_COLUMN_POSITION && !UNIT_PRICE_PREFIX.test(label);
}

export function sumAmounts(rows: PricedRow[]): number {
  return rows.reduce((sum, row) => sum + row.amount.value, 0);
}

function removeNoise(row: TextRow): TextRow {
  const isClear = (cell: TextCell): boolean => cell.confidence >= MIN_WORD_CONFIDENCE;
  const hasClearWord = row.some((cell) => isClear(cell) && /\p{L}{3}/u.test(cell.text));
  const lastDigitIndex = row.findLastIndex((cell) => /\d/.test(cell.text));
  return row.filter((cell, index) => {
    const isOnlyLabel = !hasClearWord && index < lastDigitIndex;
    return isClear(cell) || isOnlyLabel || /\d/.test(cell.text);
  });
}

/** Drops a short cell to the right of a price: a symbol, or print on something behind the receipt. */
function removeStrayCell(row: TextRow, fractionDigits: number): TextRow {
  const isStray =
    (row.at(-1)?.text.length ?? 0) <= MAX_STRAY_CELL_LENGTH &&
    findPrintedAmount(row, fractionDigits) === null &&
    findPrintedAmount(row.slice(0, -1), fractionDigits)?.isInferred === false;
  return isStray ? row.slice(0, -1) : row;
}

function createRow(label: string, amount: RowAmount | null): ReceiptRow {
  return { label, kind: classifyLabel(label), amount };
}

function readRows(textRows: TextRow[], fractionDigits: number): ReceiptRow[] {
  const rows = textRows
    .map((cells) => removeStrayCell(removeNoise(cells), fractionDigits))
    .filter((cells) => cells.length > 0)
    .map((cells) => ({
      cells,
      amount: findPrintedAmount(cells, fractionDigits),
      amountCell: cells.findLast((cell) => /\d/.test(cell.text)),
    }));
  const pricedRows = rows.filter(({ amount }) => amount?.isInferred === false);
  const leftMargin = Math.min(...pricedRows.map(({ cells }) => cells[0]?.left ?? 0));
  const rightEdges = pricedRows.map(({ amountCell }) => amountCell?.right ?? 0);
  const priceColumn = rightEdges.sort((a, b) => a - b)[Math.floor(rightEdges.length * 0.6)] ?? 1;

  return rows.map(({ cells, amount, amountCell }) => {
    if (!amount || !amountCell) return createRow(getRowText(cells), null);
    return createRow(amount.prefix, {
      value: amount.value,
      isInferred: amount.isInferred,
      confidence: amountCell.confidence,
      columnPosition: (amountCell.right - leftMargin) / (priceColumn - leftMargin),
    });
  });
}

/**
 * On curled paper the price column drifts by a line, leaving a price without a label at one end of
 * a block and a label without a price at the other. Returns the block's indexes, starting at the
 * price, or an empty list.
 */
function findShiftedBlock(rows: ReceiptRow[], priceIndex: number, step: 1 | -1): number[] {
  const indexes = [priceIndex];
  const labelRows: ReceiptRow[] = [];
  for (let index = priceIndex + step; ; index += step) {
    const row = rows[index];
    if (!row || row.label === '') return [];
    indexes.push(index);
    labelRows.push(row);
    if (!row.amount) break;
  }
  const isSummary = labelRows.every((row) => row.kind !== 'item');
  // Upwards, items that end at a header also describe a subtotal printed without a label.
  const isItemList = step === 1 && labelRows.every((row) => row.kind === 'item');
  const isLabelAbove =
    step === -1 && labelRows.length === 1 && !/\d:\d/.test(labelRows[0]?.label ?? '');
  return isSummary || isItemList || isLabelAbove ? indexes : [];
}

function realignPrices(rows: ReceiptRow[], step: 1 | -1): void {
  rows.forEach((row, priceIndex) => {
    if (!isPriced(row) || row.label !== '' || !isInPriceColumn(row)) return;
    const block = findShiftedBlock(rows, priceIndex, step).flatMap((index) => rows[index] ?? []);
    let carriedAmount: RowAmount | null = null;
    for (const blockRow of block) {
      [blockRow.amount, carriedAmount] = [carriedAmount, blockRow.amount];
    }
  });
}

/** A tax table after the total repeats the word "Total" for amounts that are not what was paid. */
function markTaxTable(rows: ReceiptRow[]): void {
  const totalIndex = rows.findIndex((row) => isPriced(row) && isTotalKind(row.kind));
  const tableIndex = rows.findIndex((row, index) => index > totalIndex && row.kind === 'taxTable');
  if (totalIndex === -1 || tableIndex === -1) return;
  for (const row of rows.slice(tableIndex)) {
    if (row.kind !== 'payment' && row.kind !== 'change') row.kind = 'taxTable';
  }
}

/** "Total … GST" is the total rather than the tax when it is about as large as the purchases. */
function markTotalsNamingTax(rows: PricedRow[]): void {
  rows.forEach((row, index) => {
    if (row.kind !== 'tax' || !/^\W*tot/i.test(row.label)) return;
    const items = rows
      .slice(0, index)
      .filter(({ kind, amount }) => kind === 'item' && !amount.isInferred);
    if (items.length > 0 && row.amount.value * 2 > sumAmounts(items)) row.kind = 'total';
  });
}

/** Splits each recognised row into its label and its final amount, and classifies it. */
export function readReceiptRows(textRows: TextRow[], fractionDigits: number): ReceiptRow[] {
  const rows = readRows(textRows, fractionDigits);
  realignPrices(rows, -1);
  realignPrices(rows, 1);
  markTotalsNamingTax(rows.filter(isPriced));
  markTaxTable(rows);
  return rows.filter((row) => row.label !== '' || row.amount);
}
