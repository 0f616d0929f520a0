import {
  createHouseholdContract,
  joinHouseholdContract,
  leaveHouseholdContract,
  removeMemberContract,
  renewJoinCodeContract,
  WITHDRAWAL_TIMEOUT_SECONDS,
} from '@tallypaw/domain/household/household-contracts';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { readProfile } from '../account-store/account-store';
import { defineCallable, type Callable } from '../callable/define-callable';
import { createRefusal } from '../callable/refusal';
import type { FunctionDependencies } from '../dependencies';
import { endMembership } from './end-membership';
import {
  generateUnusedJoinCode,
  getHouseholdReference,
  getMemberReference,
} from './household-store';
import { createHousehold, joinHousehold } from './start-membership';

const OPTIONS = { rateLimit: { maxCalls: 30, windowSeconds: 3600 } };
const WITHDRAWAL_OPTIONS = { ...OPTIONS, timeoutSeconds: WITHDRAWAL_TIMEOUT_SECONDS };
/** Limits guessing of join codes. */
const JOIN_OPTIONS = { rateLimit: { maxCalls: 10, windowSeconds: 3600 } };

async function findOwnedHousehold(
  firestore: Firestore,
  uid: string,
): Promise<DocumentReference | null> {
  const { householdId } = await readProfile(firestore, uid);
  if (householdId === null) return null;
  const household = getHouseholdReference(firestore, householdId);
  const member = await getMemberReference(household, uid).get();
  return member.get('role') === 'owner' ? household : null;
}

export function createHouseholdFunctions(
  dependencies: FunctionDependencies,
): Record<string, Callable> {
  const { firestore } = dependencies;
  return {
    createHousehold: defineCallable(
      dependencies,
      createHouseholdContract,
      OPTIONS,
      ({ uid, request }) => createHousehold(dependencies, uid, request),
    ),

    joinHousehold: defineCallable(
      dependencies,
      joinHouseholdContract,
      JOIN_OPTIONS,
      ({ uid, request }) => joinHousehold(dependencies, uid, request),
    ),

    leaveHousehold: defineCallable(
      dependencies,
      leaveHouseholdContract,
      WITHDRAWAL_OPTIONS,
      async ({ uid, request }) => {
        await endMembership(firestore, request.householdId, uid, request.pastEntries);
        return null;
      },
    ),

    removeMember: defineCallable(
      dependencies,
      removeMemberContract,
      WITHDRAWAL_OPTIONS,
      async ({ uid, request }) => {
        const household = await findOwnedHousehold(firestore, uid);
        if (household === null) throw createRefusal(removeMemberContract, 'not-owner');
        await endMembership(firestore, household.id, request.userId, 'withdraw');
        return null;
      },
    ),

    renewJoinCode: defineCallable(dependencies, renewJoinCodeContract, OPTIONS, async ({ uid }) => {
      const household = await findOwnedHousehold(firestore, uid);
      if (household === null) throw createRefusal(renewJoinCodeContract, 'not-owner');
      await household.update({ joinCode: await generateUnusedJoinCode(firestore) });
      return null;
    }),
  };
}
