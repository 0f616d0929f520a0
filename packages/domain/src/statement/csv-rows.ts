import Papa from 'papaparse';

import { MAX_IMPORT_ROW_COUNT } from '../documents/import-batch';
import { parseAmountCell } from './amount-cell';
import { isDateCell } from './date-cell';
import { StatementError } from './statement-error';

export interface StatementRow {
  /** One-based physical line on which the row starts. */
  line: number;
  cells: string[];
  /** One-based page, for a photographed statement. */
  page?: number;
}

const DELIMITERS = [',', ';', '\t', '|'];
const DETECTION_CHARACTER_COUNT = 8192;
const MAX_COLUMN_COUNT = 128;
/** Leaves room for title, header and footer rows; the exact limit is checked on the table's body. */
const MAX_PARSED_ROW_COUNT = MAX_IMPORT_ROW_COUNT + 200;

function cleanCell(cell: string): string {
  return cell.trim().replace(/^=?"([^"]*)"$/, '$1');
}

/** Parses one physical line by itself; if its quotes are unbalanced they are treated as text. */
function parseSingleLine(lineText: string, delimiter: string): string[] {
  const { data, errors } = Papa.parse<string[]>(lineText, { delimiter, newline: '\n' });
  return errors.length === 0 ? (data[0] ?? []) : lineText.split(delimiter);
}

/** Calls `onRow` for each non-blank row. A stray quote affects only its own line. */
function forEachRow(text: string, delimiter: string, onRow: (row: StatementRow) => void): void {
  let line = 1;
  let offset = 0;
  const emitRow = (rawCells: string[], rowLine: number): void => {
    const cells = rawCells.slice(0, MAX_COLUMN_COUNT).map(cleanCell);
    if (cells.some(Boolean)) onRow({ line: rowLine, cells });
  };

  // Papaparse recognises an opening quote only directly after the delimiter.
  const csvText = text.replace(
    new RegExp(`([${delimiter}]) {1,8}"(?![${delimiter}"\n]|$)`, 'g'),
    '$1"',
  );
  Papa.parse<string[]>(csvText, {
    delimiter,
    newline: '\n',
    step: ({ data, errors, meta }) => {
      const lineTexts = csvText.slice(offset, meta.cursor).split('\n');
      if (errors.length === 0) emitRow(data, line);
      else
        lineTexts.forEach((lineText, index) =>
          emitRow(parseSingleLine(lineText, delimiter), line + index),
        );
      line += lineTexts.length - 1;
      offset = meta.cursor;
    },
  });
}

/** Whether `cells` hold a date and, in another cell, an amount. */
export function hasDateAndAmount(cells: string[]): boolean {
  const dateIndex = cells.findIndex((cell) => isDateCell(cell));
  return (
    dateIndex >= 0 && cells.some((cell, index) => index !== dateIndex && parseAmountCell(cell))
  );
}

/** Transaction rows decide; the cell count only breaks ties. Papaparse's own guess fails on title rows. */
function scoreDelimiter(sampleText: string, delimiter: string): number {
  let score = 0;
  forEachRow(sampleText, delimiter, ({ cells }) => {
    score += (hasDateAndAmount(cells) ? MAX_COLUMN_COUNT : 0) + cells.length;
  });
  return score;
}

export function detectDelimiter(text: string): string {
  const sampleText = text.trimStart().slice(0, DETECTION_CHARACTER_COUNT);
  const candidates = DELIMITERS.filter((delimiter) => sampleText.includes(delimiter));
  const scores = candidates.map((delimiter) => scoreDelimiter(sampleText, delimiter));
  return candidates[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** Returns the non-blank rows with trimmed cells. Throws as soon as the row limit is clearly exceeded. */
export function parseCsvRows(text: string, delimiter: string): StatementRow[] {
  const rows: StatementRow[] = [];
  forEachRow(text, delimiter, (row) => {
    if (rows.push(row) > MAX_PARSED_ROW_COUNT) throw new StatementError('tooManyRows');
  });
  return rows;
}
