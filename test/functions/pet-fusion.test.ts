import { fusePetsContract, previewFusionContract } from '@tallypaw/domain/pet/pet-contracts';

import { PREMIUM_PROFILE } from '../support/build-documents';
import { readUserCollection, readUserProfile, seedAccount } from '../support/emulators';
import { createTestBackend, getRefusalReason } from '../support/test-backend';

const backend = createTestBackend();

function seedOwner(seed = {}) {
  return seedAccount({ profile: PREMIUM_PROFILE, pet: { formId: 'c2' }, ...seed });
}

function seedPartner(formId = 'a1') {
  return seedAccount({ pet: { name: 'Olive', formId } });
}

function previewFusion(user, shareCode) {
  return backend.call(user, previewFusionContract, { shareCode });
}

function fusePets(user, shareCode) {
  const request = { petId: 'fused', name: 'Yuzu', personality: 'kind', shareCode } as const;
  return backend.call(user, fusePetsContract, request);
}

describe.each([
  ['previewFusion', previewFusion],
  ['fusePets', fusePets],
])('%s', (_name, callFunction) => {
  it('refuses a free user', async () => {
    const [user, partner] = await Promise.all([seedOwner({ profile: {} }), seedPartner()]);
    const call = callFunction(user, partner.pet.shareCode);
    expect(await getRefusalReason(call)).toBe('premium-required');
  });

  it('refuses an unknown code', async () => {
    expect(await getRefusalReason(callFunction(await seedOwner(), '00000000'))).toBe(
      'unknown-code',
    );
  });

  it('refuses the user’s own code', async () => {
    const user = await seedOwner();
    expect(await getRefusalReason(callFunction(user, user.pet.shareCode))).toBe('own-code');
  });

  it('refuses a partner at stage 0', async () => {
    const [user, partner] = await Promise.all([seedOwner(), seedPartner('hatchling')]);
    const call = callFunction(user, partner.pet.shareCode);
    expect(await getRefusalReason(call)).toBe('partner-too-young');
  });

  it('refuses an own pet at stage 0', async () => {
    const [user, partner] = await Promise.all([seedOwner({ pet: {} }), seedPartner()]);
    const call = callFunction(user, partner.pet.shareCode);
    expect(await getRefusalReason(call)).toBe('own-pet-too-young');
  });
});

describe('previewFusion', () => {
  it('reveals only the partner’s name and form', async () => {
    const [user, partner] = await Promise.all([seedOwner(), seedPartner()]);
    expect(await previewFusion(user, partner.pet.shareCode)).toEqual({
      partner: { name: 'Olive', formId: 'a1' },
      formId: 'fusion-ca',
    });
  });
});

describe('fusePets', () => {
  let user;
  let partner;

  beforeAll(async () => {
    [user, partner] = await Promise.all([seedOwner(), seedPartner()]);
    await fusePets(user, partner.pet.shareCode.toLowerCase());
  });

  it('creates a stage-4 companion of both lineages', async () => {
    expect(await readUserCollection(user.uid, 'pets')).toContainEqual(
      expect.objectContaining({ name: 'Yuzu', formId: 'fusion-ca', stage: 4 }),
    );
  });

  it('adds the form to the picture book', async () => {
    expect((await readUserProfile(user.uid)).collectedForms).toHaveProperty('fusion-ca');
  });

  it('leaves the own parent unchanged', async () => {
    expect(await readUserCollection(user.uid, 'pets')).toContainEqual(
      expect.objectContaining(user.pet),
    );
  });

  it('leaves the partner unchanged', async () => {
    expect(await readUserCollection(partner.uid, 'pets')).toMatchObject([partner.pet]);
  });

  it('creates no second pet when the call is retried', async () => {
    await fusePets(user, partner.pet.shareCode);
    expect(await readUserCollection(user.uid, 'pets')).toHaveLength(2);
  });
});
