import { DEFAULT_CATEGORIES } from '@tallypaw/domain/documents/category';
import type { Entry } from '@tallypaw/domain/documents/entry';
import type { ExportSource } from '@tallypaw/domain/export/export-source';
import type { PdfText } from '@tallypaw/domain/export/pdf-document';

import { USD_TARGET } from './build-documents';

/** Returns a personal USD export. A custom category's name is its id. */
export function buildExportSource(
  entries: readonly Entry[],
  overrides: Partial<ExportSource> = {},
): ExportSource {
  return {
    entries,
    target: USD_TARGET,
    getCategory: (categoryId) =>
      DEFAULT_CATEGORIES.find(({ id }) => id === categoryId) ?? {
        name: categoryId,
        color: '#8A8A93',
      },
    getMemberName: null,
    ...overrides,
  };
}

export const PDF_TEXT: PdfText = {
  locale: 'en-US',
  formatDate: (date) => date,
  formatPageTitle: (pageNumber, pageCount) => `Entries ${pageNumber} of ${pageCount}`,
  appName: 'Tallypaw',
  title: 'Spending report',
  period: 'March 2026',
  totalSpent: 'Total spent',
  entries: 'Entries',
  topCategory: 'Top category',
  byCategory: 'By category',
  byMember: 'Who paid',
  date: 'Date',
  description: 'Description',
  category: 'Category',
  paidBy: 'Paid by',
  amount: 'Amount',
  refund: 'Refund',
};
