import type { DateOrder } from '../calendar/date-cell';
import type { IsoDate } from '../calendar/dates';
import { MAX_ITEM_COUNT, MAX_ITEM_LABEL_LENGTH } from '../documents/entry';
import { getMinorDigits, type CurrencyCode } from '../money/currency';
import { maskRecognizedText } from '../recognition/card-numbers';
import { getRowText, type TextRow } from '../recognition/text-row';
import { findItemLabels } from './item-label';
import { detectFractionDigits } from './printed-amount';
import type { Receipt } from './receipt';
import { findCurrency } from './receipt-currency';
import { findDate } from './receipt-date';
import { findBreakdown } from './receipt-items';
import { findMerchant } from './receipt-merchant';
import { isPriced, readReceiptRows, sumAmounts, type PricedRow } from './receipt-rows';
import { findTotal } from './receipt-total';

export interface ReceiptOptions {
  /** The order of day and month in the user's region. */
  dateOrder: DateOrder;
  defaultCurrency: CurrencyCode;
  today: IsoDate;
}

/** Unless the arithmetic confirms it, an amount below this confidence is marked for review. */
const RELIABLE_CONFIDENCE = 0.97;

const RESTAURANT_WORDING =
  /\b(server|waiter|guests?|table\W{0,3}\d+|gratuity|dine.?in|drive.?thru|take.?(out|away)|couverts|restoran)\b/i;

function sanitizeText(text: string): string {
  return maskRecognizedText(text).slice(0, MAX_ITEM_LABEL_LENGTH).trim();
}

/** Reads a receipt from recognised rows, without categories. Returns null when it has no prices. */
export function parseReceipt(textRows: TextRow[], options: ReceiptOptions): Receipt | null {
  const currency = findCurrency(textRows, options.defaultCurrency);
  const currencyDigits = getMinorDigits(currency ?? options.defaultCurrency);
  const fractionDigits = detectFractionDigits(textRows, currencyDigits);
  const rows = readReceiptRows(textRows, fractionDigits);
  const pricedRows = rows.filter(isPriced);
  const total = findTotal(pricedRows);
  const { items, adjustments, isReconciled } = findBreakdown(pricedRows, total?.value ?? null);
  // Without decimals, any page with numbers would pass for a list of prices.
  if (!total && (items.length === 0 || fractionDigits === 0)) return null;

  const formatValue = (value: number): string =>
    (Math.abs(value) / 10 ** fractionDigits).toFixed(fractionDigits);
  const formatSum = (isIncluded: (row: PricedRow) => boolean): string | null => {
    const includedRows = adjustments.filter(isIncluded);
    return includedRows.length > 0 ? formatValue(sumAmounts(includedRows)) : null;
  };
  const labels = findItemLabels(rows, items);
  const merchant = findMerchant(textRows);
  const isForeign = currency !== null && currency !== options.defaultCurrency;
  const date = findDate(textRows, options.dateOrder, options.today);

  return {
    merchant: merchant && sanitizeText(merchant),
    date: date?.value ?? null,
    isDateDoubtful: date !== null && (date.hasConflict || (isForeign && date.isOrderAmbiguous)),
    isRestaurant: textRows.some((row) => RESTAURANT_WORDING.test(getRowText(row))),
    currency,
    items: items.slice(0, MAX_ITEM_COUNT).map(({ amount }, index) => ({
      label: sanitizeText(labels[index] ?? ''),
      amount: formatValue(amount.value),
      isDoubtful: amount.isInferred || (!isReconciled && amount.confidence < RELIABLE_CONFIDENCE),
      categoryKey: null,
    })),
    tax: formatSum((row) => row.kind !== 'tip' && row.amount.value > 0),
    tip: formatSum((row) => row.kind === 'tip' && row.amount.value > 0),
    discount: formatSum((row) => row.amount.value < 0),
    total: total && formatValue(total.value),
    isTotalDoubtful: total !== null && !total.isCorroborated && !isReconciled,
  };
}
