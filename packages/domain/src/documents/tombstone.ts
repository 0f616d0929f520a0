import { z } from 'zod';

import { yearMonthSchema, type YearMonth } from '../calendar/dates';
import { documentIdSchema } from './document-id';

/** Replaces a deleted document permanently, so that every phone learns of the deletion. */
export const tombstoneSchema = z.object({
  id: documentIdSchema,
  isDeleted: z.literal(true),
  /** Every month under which a phone may have stored the document. */
  months: z.array(yearMonthSchema),
});
export type Tombstone = z.infer<typeof tombstoneSchema>;

export function createTombstone(id: string, months: YearMonth[] = []): Tombstone {
  return { id, isDeleted: true, months };
}

export function isTombstone(document: object): document is Tombstone {
  return 'isDeleted' in document;
}
