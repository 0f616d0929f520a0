import { unparse } from 'papaparse';

import type { Entry } from '../documents/entry';
import { formatPlainAmount } from '../money/amount';
import type { DecimalMark } from '../money/decimal-text';
import { getEntrySpend } from '../spending/summarize-spending';
import { getSignedAmount, type ExportSource } from './export-source';

/** Excel reads a CSV file as UTF-8 only when it starts with this mark. */
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';
const CHUNK_ROW_COUNT = 250;
const FORMULA_PREFIX_PATTERN = /^[=+\-@\t\r\n＝＋－＠]/;

interface CsvColumn {
  header: string;
  getCell(entry: Entry): string;
}

/** Papaparse's `escapeFormulae` would also turn negative amounts into text. */
function escapeFormula(text: string): string {
  return FORMULA_PREFIX_PATTERN.test(text) ? `'${text}` : text;
}

function createTextColumn(header: string, getText: (entry: Entry) => string): CsvColumn {
  return { header, getCell: (entry) => escapeFormula(getText(entry)) };
}

/** The headers and keywords are a file format that the importer reads, so they are not translated. */
function listColumns(source: ExportSource, decimalMark: DecimalMark): CsvColumn[] {
  const { target, getCategory, getMemberName } = source;

  function formatSpend(entry: Entry): string {
    const spendMinor = getEntrySpend(entry, target);
    return spendMinor === null
      ? ''
      : formatPlainAmount(spendMinor, target.defaultCurrency, decimalMark);
  }

  function formatItems({ items, currency }: Entry): string {
    return items
      .map(({ label, amountMinor, categoryId }) => {
        const amountText = formatPlainAmount(amountMinor, currency, decimalMark);
        return `${label} ${amountText} (${getCategory(categoryId).name})`.trim();
      })
      .join(' | ');
  }

  return [
    { header: 'Date', getCell: (entry) => entry.date },
    createTextColumn('Description', (entry) => entry.note),
    createTextColumn('Category', (entry) => getCategory(entry.categoryId).name),
    {
      header: 'Amount',
      getCell: (entry) => formatPlainAmount(getSignedAmount(entry), entry.currency, decimalMark),
    },
    { header: 'Currency', getCell: (entry) => entry.currency },
    { header: 'Type', getCell: (entry) => (entry.isRefund ? 'Refund' : 'Expense') },
    { header: `Converted to ${target.defaultCurrency}`, getCell: formatSpend },
    { header: 'Payment method', getCell: (entry) => entry.paymentMethod ?? '' },
    createTextColumn('Items', formatItems),
    ...(getMemberName
      ? [createTextColumn('Paid by', (entry) => getMemberName(entry.ownerId))]
      : []),
  ];
}

/**
 * Yields a CSV file in chunks, so that the caller can yield to the event loop between them.
 * Excel expects semicolons where the comma is the decimal mark.
 */
export function* generateCsvChunks(
  source: ExportSource,
  decimalMark: DecimalMark,
): Generator<string> {
  const columns = listColumns(source, decimalMark);
  const options = { delimiter: decimalMark === ',' ? ';' : ',', newline: NEWLINE };

  yield BYTE_ORDER_MARK + unparse([columns.map(({ header }) => header)], options) + NEWLINE;
  for (let index = 0; index < source.entries.length; index += CHUNK_ROW_COUNT) {
    const rows = source.entries
      .slice(index, index + CHUNK_ROW_COUNT)
      .map((entry) => columns.map((column) => column.getCell(entry)));
    yield unparse(rows, options) + NEWLINE;
  }
}
