import { MAX_PDF_ENTRY_COUNT } from './pdf-document';

export const EXPORT_FORMATS = ['csv', 'pdf'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

/** Returns why `entryCount` entries cannot be exported in `format`, or null when they can. */
export function findSizeProblem(
  entryCount: number,
  format: ExportFormat,
): 'empty' | 'tooLong' | null {
  if (entryCount === 0) return 'empty';
  return format === 'pdf' && entryCount > MAX_PDF_ENTRY_COUNT ? 'tooLong' : null;
}
