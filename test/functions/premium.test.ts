import { randomUUID } from 'node:crypto';

import { recordPurchaseContract } from '@tallypaw/domain/premium/premium-contracts';
import type { Subscription } from '@tallypaw/functions/premium/purchase-verifier';
import { refreshSubscriptions } from '@tallypaw/functions/premium/purchases';
import { millisecondsInDay, secondsInDay } from 'date-fns/constants';

import { readUserProfile, seedAccount } from '../support/emulators';
import { createTestBackend, getRefusalReason } from '../support/test-backend';

jest.mock('firebase-functions/logger');

/** Mocks a store with one subscription. It fails for the purchases of other tests. */
async function createStoreFixture() {
  const proof = { store: 'apple', token: randomUUID(), accountToken: 'SECRET' } as const;
  const subscription: Subscription = {
    id: proof.token,
    accountToken: 'secret',
    expiresAt: Date.now() + 30 * millisecondsInDay,
  };
  const verify = jest.fn(async (token: string) => {
    if (token === 'forged') return null;
    if (token !== proof.token) throw new Error(`token ${token} belongs to another test`);
    return subscription;
  });
  const backend = createTestBackend({ purchaseVerifier: { apple: verify, google: verify } });
  const user = await seedAccount();
  const recordPurchase = (changes = {}, caller = user) =>
    backend.call(caller, recordPurchaseContract, { ...proof, ...changes });
  return { backend, user, subscription, verify, recordPurchase };
}

describe('recordPurchase', () => {
  it('grants Premium until the time that the store reports', async () => {
    const { user, subscription, recordPurchase } = await createStoreFixture();
    await recordPurchase();
    expect(await readUserProfile(user.uid)).toMatchObject({
      isPremium: true,
      premiumUntil: subscription.expiresAt,
    });
  });

  it.each([
    ['a forged token', { token: 'forged' }],
    ['a guessed transaction id', { accountToken: null }],
  ])('refuses %s', async (_, changes) => {
    const { user, recordPurchase } = await createStoreFixture();
    expect(await getRefusalReason(recordPurchase(changes))).toBe('invalid-purchase');
    expect(await readUserProfile(user.uid)).toMatchObject({ premiumUntil: null });
  });

  it('refuses a purchase that is bound to another account', async () => {
    const { recordPurchase } = await createStoreFixture();
    await recordPurchase();
    expect(await getRefusalReason(recordPurchase({}, await seedAccount()))).toBe('other-account');
  });

  it('refuses a pending payment', async () => {
    const { subscription, recordPurchase } = await createStoreFixture();
    subscription.expiresAt = null;
    expect(await getRefusalReason(recordPurchase())).toBe('payment-pending');
  });

  it('grants nothing for an expired subscription', async () => {
    const { user, subscription, recordPurchase } = await createStoreFixture();
    subscription.expiresAt = Date.now() - millisecondsInDay;
    await recordPurchase();
    expect(await readUserProfile(user.uid)).toMatchObject({ isPremium: false });
  });
});

describe('refreshSubscriptions', () => {
  async function readProfileAfterRefresh(dayCount: number, changeStore: (store) => void) {
    const store = await createStoreFixture();
    await store.recordPurchase();
    changeStore(store);
    store.backend.advanceTime(dayCount * secondsInDay);
    await refreshSubscriptions(store.backend.dependencies);
    return readUserProfile(store.user.uid);
  }

  it('follows a renewal', async () => {
    const expiresAt = Date.now() + 60 * millisecondsInDay;
    const profile = await readProfileAfterRefresh(
      31,
      ({ subscription }) => (subscription.expiresAt = expiresAt),
    );
    expect(profile).toMatchObject({ isPremium: true, premiumUntil: expiresAt });
  });

  it('follows a refund within a day', async () => {
    const profile = await readProfileAfterRefresh(
      1,
      ({ subscription }) => (subscription.expiresAt = Date.now()),
    );
    expect(profile).toMatchObject({ isPremium: false });
  });

  it('keeps Premium while the store is unavailable', async () => {
    const profile = await readProfileAfterRefresh(1, ({ verify }) =>
      verify.mockRejectedValue(new Error('down')),
    );
    expect(profile).toMatchObject({ isPremium: true });
  });
});
