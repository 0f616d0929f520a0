import type { YearMonth } from '@tallypaw/domain/calendar/dates';
import type {
  CollectionName,
  DocumentTypes,
  DocumentWrite,
} from '@tallypaw/domain/documents/collections';
import { isTombstone } from '@tallypaw/domain/documents/tombstone';

/** These grow with the history, so they are stored by month and loaded on demand. */
export const MONTHLY_COLLECTIONS = ['entries', 'replies'] as const;
export type MonthlyCollection = (typeof MONTHLY_COLLECTIONS)[number];

/** These are stored whole in the account record. */
export const RESIDENT_COLLECTIONS = [
  'pets',
  'categories',
  'budgets',
  'recurringRules',
  'importBatches',
] as const;

/** The unit of loading: a resident collection, or one month of a monthly one. */
export type PartitionName =
  (typeof RESIDENT_COLLECTIONS)[number] | `${MonthlyCollection}/${string}`;

export type LiveDocument = DocumentTypes[CollectionName];

/** Live documents by id. */
export type Partition = ReadonlyMap<string, LiveDocument>;

export function getMonthlyPartitionName(
  collection: MonthlyCollection,
  month: YearMonth,
): PartitionName {
  return `${collection}/${month}`;
}

export function createPartition(documents: readonly LiveDocument[]): Map<string, LiveDocument> {
  return new Map(documents.map((document) => [document.id, document]));
}

/** Lists every partition that can hold the written document, the one that it belongs in last. */
export function listPartitionNames(write: DocumentWrite): PartitionName[] {
  if (write.collection !== 'entries' && write.collection !== 'replies') return [write.collection];
  return write.document.months.map((month) => getMonthlyPartitionName(write.collection, month));
}

/** Puts the document into its partition and removes it from those that it has left. */
export function applyWrite(
  write: DocumentWrite,
  getPartition: (name: PartitionName) => Map<string, LiveDocument> | undefined,
): void {
  const { document } = write;
  listPartitionNames(write).forEach((name, index, names) => {
    const isCurrent = index === names.length - 1;
    if (isCurrent && !isTombstone(document)) getPartition(name)?.set(document.id, document);
    else getPartition(name)?.delete(document.id);
  });
}
