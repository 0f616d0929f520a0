import { z } from 'zod';

import { documentIdSchema } from '../documents/document-id';
import { importBatchSchema } from '../documents/import-batch';
import { createTombstone } from '../documents/tombstone';
import { defineMutation } from './handler';

/** An import repeats this with each part, and the later batch replaces the earlier one. */
export const createImportBatch = defineMutation({
  schema: z.object({ batch: importBatchSchema }),
  getReadKeys: () => [],
  apply: ({ batch }) => ({
    profileChanges: {},
    writes: [{ collection: 'importBatches', document: batch }],
  }),
});

export const deleteImportBatch = defineMutation({
  schema: z.object({ batchId: documentIdSchema }),
  getReadKeys: () => [],
  apply: ({ batchId }) => ({
    profileChanges: {},
    writes: [{ collection: 'importBatches', document: createTombstone(batchId) }],
  }),
});
