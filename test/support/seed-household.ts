import {
  createHouseholdContract,
  joinHouseholdContract,
} from '@tallypaw/domain/household/household-contracts';

import { adminFirestore, readUserProfile, seedAccount } from './emulators';
import { createTestBackend } from './test-backend';

/** Creates a household of Olivia, its owner, and Marco through the real functions. */
export async function seedHousehold() {
  const backend = createTestBackend();
  const [owner, member] = await Promise.all([seedAccount(), seedAccount()]);
  const request = { name: 'Our home', displayName: 'Olivia', isSharedByDefault: true };
  await backend.call(owner, createHouseholdContract, request);
  const householdId: string = (await readUserProfile(owner.uid))!.householdId;
  const reference = adminFirestore.doc(`households/${householdId}`);
  const joinCode: string = (await reference.get()).get('joinCode');

  async function joinHousehold(user: typeof owner, displayName: string, code = joinCode) {
    backend.advanceTime(1);
    const joinRequest = { joinCode: code, displayName, isSharedByDefault: true };
    return backend.call(user, joinHouseholdContract, joinRequest);
  }

  await joinHousehold(member, 'Marco');
  return { backend, owner, member, householdId, reference, joinCode, joinHousehold };
}
