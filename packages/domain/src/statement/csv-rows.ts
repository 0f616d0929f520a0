import Papa from 'papaparse';

import { isDateCell } from '../calendar/date-cell';
import { MAX_IMPORT_ROW_COUNT } from '../documents/import-batch';
import { mapInSlices } from '../scheduling/map-in-slices';
import { yieldToEventLoop } from '../scheduling/yield-to-event-loop';
import { parseAmountCell } from './amount-cell';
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
/** Allows for title, header and footer rows; the exact limit is checked on the table's body. */
const MAX_PARSED_ROW_COUNT = MAX_IMPORT_ROW_COUNT + 200;
/** Allows for blank rows and multi-line cells, and bounds the parser's work. */
const MAX_LINE_COUNT = MAX_IMPORT_ROW_COUNT * 20;

function cleanCell(cell: string): string {
  const text = cell.trim();
  return text.endsWith('"') ? text.replace(/^=?"([^"]*)"$/, '$1') : text;
}

function cleanRow({ line, cells }: StatementRow): StatementRow {
  return { line, cells: cells.slice(0, MAX_COLUMN_COUNT).map(cleanCell) };
}

function hasContent({ cells }: StatementRow): boolean {
  return cells.some((cell) => cell.trim() !== '');
}

/** Parses one physical line by itself; if its quotes are unbalanced they are treated as text. */
function parseSingleLine(lineText: string, delimiter: string): string[] {
  const { data, errors } = Papa.parse<string[]>(lineText, { delimiter, newline: '\n' });
  return errors.length === 0 ? (data[0] ?? []) : lineText.split(delimiter);
}

/** Returns the non-blank rows. A stray quote affects only its own line. */
function splitRows(text: string, delimiter: string): StatementRow[] {
  const rows: StatementRow[] = [];
  let line = 1;
  let offset = 0;
  const addRow = (row: StatementRow): void => {
    if (hasContent(row)) rows.push(row);
    if (rows.length > MAX_PARSED_ROW_COUNT) throw new StatementError('tooManyRows');
  };

  // Papaparse recognises an opening quote only directly after the delimiter.
  const paddedQuote = new RegExp(`[${delimiter}] {1,8}"(?![${delimiter}"\n]|$)`, 'g');
  const csvText = text.replace(paddedQuote, `${delimiter}"`);
  Papa.parse<string[]>(csvText, {
    delimiter,
    newline: '\n',
    step: ({ data, errors, meta }) => {
      const lineTexts = csvText.slice(offset, meta.cursor).split('\n');
      if (errors.length === 0) addRow({ line, cells: data });
      else
        lineTexts.forEach((lineText, index) =>
          addRow({ line: line + index, cells: parseSingleLine(lineText, delimiter) }),
        );
      line += lineTexts.length - 1;
      offset = meta.cursor;
    },
  });
  return rows;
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
  return splitRows(sampleText, delimiter)
    .map(cleanRow)
    .reduce(
      (sum, { cells }) => sum + (hasDateAndAmount(cells) ? MAX_COLUMN_COUNT : 0) + cells.length,
      0,
    );
}

export async function detectDelimiter(text: string): Promise<string> {
  const sampleText = text.trimStart().slice(0, DETECTION_CHARACTER_COUNT);
  const candidates = DELIMITERS.filter((delimiter) => sampleText.includes(delimiter));
  const scores = await mapInSlices(candidates, (delimiter) =>
    scoreDelimiter(sampleText, delimiter),
  );
  return candidates[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** A spreadsheet can append a million rows that hold nothing but delimiters. */
function removeTrailingBlankRows(text: string, delimiter: string): string {
  let lastIndex = text.length - 1;
  while (text[lastIndex] === delimiter || text[lastIndex] === '\n') lastIndex -= 1;
  const lineEnd = text.indexOf('\n', lastIndex);
  return lineEnd < 0 ? text : text.slice(0, lineEnd);
}

/** Returns the non-blank rows with trimmed cells. Throws as soon as the row limit is clearly exceeded. */
export async function parseCsvRows(text: string, delimiter: string): Promise<StatementRow[]> {
  const contentText = removeTrailingBlankRows(text, delimiter);
  if (contentText.split('\n', MAX_LINE_COUNT).length === MAX_LINE_COUNT)
    throw new StatementError('tooManyRows');
  await yieldToEventLoop();
  const rows = splitRows(contentText, delimiter);
  await yieldToEventLoop();
  return mapInSlices(rows, cleanRow);
}
