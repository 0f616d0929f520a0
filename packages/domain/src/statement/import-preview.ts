import type { DateRange, IsoDate } from '../calendar/dates';
import type { Category } from '../documents/category';
import { getLatestEntryDate, type Entry, type EntryDraft } from '../documents/entry';
import type { CurrencyRate } from '../logging/rate-input';
import { mapInSlices } from '../scheduling/map-in-slices';
import type { CategorySuggester } from '../suggestion/category-suggester';
import { getMerchantKey } from '../suggestion/merchant-key';
import { getMatchingRange, matchDuplicates, type DuplicateMatch } from './duplicates';
import type { SkippedRow, StatementReading, StatementTransaction } from './read-transactions';

export interface PreviewRow extends StatementTransaction {
  /** The row's index in `ImportPreview.rows`. */
  index: number;
  categoryId: string;
  duplicate: DuplicateMatch | null;
  isChecked: boolean;
}

export interface ImportPreview {
  rows: PreviewRow[];
  skippedRows: SkippedRow[];
}

interface PreviewSources {
  today: IsoDate;
  /** The user's unarchived categories. */
  categories: readonly Category[];
  suggestCategory: CategorySuggester;
  loadEntries(range: DateRange): Promise<readonly Entry[]>;
}

async function findDuplicates(
  transactions: StatementTransaction[],
  loadEntries: PreviewSources['loadEntries'],
): Promise<(DuplicateMatch | null)[]> {
  const dates = transactions.map(({ date }) => date).sort();
  const [start, end] = [dates[0], dates.at(-1)];
  if (!start || !end) return [];
  return matchDuplicates(transactions, await loadEntries(getMatchingRange({ start, end })));
}

function createCategoryResolver(
  transactions: StatementTransaction[],
  { categories, suggestCategory }: PreviewSources,
): (transaction: StatementTransaction) => string {
  const idByName = new Map(categories.map(({ id, name }) => [name, id]));
  const fallbackId =
    (categories.find(({ id }) => id === 'other') ?? categories.at(-1))?.id ?? 'other';
  // A file that uses only the user's own category names is their export, so it outranks a suggestion.
  const isOwnExport = transactions.every(({ categoryName }) => idByName.has(categoryName));
  return ({ description, categoryName }) =>
    (isOwnExport ? null : suggestCategory(description)) ??
    idByName.get(categoryName) ??
    suggestCategory(categoryName) ??
    fallbackId;
}

/** Whether the row is checked by default and by "Select all". */
export function isNewExpense(row: Pick<PreviewRow, 'duplicate' | 'isCredit'>): boolean {
  return row.duplicate === null && !row.isCredit;
}

/** Adds duplicate flags and categories to a reading, and skips the dates that an entry cannot have. */
export async function buildImportPreview(
  reading: StatementReading,
  sources: PreviewSources,
): Promise<ImportPreview> {
  const latestDate = getLatestEntryDate(sources.today);
  const transactions = reading.transactions.filter(({ date }) => date <= latestDate);
  const futureRows = reading.transactions
    .filter(({ date }) => date > latestDate)
    .map(({ line, page, date }): SkippedRow => ({ line, page, reason: 'futureDate', value: date }));
  const skippedRows = [...reading.skippedRows, ...futureRows].sort(
    (left, right) => (left.page ?? 0) - (right.page ?? 0) || left.line - right.line,
  );

  const duplicates = await findDuplicates(transactions, sources.loadEntries);
  const resolveCategory = createCategoryResolver(transactions, sources);
  const rows = await mapInSlices(transactions, (transaction, index) => {
    const duplicate = duplicates[index] ?? null;
    const isChecked = isNewExpense({ duplicate, isCredit: transaction.isCredit });
    return {
      ...transaction,
      index,
      duplicate,
      isChecked,
      categoryId: resolveCategory(transaction),
    };
  });
  return { rows, skippedRows };
}

export function updateRows(
  rows: PreviewRow[],
  targetRows: PreviewRow[],
  changes: Partial<Pick<PreviewRow, 'isChecked' | 'categoryId'>>,
): PreviewRow[] {
  const targetIndexes = new Set(targetRows.map(({ index }) => index));
  return rows.map((row) => (targetIndexes.has(row.index) ? { ...row, ...changes } : row));
}

/** Returns the rows of `row`'s merchant, `row` included. */
export function listMerchantRows(rows: PreviewRow[], row: PreviewRow): PreviewRow[] {
  const merchantKey = getMerchantKey(row.description);
  if (merchantKey === '') return [row];
  return rows.filter(({ description }) => getMerchantKey(description) === merchantKey);
}

/** After an import that stopped midway, flags the rows that it saved, so that a retry does not repeat them. */
export async function uncheckSavedRows(
  rows: PreviewRow[],
  loadEntries: PreviewSources['loadEntries'],
): Promise<PreviewRow[]> {
  const duplicates = await findDuplicates(rows, loadEntries);
  return rows.map((row) => {
    const duplicate = duplicates[row.index];
    const isSaved = duplicate?.kind === 'exact' && row.duplicate?.kind !== 'exact';
    return isSaved ? { ...row, duplicate, isChecked: false } : row;
  });
}

/** Returns a draft for each checked row. Money coming in becomes a refund, never an expense. */
export function createImportDrafts(
  rows: PreviewRow[],
  rates: CurrencyRate[],
  isPrivate: boolean,
): EntryDraft[] {
  return rows
    .filter(({ isChecked }) => isChecked)
    .map(({ date, description, amountMinor, currency, isCredit, categoryId }) => {
      const rate = rates.find((candidate) => candidate.currency === currency);
      if (!rate) throw new Error(`rates has no rate for currency ${currency}`);
      return {
        ...rate,
        mode: 'import',
        date,
        note: description,
        amountMinor,
        isRefund: isCredit,
        categoryId,
        isPrivate,
      };
    });
}
