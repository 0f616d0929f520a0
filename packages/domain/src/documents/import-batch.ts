import { z } from 'zod';

import { isoDateSchema, timestampSchema } from '../calendar/dates';
import { createUserTextSchema } from '../text/mask-card-numbers';
import { documentIdSchema } from './document-id';

export const MAX_IMPORT_ROW_COUNT = 2000;
export const MAX_FILE_NAME_LENGTH = 255;

export const importBatchSchema = z.object({
  id: documentIdSchema,
  source: z.enum(['csv', 'photo']),
  /** Empty for photos. */
  fileName: createUserTextSchema(MAX_FILE_NAME_LENGTH),
  rowCount: z.int().min(1).max(MAX_IMPORT_ROW_COUNT),
  firstDate: isoDateSchema,
  lastDate: isoDateSchema,
  createdAt: timestampSchema,
});
export type ImportBatch = z.infer<typeof importBatchSchema>;
