import { DOCUMENT_SCHEMAS } from '@tallypaw/domain/documents/collections';
import { profileSchema } from '@tallypaw/domain/documents/profile';
import { z } from 'zod';

export const ACCOUNT_RECORD_KEY = 'account';

const syncCursorSchema = z.object({
  /** Every document stamped up to this revision is on the phone. */
  revision: z.int(),
  /** The mutation confirmed last, which can still be in the outbox after an interruption. */
  appliedMutationId: z.string().nullable(),
  /** How many unreadable values had been found when the account was last pulled in full. */
  recoveredValueCount: z.int(),
});
export type SyncCursor = z.infer<typeof syncCursorSchema>;

/** One value, so that the profile, the pet and the cursor always change together. */
export const accountRecordSchema = z.object({
  cursor: syncCursorSchema,
  profile: profileSchema,
  pets: z.array(DOCUMENT_SCHEMAS.pets),
  categories: z.array(DOCUMENT_SCHEMAS.categories),
  budgets: z.array(DOCUMENT_SCHEMAS.budgets),
  recurringRules: z.array(DOCUMENT_SCHEMAS.recurringRules),
  importBatches: z.array(DOCUMENT_SCHEMAS.importBatches),
});
export type AccountRecord = z.infer<typeof accountRecordSchema>;
