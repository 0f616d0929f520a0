import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { StorageStandIn } from '../../dev/mobile/stand-ins/storage';
import { adminFirestore } from '../support/emulators';
import { TestPhone } from '../support/test-phone';

// The fixtures are what released apps have stored, so they are never regenerated. The phone's
// outbox holds one mutation of every type.

const ENTRIES_AFTER_OUTBOX = [
  '2026-01-10 Ramen 1500 JPY',
  '2026-03-01 Gym 900 USD',
  '2026-03-01 Rent 5000 USD',
  '2026-03-02 Imported 300 USD',
  '2026-03-21 Queued refund 200 USD',
  '2026-03-21 Receipt 1250 USD',
];

/** Loads the Firestore fixture under new ids, and returns the matching phone storage. */
async function loadFixtures() {
  const [uid, householdId] = [randomUUID(), randomUUID()];
  const readFixture = (name: string): [string, object][] => {
    const json = readFileSync(`${__dirname}/fixtures/format-1-${name}.json`, 'utf8');
    return Object.entries(
      JSON.parse(json.replaceAll('USER_ID', uid).replaceAll('HOUSEHOLD_ID', householdId)),
    );
  };
  const batch = adminFirestore.batch();
  for (const [path, data] of readFixture('firestore')) batch.set(adminFirestore.doc(path), data);
  await batch.commit();
  const values = readFixture('phone').map(([key, value]) => [key, JSON.stringify(value)] as const);
  return { uid, storage: new StorageStandIn(new Map(values)) };
}

async function describeEntries(phone: TestPhone) {
  return (await phone.listEntries())
    .map(({ date, note, amountMinor, currency }) => `${date} ${note} ${amountMinor} ${currency}`)
    .sort();
}

describe('stored format 1', () => {
  it('opens whole on the phone', async () => {
    const { uid, storage } = await loadFixtures();
    const phone = await TestPhone.open({ uid }, storage);
    expect(await describeEntries(phone)).toEqual(ENTRIES_AFTER_OUTBOX);
    expect(phone.state).toMatchObject({
      unreadableKeys: [],
      activePet: { name: 'Mochi', xp: 85 },
      budgets: [{ overallLimitMinor: 80_000 }],
      recurringRules: [{ amountMinor: 5500 }],
      importBatches: [{ fileName: 'march.csv' }],
      household: { name: 'Our home' },
    });
  });

  it('opens from Firestore on a new phone', async () => {
    const phone = await TestPhone.open(await loadFixtures());
    expect(await describeEntries(phone)).toEqual([
      '2026-02-10 Ramen 1500 JPY',
      '2026-03-01 Rent 5000 USD',
      '2026-03-02 Imported 300 USD',
      '2026-03-21 Receipt 1250 USD',
    ]);
  });

  it('pushes its outbox', async () => {
    const { uid, storage } = await loadFixtures();
    const phone = await TestPhone.open({ uid }, storage);
    await phone.sync();
    expect(phone.state.outbox).toEqual([]);
    expect(await describeEntries(await TestPhone.open({ uid }))).toEqual(ENTRIES_AFTER_OUTBOX);
  });
});
