import { randomUUID } from 'node:crypto';

import { shiftDate } from '@tallypaw/domain/calendar/dates';
import { generateTipsContract } from '@tallypaw/domain/tips/tips-contracts';
import { deleteDoc, doc, setDoc } from 'firebase/firestore';

import { buildEntry } from '../support/build-documents';
import { adminFirestore, seedAccount } from '../support/emulators';
import { seedHousehold } from '../support/seed-household';
import { createTestBackend, getRefusalReason } from '../support/test-backend';
import { connectAs } from '../support/test-phone';

const TODAY = '2026-03-21';
const NOW = new Date('2026-03-21T12:00:00Z');

const reword = jest.fn();
const backend = createTestBackend({ aiService: { reword } });

beforeEach(() => {
  backend.setTime(NOW);
  reword.mockReset().mockResolvedValue(null);
});

/** Twelve visits to one café in as many days. */
function buildCafeVisits(overrides = {}) {
  return Array.from({ length: 12 }, (_, index) =>
    buildEntry({
      date: shiftDate(TODAY, -index),
      categoryId: 'dining',
      note: 'Blue Café',
      ...overrides,
    }),
  );
}

function seedUserWithCafeVisits(seed = {}) {
  return seedAccount({ entries: buildCafeVisits(), ...seed });
}

function generateTips(user, changes = {}) {
  const request = { requestId: randomUUID(), today: TODAY, locale: 'en-US', ...changes };
  return backend.call(user, generateTipsContract, request);
}

async function seedUserWithExhaustedQuota(seed = {}) {
  const user = await seedUserWithCafeVisits(seed);
  for (let index = 0; index < 3; index += 1) await generateTips(user);
  return user;
}

describe('generateTips', () => {
  it("gives evidence, a saving and advice in the pet's voice", async () => {
    const { tips } = await generateTips(
      await seedUserWithCafeVisits({ pet: { personality: 'strict' } }),
    );

    expect(tips).toMatchObject([
      {
        evidence: 'You logged it 12 times in the past month, for $120 in all.',
        monthlySavingMinor: 3000,
        advice: 'Blue Café has become a routine. Cut one in four.',
      },
    ]);
  });

  it('refuses with too little data', async () => {
    expect(await getRefusalReason(generateTips(await seedAccount()))).toBe('too-little-data');
  });

  it('sends nothing to the AI service when the user turned it off', async () => {
    await generateTips(await seedUserWithCafeVisits({ profile: { isAiEnabled: false } }));

    expect(reword).not.toHaveBeenCalled();
  });

  it("never mentions a household member's entries", async () => {
    const { owner, member } = await seedHousehold();
    for (const [user, note] of [
      [owner, 'Secret Bar'],
      [member, 'Blue Café'],
    ]) {
      const entries = adminFirestore.collection(`users/${user.uid}/entries`);
      const visits = buildCafeVisits({
        note,
        ownerId: user.uid,
        amountMinor: user === owner ? 9000 : 1000,
      });
      await Promise.all(visits.map((entry) => entries.doc(entry.id).set(entry)));
    }

    expect((await generateTips(member)).tips).toMatchObject([{ title: 'Blue Café is a regular' }]);
  });
});

describe('the tips quota', () => {
  it("refuses a free user's fourth refresh of the day", async () => {
    expect(await getRefusalReason(generateTips(await seedUserWithExhaustedQuota()))).toBe(
      'premium-required',
    );
  });

  it('grants exactly three of five concurrent refreshes', async () => {
    const user = await seedUserWithCafeVisits();
    const reasons = await Promise.all(
      Array.from({ length: 5 }, () => getRefusalReason(generateTips(user))),
    );

    expect(reasons.filter((reason) => reason === null)).toHaveLength(3);
  }, 60_000);

  it('does not limit a Premium user', async () => {
    const profile = { isPremium: true, premiumUntil: NOW.getTime() + 1000 };

    expect(
      (await generateTips(await seedUserWithExhaustedQuota({ profile }))).remainingRefreshCount,
    ).toBeNull();
  });

  it('resets on the next day', async () => {
    const user = await seedUserWithExhaustedQuota();
    backend.advanceTime(86_400);

    expect((await generateTips(user, { today: '2026-03-22' })).remainingRefreshCount).toBe(2);
  });

  it("is not reset by moving the phone's date back", async () => {
    const call = generateTips(await seedUserWithExhaustedQuota(), { today: '2026-03-20' });

    expect(await getRefusalReason(call)).toBe('premium-required');
  });

  it('refuses a date that no time zone has', async () => {
    const call = generateTips(await seedUserWithCafeVisits(), { today: '2026-03-23' });

    expect(await getRefusalReason(call)).toBe('wrong-date');
  });

  it('does not count a call that fails', async () => {
    const user = await seedUserWithCafeVisits();
    reword.mockRejectedValueOnce(new Error('simulated crash'));
    await expect(generateTips(user)).rejects.toThrow();

    expect((await generateTips(user)).remainingRefreshCount).toBe(2);
  });

  it('counts a retried request once', async () => {
    const user = await seedUserWithCafeVisits();
    await generateTips(user, { requestId: 'retried' });

    expect((await generateTips(user, { requestId: 'retried' })).remainingRefreshCount).toBe(2);
  });

  it.each([
    ['overwritten', (reference, uid) => setDoc(reference, { ownerId: uid, refreshCount: 0 })],
    ['deleted', (reference) => deleteDoc(reference)],
  ])('cannot be %s by its own user', async (_action, write) => {
    const user = await seedUserWithCafeVisits();
    await generateTips(user);
    const reference = doc(connectAs(user.uid), `users/${user.uid}/quotas/tips`);

    await expect(write(reference, user.uid)).rejects.toMatchObject({ code: 'permission-denied' });
  });
});
