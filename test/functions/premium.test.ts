import { randomUUID } from 'node:crypto';

import { recordPurchaseContract } from '@tallypaw/domain/premium/premium-contracts';
import type { Subscription } from '@tallypaw/functions/premium/purchase-verifier';
import { refreshSubscriptions } from '@tallypaw/functions/premium/purchases';

import { readUserProfile, seedAccount } from '../support/emulators';
import { createTestBackend, getRefusalReason } from '../support/test-backend';

jest.mock('firebase-functions/logger');

const DAY_SECONDS = 86_400;
const DAY_MS = DAY_SECONDS * 1000;

/** Sets up a store that knows one subscription. It fails for the purchases of other tests. */
async function setUpStore() {
  const proof = { store: 'apple', token: randomUUID(), accountToken: 'SECRET' } as const;
  const subscription: Subscription = {
    id: proof.token,
    accountToken: 'secret',
    expiresAt: Date.now() + 30 * DAY_MS,
  };
  const verify = jest.fn(async (token: string) => {
    if (token === 'forged') return null;
    if (token !== proof.token) throw new Error(`token ${token} belongs to another test`);
    return subscription;
  });
  const backend = createTestBackend({ purchaseVerifier: { apple: verify, google: verify } });
  const user = await seedAccount();
  const record = (changes = {}, caller = user) =>
    backend.call(caller, recordPurchaseContract, { ...proof, ...changes });
  return { backend, user, subscription, verify, record };
}

describe('recordPurchase', () => {
  it('grants Premium until the time that the store reports', async () => {
    const { user, subscription, record } = await setUpStore();
    await record();
    expect(await readUserProfile(user.uid)).toMatchObject({
      isPremium: true,
      premiumUntil: subscription.expiresAt,
    });
  });

  it.each([
    ['a forged token', { token: 'forged' }],
    ['a guessed transaction id', { accountToken: null }],
  ])('refuses %s', async (_, changes) => {
    const { user, record } = await setUpStore();
    expect(await getRefusalReason(record(changes))).toBe('invalid-purchase');
    expect(await readUserProfile(user.uid)).toMatchObject({ premiumUntil: null });
  });

  it('refuses a purchase that is bound to another account', async () => {
    const { record } = await setUpStore();
    await record();
    expect(await getRefusalReason(record({}, await seedAccount()))).toBe('other-account');
  });

  it('refuses a pending payment', async () => {
    const { subscription, record } = await setUpStore();
    subscription.expiresAt = null;
    expect(await getRefusalReason(record())).toBe('payment-pending');
  });

  it('grants nothing for an expired subscription', async () => {
    const { user, subscription, record } = await setUpStore();
    subscription.expiresAt = Date.now() - DAY_MS;
    await record();
    expect(await readUserProfile(user.uid)).toMatchObject({ isPremium: false });
  });
});

describe('refreshSubscriptions', () => {
  async function refreshAfter(dayCount: number, changeStore: (store) => void) {
    const store = await setUpStore();
    await store.record();
    changeStore(store);
    store.backend.advanceTime(dayCount * DAY_SECONDS);
    await refreshSubscriptions(store.backend.dependencies);
    return readUserProfile(store.user.uid);
  }

  it('follows a renewal', async () => {
    const expiresAt = Date.now() + 60 * DAY_MS;
    const profile = await refreshAfter(
      31,
      ({ subscription }) => (subscription.expiresAt = expiresAt),
    );
    expect(profile).toMatchObject({ isPremium: true, premiumUntil: expiresAt });
  });

  it('follows a refund within a day', async () => {
    const profile = await refreshAfter(
      1,
      ({ subscription }) => (subscription.expiresAt = Date.now()),
    );
    expect(profile).toMatchObject({ isPremium: false });
  });

  it('keeps Premium while the store is down', async () => {
    const profile = await refreshAfter(1, ({ verify }) =>
      verify.mockRejectedValue(new Error('down')),
    );
    expect(profile).toMatchObject({ isPremium: true });
  });
});
