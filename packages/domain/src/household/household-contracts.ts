import { z } from 'zod';

import { defineContract } from '../callable/contract';
import { documentIdSchema } from '../documents/document-id';
import { householdSchema, JOIN_CODE_LENGTH, memberSchema } from '../documents/household';
import { createCodeSchema } from '../text/invitation-code';

/** Withdrawing a long history of shared entries takes many transactions. */
export const WITHDRAWAL_TIMEOUT_SECONDS = 300;

const newMemberSchema = z.object({
  displayName: memberSchema.shape.displayName,
  isSharedByDefault: z.boolean(),
});
export type NewMember = z.infer<typeof newMemberSchema>;

export const createHouseholdContract = defineContract({
  name: 'createHousehold',
  request: newMemberSchema.extend({ name: householdSchema.shape.name }),
  response: z.null(),
  reasons: ['already-member'],
});

export const joinHouseholdContract = defineContract({
  name: 'joinHousehold',
  request: newMemberSchema.extend({ joinCode: createCodeSchema(JOIN_CODE_LENGTH) }),
  response: z.null(),
  reasons: ['already-member', 'unknown-code', 'household-full'],
});

export const leaveHouseholdContract = defineContract({
  name: 'leaveHousehold',
  request: z.object({ householdId: documentIdSchema, pastEntries: z.enum(['keep', 'withdraw']) }),
  response: z.null(),
  timeoutSeconds: WITHDRAWAL_TIMEOUT_SECONDS,
});

export const removeMemberContract = defineContract({
  name: 'removeMember',
  request: z.object({ userId: documentIdSchema }),
  response: z.null(),
  reasons: ['not-owner'],
  timeoutSeconds: WITHDRAWAL_TIMEOUT_SECONDS,
});

export const renewJoinCodeContract = defineContract({
  name: 'renewJoinCode',
  request: z.null(),
  response: z.null(),
  reasons: ['not-owner'],
});
