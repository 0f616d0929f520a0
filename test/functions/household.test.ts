import {
  createHouseholdContract,
  leaveHouseholdContract,
  removeMemberContract,
  renewJoinCodeContract,
} from '@tallypaw/domain/household/household-contracts';

import { buildEntry } from '../support/build-documents';
import {
  adminFirestore,
  readUserCollection,
  readUserProfile,
  seedAccount,
} from '../support/emulators';
import { seedHousehold } from '../support/seed-household';
import { getRefusalReason } from '../support/test-backend';

type Household = Awaited<ReturnType<typeof seedHousehold>>;

async function shareEntry({ householdId }: Household, { uid }: { uid: string }) {
  const entry = buildEntry({ ownerId: uid, householdId, isPrivate: false });
  await adminFirestore.doc(`users/${uid}/entries/${entry.id}`).set({ ...entry, revision: 1 });
}

function leaveHousehold(
  household: Household,
  user: Household['owner'],
  pastEntries: 'keep' | 'withdraw',
) {
  const { backend, householdId } = household;
  return backend.call(user, leaveHouseholdContract, { householdId, pastEntries });
}

async function readRoles({ reference }: Household) {
  const { docs } = await reference.collection('members').get();
  return Object.fromEntries(docs.map((member) => [member.get('displayName'), member.get('role')]));
}

describe('joinHousehold', () => {
  it('accepts the code in lower case with spaces', async () => {
    const household = await seedHousehold();
    const typedCode = [...household.joinCode.toLowerCase()].join(' ');
    await household.joinHousehold(await seedAccount(), 'Tess', typedCode);
    expect(await readRoles(household)).toEqual({
      Olivia: 'owner',
      Marco: 'member',
      Tess: 'member',
    });
  });

  it('shares nothing from the past', async () => {
    const { joinHousehold } = await seedHousehold();
    const user = await seedAccount({ entries: [buildEntry({ isPrivate: false })] });
    await joinHousehold(user, 'Tess');
    expect(await readUserCollection(user.uid, 'entries')).toMatchObject([{ householdId: null }]);
  });

  it('stores no email address for the other members to read', async () => {
    const { reference } = await seedHousehold();
    const { docs } = await reference.collection('members').get();
    expect(JSON.stringify(docs.map((member) => member.data()))).not.toContain('@');
  });

  it('refuses an unknown code', async () => {
    const { joinHousehold } = await seedHousehold();
    expect(await getRefusalReason(joinHousehold(await seedAccount(), 'Tess', '000000'))).toBe(
      'unknown-code',
    );
  });

  it('refuses a second join', async () => {
    const { joinHousehold, member } = await seedHousehold();
    expect(await getRefusalReason(joinHousehold(member, 'Marco'))).toBe('already-member');
  });

  it('refuses even the right code after ten wrong guesses', async () => {
    const { joinHousehold } = await seedHousehold();
    const user = await seedAccount();
    for (let count = 0; count < 10; count++)
      await getRefusalReason(joinHousehold(user, 'Tess', '000000'));
    expect(await getRefusalReason(joinHousehold(user, 'Tess'))).toBe('rate-limited');
  });
});

describe('createHousehold', () => {
  it('refuses a member of another household', async () => {
    const { backend, member } = await seedHousehold();
    const request = { name: 'Second', displayName: 'Marco', isSharedByDefault: true };
    const call = backend.call(member, createHouseholdContract, request);
    expect(await getRefusalReason(call)).toBe('already-member');
  });
});

describe('renewJoinCode', () => {
  it('invalidates the old code', async () => {
    const { backend, owner, joinHousehold } = await seedHousehold();
    await backend.call(owner, renewJoinCodeContract, null);
    expect(await getRefusalReason(joinHousehold(await seedAccount(), 'Tess'))).toBe('unknown-code');
  });

  it('refuses a member who is not the owner', async () => {
    const { backend, member } = await seedHousehold();
    const call = backend.call(member, renewJoinCodeContract, null);
    expect(await getRefusalReason(call)).toBe('not-owner');
  });
});

describe('removeMember', () => {
  it('withdraws the member’s entries and lets them keep them', async () => {
    const household = await seedHousehold();
    const { backend, owner, member } = household;
    await shareEntry(household, member);
    await backend.call(owner, removeMemberContract, { userId: member.uid });
    expect(await readUserCollection(member.uid, 'entries')).toMatchObject([
      { amountMinor: 1000, householdId: null, isPrivate: true },
    ]);
  });

  it('refuses a member who is not the owner', async () => {
    const { backend, owner, member } = await seedHousehold();
    const call = backend.call(member, removeMemberContract, { userId: owner.uid });
    expect(await getRefusalReason(call)).toBe('not-owner');
  });

  it('does not affect a member of another household', async () => {
    const [own, other] = [await seedHousehold(), await seedHousehold()];
    await own.backend.call(own.owner, removeMemberContract, { userId: other.member.uid });
    expect(await readUserProfile(other.member.uid)).toMatchObject({
      householdId: other.householdId,
    });
  });
});

describe('leaveHousehold', () => {
  it.each([
    ['keep', false],
    ['withdraw', true],
  ] as const)('with %s leaves past entries with isPrivate %s', async (pastEntries, isPrivate) => {
    const household = await seedHousehold();
    await shareEntry(household, household.member);
    await leaveHousehold(household, household.member, pastEntries);
    expect(await readUserCollection(household.member.uid, 'entries')).toMatchObject([
      { isPrivate },
    ]);
  });

  it('passes the owner’s role to the member who joined first', async () => {
    const household = await seedHousehold();
    await household.joinHousehold(await seedAccount(), 'Tess');
    await leaveHousehold(household, household.owner, 'withdraw');
    expect(await readRoles(household)).toEqual({ Marco: 'owner', Tess: 'member' });
  });

  it('deletes the household when the last member leaves', async () => {
    const household = await seedHousehold();
    await leaveHousehold(household, household.member, 'keep');
    await leaveHousehold(household, household.owner, 'keep');
    expect((await household.reference.get()).exists).toBe(false);
    expect(await readRoles(household)).toEqual({});
  });

  it('succeeds when retried', async () => {
    const household = await seedHousehold();
    await leaveHousehold(household, household.member, 'withdraw');
    expect(
      await getRefusalReason(leaveHousehold(household, household.member, 'withdraw')),
    ).toBeNull();
  });
});
