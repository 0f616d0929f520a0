import { maskRecognizedText } from '../recognition/card-numbers';
import type { ReceiptRow } from './receipt-rows';
import { isTotalKind } from './row-kind';

const COLUMN_HEADER = /\b(qty|qnty|quan\w*|price|amount|descr\w*|item|menge|preis|u\/p|rm)\b/i;
const LEADING_CODE = /^(?:[^\p{L}\d]+|\d{4,}\s*|\d{1,2}(?:\s?[x×](?=\s)|\.+(?!\d)|\s(?!%)))+/iu;
/** Quantities, unit prices, article numbers and tax flags between the name and the price. */
const TRAILING_FIGURES =
  /(?:(?:\s|^)(?:[@x×=$€£]|•+(?:\s?[a-z])?|\*[a-z]?|rm|stk?|pcs?|ea|[$€£@]?\s?\d+[.,]\d{2,3}(?:\/\w+)?|\d{1,2}\s?[x×]?|\d{6,}(?:\s?[a-z])?))+$/i;
const MAX_LABEL_DISTANCE = 2;

function stripFigures(text: string): string {
  return maskRecognizedText(text)
    .replace(TRAILING_FIGURES, '')
    .replace(LEADING_CODE, '')
    .replace(/[\s:*.-]+$/, '');
}

function isName(text: string): boolean {
  return /\p{L}{3}|[\u3040-\u9fff]/u.test(stripFigures(text));
}

function findNameNearby(rows: ReceiptRow[], index: number, step: 1 | -1): string | null {
  for (let distance = 1; distance <= MAX_LABEL_DISTANCE; distance++) {
    const row = rows[index + step * distance];
    if (!row || row.amount?.isInferred === false || isTotalKind(row.kind)) return null;
    if (isName(row.label)) return row.label;
  }
  return null;
}

/** Capital letters are the printer's limitation, not the product's name. */
function toSentenceCase(text: string): string {
  return text === text.toUpperCase() ? text.charAt(0) + text.slice(1).toLowerCase() : text;
}

/**
 * Returns the name of each of `items`. A row of only figures takes the name above it, or the name
 * below when the first item directly follows the column headers.
 */
export function findItemLabels(rows: ReceiptRow[], items: ReceiptRow[]): string[] {
  const firstIndex = items[0] ? rows.indexOf(items[0]) : 0;
  const step = COLUMN_HEADER.test(findNameNearby(rows, firstIndex, -1) ?? 'item') ? 1 : -1;
  return items.map((item) => {
    const name = isName(item.label) ? item.label : findNameNearby(rows, rows.indexOf(item), step);
    return toSentenceCase(stripFigures(name ?? item.label));
  });
}
