import { MAX_PET_COUNT } from '@tallypaw/domain/pet/companions';
import {
  createCustomPetContract,
  createStandardPetContract,
} from '@tallypaw/domain/pet/pet-contracts';

import { PREMIUM_PROFILE } from '../support/build-documents';
import {
  adminFirestore,
  readUserCollection,
  readUserProfile,
  seedAccount,
} from '../support/emulators';
import { createTestBackend, getRefusalReason } from '../support/test-backend';

const NEW_PET = { petId: 'second', name: 'Yuzu', personality: 'strict' } as const;
const PALETTE = { main: '#BE9BF5', dark: '#9468DD', light: '#F9F3FF', accent: '#35A7C2' };

const backend = createTestBackend();

function hatchPet(user, changes = {}) {
  return backend.call(user, createStandardPetContract, { ...NEW_PET, ...changes });
}

function createCustomPet(user, changes = {}) {
  const request = { ...NEW_PET, formId: 'b1', palette: PALETTE, ...changes } as const;
  return backend.call(user, createCustomPetContract, request);
}

async function readNewPet(user) {
  return (await readUserCollection(user.uid, 'pets')).find(({ id }) => id === NEW_PET.petId);
}

describe('createStandardPet', () => {
  it('gives a free user with a stage-4 pet a hatchling', async () => {
    const user = await seedAccount({ pet: { formId: 'c4' } });
    await hatchPet(user);
    expect(await readNewPet(user)).toMatchObject({ name: 'Yuzu', formId: 'hatchling', xp: 0 });
  });

  it('makes the new pet active and keeps the streak and food', async () => {
    const profile = { food: 4, loggedDays: ['2026-03-20', '2026-03-21'] };
    const user = await seedAccount({ pet: { formId: 'c4' }, profile });
    await hatchPet(user);
    expect(await readUserProfile(user.uid)).toMatchObject({ ...profile, activePetId: 'second' });
  });

  it('reserves the share code for the owner', async () => {
    const user = await seedAccount({ pet: { formId: 'c4' } });
    await hatchPet(user);
    const { shareCode } = await readNewPet(user);
    const reservation = await adminFirestore.doc(`shareCodes/${shareCode}`).get();
    expect(reservation.data()).toEqual({ ownerId: user.uid, petId: 'second' });
  });

  it('refuses before a pet reaches stage 4', async () => {
    const user = await seedAccount({ pet: { formId: 'c3' } });
    expect(await getRefusalReason(hatchPet(user))).toBe('no-egg');
  });

  it('creates one pet when the call is retried', async () => {
    const user = await seedAccount({ pet: { formId: 'c4' } });
    await hatchPet(user);
    await hatchPet(user);
    expect(await readUserCollection(user.uid, 'pets')).toHaveLength(2);
  });

  it('hatches one egg once when two phones ask at the same time', async () => {
    const user = await seedAccount({ pet: { formId: 'c4' } });
    await Promise.allSettled([hatchPet(user), hatchPet(user, { petId: 'third' })]);
    expect(await readUserCollection(user.uid, 'pets')).toHaveLength(2);
  });

  it('refuses a blank name', async () => {
    const user = await seedAccount({ pet: { formId: 'c4' } });
    expect(await getRefusalReason(hatchPet(user, { name: '  ' }))).toBe('invalid-request');
  });
});

describe('createCustomPet', () => {
  it('creates a pet in its colours at the start of the base form’s stage', async () => {
    const user = await seedAccount({ profile: PREMIUM_PROFILE });
    await createCustomPet(user);
    expect(await readNewPet(user)).toMatchObject({
      formId: 'b1',
      stage: 1,
      xp: 100,
      isCustom: true,
      palette: PALETTE,
    });
  });

  it('accepts a collected form above stage 1', async () => {
    const user = await seedAccount({ profile: { ...PREMIUM_PROFILE, collectedForms: { a3: 1 } } });
    expect(await createCustomPet(user, { formId: 'a3' })).toMatchObject({ formId: 'a3' });
  });

  it('keeps the unlock date of a collected form', async () => {
    const user = await seedAccount({ profile: { ...PREMIUM_PROFILE, collectedForms: { b1: 1 } } });
    await createCustomPet(user);
    expect((await readUserProfile(user.uid)).collectedForms).toEqual({ b1: 1 });
  });

  it('refuses an uncollected form above stage 1', async () => {
    const user = await seedAccount({ profile: PREMIUM_PROFILE });
    expect(await getRefusalReason(createCustomPet(user, { formId: 'a3' }))).toBe('form-locked');
  });

  it('refuses a fusion form as the base', async () => {
    const user = await seedAccount({
      profile: { ...PREMIUM_PROFILE, collectedForms: { 'fusion-ab': 1 } },
    });
    const call = createCustomPet(user, { formId: 'fusion-ab' });
    expect(await getRefusalReason(call)).toBe('invalid-request');
  });

  it('refuses a colour that is not a hex value', async () => {
    const user = await seedAccount({ profile: PREMIUM_PROFILE });
    const call = createCustomPet(user, { palette: { ...PALETTE, main: 'purple' } });
    expect(await getRefusalReason(call)).toBe('invalid-request');
  });

  it('refuses a free user', async () => {
    const user = await seedAccount();
    expect(await getRefusalReason(createCustomPet(user))).toBe('premium-required');
  });

  it('refuses a user whose Premium has expired', async () => {
    const user = await seedAccount({ profile: { isPremium: true, premiumUntil: 1 } });
    expect(await getRefusalReason(createCustomPet(user))).toBe('premium-required');
  });

  it('refuses a pet beyond the limit', async () => {
    const { pet } = await seedAccount();
    const pets = Array.from({ length: MAX_PET_COUNT - 1 }, (_, index) => ({
      ...pet,
      id: `pet-${index}`,
    }));
    const user = await seedAccount({ profile: PREMIUM_PROFILE, pets });
    expect(await getRefusalReason(createCustomPet(user))).toBe('too-many-pets');
  });
});
