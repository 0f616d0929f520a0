import { completeOnboardingContract } from '@tallypaw/domain/onboarding/onboarding-contracts';

import { adminAuth, readUserCollection, readUserProfile, seedUser } from '../support/emulators';
import { createTestBackend, getRefusalReason } from '../support/test-backend';

const CHOICES = {
  petName: 'Miso',
  personality: 'logical',
  defaultCurrency: 'EUR',
  reminderTime: '20:30',
  isAiEnabled: false,
  isLockEnabled: true,
} as const;

const backend = createTestBackend();

function completeOnboarding(user, changes = {}) {
  return backend.call(user, completeOnboardingContract, { ...CHOICES, ...changes });
}

async function seedUserAtRateLimit() {
  const user = await seedUser();
  for (let index = 0; index < 20; index += 1) await completeOnboarding(user);
  return user;
}

describe('completeOnboarding', () => {
  it('stores the settings in the profile', async () => {
    const user = await seedUser();
    await completeOnboarding(user);
    expect(await readUserProfile(user.uid)).toMatchObject({
      defaultCurrency: 'EUR',
      reminderTime: '20:30',
      isAiEnabled: false,
      isLockEnabled: true,
    });
  });

  it('ignores isPremium in the request', async () => {
    const user = await seedUser();
    await completeOnboarding(user, { isPremium: true });
    expect(await readUserProfile(user.uid)).toMatchObject({ isPremium: false });
  });

  it('creates the active pet at stage 0', async () => {
    const user = await seedUser();
    await completeOnboarding(user);
    const { activePetId } = await readUserProfile(user.uid);
    expect(await readUserCollection(user.uid, 'pets')).toMatchObject([
      { id: activePetId, name: 'Miso', personality: 'logical', stage: 0, xp: 0 },
    ]);
  });

  it('creates the twelve default categories', async () => {
    const user = await seedUser();
    await completeOnboarding(user);
    expect(await readUserCollection(user.uid, 'categories')).toHaveLength(12);
  });

  it('keeps the first pet when it is retried', async () => {
    const user = await seedUser();
    await completeOnboarding(user);
    await completeOnboarding(user, { petName: 'Tofu' });
    expect(await readUserCollection(user.uid, 'pets')).toMatchObject([{ name: 'Miso' }]);
  });

  it('creates one pet when two calls overlap', async () => {
    const user = await seedUser();
    await Promise.all([completeOnboarding(user), completeOnboarding(user)]);
    expect(await readUserCollection(user.uid, 'pets')).toHaveLength(1);
  });

  it('refuses a blank pet name', async () => {
    const call = completeOnboarding(await seedUser(), { petName: '  ' });
    expect(await getRefusalReason(call)).toBe('invalid-request');
  });

  it('refuses a caller who is not signed in', async () => {
    expect(await getRefusalReason(completeOnboarding(null))).toBe('unauthenticated');
  });

  it('refuses the remaining token of a deleted account', async () => {
    const user = await seedUser();
    await adminAuth.deleteUser(user.uid);
    expect(await getRefusalReason(completeOnboarding(user))).toBe('unauthenticated');
  });

  it('refuses the twenty-first call within the window', async () => {
    const user = await seedUserAtRateLimit();
    expect(await getRefusalReason(completeOnboarding(user))).toBe('rate-limited');
  });

  it('accepts a call once the window has passed', async () => {
    const user = await seedUserAtRateLimit();
    backend.advanceTime(600);
    expect(await getRefusalReason(completeOnboarding(user))).toBeNull();
  });
});
