import { z } from 'zod';

import { timestampSchema } from '../calendar/dates';
import { createUserTextSchema } from '../text/mask-card-numbers';
import { documentIdSchema } from './document-id';
import { petSchema } from './pet';

export const MAX_HOUSEHOLD_NAME_LENGTH = 40;
export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_MEMBER_COUNT = 12;
export const JOIN_CODE_LENGTH = 6;

/** The document `households/{id}`. */
export const householdSchema = z.object({
  id: documentIdSchema,
  name: createUserTextSchema(MAX_HOUSEHOLD_NAME_LENGTH).min(1),
  joinCode: z.string().length(JOIN_CODE_LENGTH),
});
export type Household = z.infer<typeof householdSchema>;

export const memberPetSchema = petSchema.pick({ name: true, formId: true, palette: true });
export type MemberPet = z.infer<typeof memberPetSchema>;

/** The document `households/{id}/members/{userId}`. */
export const memberSchema = z.object({
  userId: z.string().min(1),
  displayName: createUserTextSchema(MAX_DISPLAY_NAME_LENGTH).min(1),
  /** A former member left and kept their shared entries in the history. They can read nothing. */
  role: z.enum(['owner', 'member', 'former']),
  joinedAt: timestampSchema,
  /** Changes whenever one of this member's shared rows does. The rules allow any 64-bit integer. */
  sharedRevision: z.number(),
  /** The member writes this field, so a malformed value must not hide the member. */
  pet: memberPetSchema.nullable().catch(null),
});
export type Member = z.infer<typeof memberSchema>;
