import { getMinorDigits, isKnownCurrency, type CurrencyCode } from '../money/currency';
import type { DecimalMark } from '../money/decimal-text';
import { mapInSlices } from '../scheduling/map-in-slices';
import { yieldToEventLoop } from '../scheduling/yield-to-event-loop';
import {
  detectDecimalMark,
  findSymbolCurrency,
  parseAmountCell,
  type AmountCell,
} from './amount-cell';
import { profileColumns, type ColumnProfile } from './column-profile';
import { findDateOrders } from './date-order';
import { inferExpenseSign } from './expense-sign';
import type { HeaderRole } from './header-terms';
import {
  findCurrencyColumn,
  findDateColumn,
  findDescriptionColumns,
  findIndicatorColumn,
} from './label-columns';
import { findMoneyColumns } from './money-columns';
import { StatementError } from './statement-error';
import type { ColumnMapping, StatementMapping } from './statement-mapping';
import { getColumnTexts, type StatementTable } from './statement-table';

/** Returns the currency in a heading such as "Amount (EUR)" or "Betrag €". */
function getHeaderCurrency(table: StatementTable, columnIndex: number): CurrencyCode | null {
  const headerText = table.header?.cells[columnIndex] ?? '';
  const code = headerText.match(/\b[A-Z]{3}\b/g)?.find(isKnownCurrency);
  return code ?? findSymbolCurrency(headerText);
}

function inferColumns(table: StatementTable, columns: ColumnProfile[]): ColumnMapping {
  const date = findDateColumn(columns);
  const money = findMoneyColumns(columns.filter((column) => column !== date));
  if (!date || !money) throw new StatementError('noTransactions');

  const otherColumns = columns.filter(
    (column) => ![date, money.amount, money.credit].includes(column),
  );
  const indicator = money.credit ? null : findIndicatorColumn(otherColumns, money.amount);
  const hasFixedCurrency = getHeaderCurrency(table, money.amount.index) !== null;
  const findNamedColumn = (role: HeaderRole): number | null =>
    otherColumns.find(({ roles }) => roles.includes(role))?.index ?? null;
  return {
    dateColumn: date.index,
    fallbackDateColumn:
      findDateColumn(otherColumns.filter(({ dateRatio }) => dateRatio > 0.9))?.index ?? null,
    descriptionColumns: findDescriptionColumns(otherColumns).map(({ index }) => index),
    amountColumn: money.amount.index,
    creditColumn: money.credit?.index ?? null,
    indicatorColumn: indicator?.index ?? null,
    currencyColumn: hasFixedCurrency
      ? null
      : (findCurrencyColumn(columns, money.amount)?.index ?? null),
    categoryColumn: findNamedColumn('category'),
    statusColumn: findNamedColumn('status'),
  };
}

/** Decides between "1.234" as a fraction and as thousands when no cell proves either. */
function getConventionalDecimalMark(
  amounts: AmountCell[],
  table: StatementTable,
  currency: CurrencyCode,
): DecimalMark | null {
  const separator = /[.,]/.exec(amounts.map(({ numberText }) => numberText).join(''))?.[0];
  if (separator === undefined) return '.';
  const usualMark = table.delimiter === ';' ? ',' : '.';
  const otherMark = separator === '.' ? ',' : '.';
  const minorDigits = getMinorDigits(currency);
  if (minorDigits === 3) return separator === usualMark ? usualMark : null;

  const hasPlainInteger = amounts.some(({ numberText }) => /^[1-9]\d*$/.test(numberText));
  return minorDigits === 0 || hasPlainInteger || separator !== usualMark ? otherMark : null;
}

async function inferDecimalMark(
  table: StatementTable,
  columns: ColumnProfile[],
  mapping: ColumnMapping,
  currency: CurrencyCode,
): Promise<DecimalMark | null> {
  const texts = [mapping.amountColumn, mapping.creditColumn].flatMap((index) =>
    getColumnTexts(table.rows, index),
  );
  const amounts = (await mapInSlices(texts, parseAmountCell)).filter((amount) => amount !== null);
  const otherAmounts = columns
    .filter(
      ({ roles, dateRatio }) => table.header && dateRatio === 0 && !roles.includes('otherNumber'),
    )
    .flatMap((column) => column.amounts.filter((amount) => amount !== null));
  return (
    detectDecimalMark(amounts) ??
    detectDecimalMark(otherAmounts) ??
    getConventionalDecimalMark(amounts, table, currency)
  );
}

/**
 * Infers the mapping from the table's header and content. Pass `chosenColumns` to keep the columns
 * and infer only the formats. Throws StatementError when no date or no amount column exists.
 */
export async function inferMapping(
  table: StatementTable,
  defaultCurrency: CurrencyCode,
  chosenColumns?: ColumnMapping,
): Promise<StatementMapping> {
  const columns = await profileColumns(table);
  await yieldToEventLoop();
  const mapping = chosenColumns ?? inferColumns(table, columns);
  await yieldToEventLoop();
  const expenseSign = inferExpenseSign(table, columns, mapping);
  await yieldToEventLoop();

  const currency = getHeaderCurrency(table, mapping.amountColumn) ?? defaultCurrency;
  const decimalMark = await inferDecimalMark(table, columns, mapping, currency);
  const [dateOrder = null, ...otherOrders] = await findDateOrders(
    getColumnTexts(table.rows, mapping.dateColumn),
    table,
  );
  return {
    ...mapping,
    expenseSign,
    currency,
    decimalMark,
    dateOrder: otherOrders.length > 0 ? null : dateOrder,
  };
}
