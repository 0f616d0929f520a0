import { MAX_IMPORT_ROW_COUNT } from '../documents/import-batch';

export const MAX_STATEMENT_MEGABYTES = 5;
const MAX_STATEMENT_BYTE_COUNT = MAX_STATEMENT_MEGABYTES * 1024 * 1024;

const MESSAGE_BY_CODE = {
  tooLarge: `file exceeds the limit of ${MAX_STATEMENT_MEGABYTES} MB`,
  tooManyRows: `file exceeds the limit of ${MAX_IMPORT_ROW_COUNT} rows`,
  empty: 'file is empty',
  pdf: 'file is a PDF document, expected CSV text',
  spreadsheet: 'file is a spreadsheet workbook or ZIP archive, expected CSV text',
  image: 'file is an image, expected CSV text',
  otherFormat: 'file is OFX, QIF, XML, HTML, RTF or JSON, expected CSV text',
  notText: 'file is binary data or in an unsupported encoding, expected CSV text',
  noTransactions: 'file has no row with both a date and an amount',
};

export type StatementErrorCode = keyof typeof MESSAGE_BY_CODE;

/** A refusal of the whole file. The app translates `code` for the user. */
export class StatementError extends Error {
  readonly code: StatementErrorCode;

  constructor(code: StatementErrorCode) {
    super(MESSAGE_BY_CODE[code]);
    this.name = 'StatementError';
    this.code = code;
  }
}

export function assertStatementSize(byteCount: number): void {
  if (byteCount > MAX_STATEMENT_BYTE_COUNT) throw new StatementError('tooLarge');
}

export function assertStatementRowCount(rowCount: number): void {
  if (rowCount > MAX_IMPORT_ROW_COUNT) throw new StatementError('tooManyRows');
}
