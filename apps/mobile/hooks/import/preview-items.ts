import type { PreviewRow } from '@tallypaw/domain/statement/import-preview';
import type { SkippedRow } from '@tallypaw/domain/statement/read-transactions';

export type PreviewSection = 'skipped' | 'expenses' | 'credits';

interface SectionPosition {
  key: string;
  indexInSection: number;
  sectionLength: number;
}

export type PreviewItem =
  | { type: 'header'; key: PreviewSection }
  | ({ type: 'skipped'; skippedRow: SkippedRow } & SectionPosition)
  | ({ type: 'row'; row: PreviewRow } & SectionPosition);

function addHeader(key: PreviewSection, items: PreviewItem[]): PreviewItem[] {
  return items.length === 0 ? [] : [{ type: 'header', key }, ...items];
}

function listRowItems(rows: PreviewRow[]): PreviewItem[] {
  return rows.map((row, indexInSection) => ({
    type: 'row',
    key: `row-${row.index}`,
    row,
    indexInSection,
    sectionLength: rows.length,
  }));
}

/** Flattens the three sections into one list for FlashList. */
export function listPreviewItems(rows: PreviewRow[], skippedRows: SkippedRow[]): PreviewItem[] {
  const skippedItems = skippedRows.map((skippedRow, indexInSection): PreviewItem => ({
    type: 'skipped',
    key: `skipped-${indexInSection}`,
    skippedRow,
    indexInSection,
    sectionLength: skippedRows.length,
  }));
  return [
    ...addHeader('skipped', skippedItems),
    ...addHeader('expenses', listRowItems(rows.filter(({ isCredit }) => !isCredit))),
    ...addHeader('credits', listRowItems(rows.filter(({ isCredit }) => isCredit))),
  ];
}
