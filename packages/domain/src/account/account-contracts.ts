import { z } from 'zod';

import { defineContract } from '../callable/contract';
import { documentIdSchema } from '../documents/document-id';
import { createUserTextSchema } from '../text/mask-card-numbers';

export const MAX_FEEDBACK_LENGTH = 2000;
export const DELETION_TIMEOUT_SECONDS = 540;

export const submitFeedbackContract = defineContract({
  name: 'submitFeedback',
  request: z.object({
    /** The same for each retry of one message. */
    id: documentIdSchema,
    message: createUserTextSchema(MAX_FEEDBACK_LENGTH).min(1),
  }),
  response: z.null(),
  reasons: ['mail-failed'],
});

export const deleteAccountContract = defineContract({
  name: 'deleteAccount',
  request: z.null(),
  response: z.null(),
  timeoutSeconds: DELETION_TIMEOUT_SECONDS,
});

/** Needs no sign-in: it lets a signed-out phone learn that data it still holds must go. */
export const checkAccountDeletionContract = defineContract({
  name: 'checkAccountDeletion',
  request: z.object({ uid: documentIdSchema }),
  response: z.object({ isDeleted: z.boolean() }),
});
