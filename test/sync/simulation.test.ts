import { shiftDate } from '@tallypaw/domain/calendar/dates';
import type { Entry } from '@tallypaw/domain/documents/entry';
import { DAILY_BONUS_XP, ENTRY_XP, FEEDING_XP } from '@tallypaw/domain/pet/progress';

import { getHouseholdLedger } from '@/stores/account-store';
import { deleteEntry, updateEntry } from '@/stores/entry-actions';
import { feedPet } from '@/stores/reward-actions';

import { createRandom } from '../../dev/scripts/seed/random';
import { readUserCollection } from '../support/emulators';
import { seedHousehold } from '../support/seed-household';
import { syncInOrder, TestPhone } from '../support/test-phone';

const OPERATION_COUNT = Number(process.env.SIMULATION_OPERATION_COUNT ?? 200);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT_MS = 60_000 + OPERATION_COUNT * 500;
const PRIVATE_NOTE = 'NEVER-SHARED';
const MONTHS = ['2026-01', '2026-02', '2026-03'];

/** What the users were told. A failed operation may or may not have taken effect. */
interface History {
  savedIds: Set<string>;
  deletionAttemptIds: Set<string>;
  deletedIds: Set<string>;
  leakCount: number;
}

function sortById<Row extends { id: string }>(rows: readonly Row[]) {
  return [...rows].sort((left, right) => left.id.localeCompare(right.id));
}

async function runOperations(phones: TestPhone[], partner: TestPhone): Promise<History> {
  const nextRandom = createRandom(SEED);
  const pickInteger = (minimum: number, maximum: number) =>
    minimum + Math.floor(nextRandom() * (maximum - minimum + 1));
  const pickDate = () => shiftDate('2026-01-01', pickInteger(0, 89));
  const history: History = {
    savedIds: new Set(),
    deletionAttemptIds: new Set(),
    deletedIds: new Set(),
    leakCount: 0,
  };

  async function logEntry(phone: TestPhone) {
    const isPrivate = phone !== partner && nextRandom() < 0.4;
    const note = isPrivate ? PRIVATE_NOTE : '';
    const amountMinor = pickInteger(1, 9999);
    history.savedIds.add((await phone.log({ date: pickDate(), amountMinor, isPrivate, note })).id);
  }

  async function removeEntry(phone: TestPhone, entry: Entry) {
    history.deletionAttemptIds.add(entry.id);
    await deleteEntry(phone.session, entry);
    history.deletedIds.add(entry.id);
  }

  async function runUserAction(phone: TestPhone) {
    const entries = await phone.listEntries();
    const entry = entries[Math.floor(nextRandom() * entries.length)];
    const roll = nextRandom();
    if (entry === undefined || roll < 0.4) await logEntry(phone);
    else if (roll < 0.55) await updateEntry(phone.session, entry, { date: pickDate() });
    else if (roll < 0.65) await updateEntry(phone.session, entry, { amountMinor: 1 });
    else if (roll < 0.72) await updateEntry(phone.session, entry, { isPrivate: true });
    else if (roll < 0.95) await removeEntry(phone, entry);
    else await feedPet(phone.session);
  }

  /** From a random write on, storage refuses everything, as it would once the app is dead. */
  async function runActionAndKill(phone: TestPhone) {
    phone.storage.remainingWriteCount = pickInteger(0, 5);
    await runUserAction(phone).catch((error) => expect(error.message).toMatch('on request'));
    await phone.session.sync();
    phone.session.close();
    phone.storage.remainingWriteCount = Infinity;
    await phone.restart();
  }

  for (let index = 0; index < OPERATION_COUNT; index++) {
    const phone = [...phones, partner][pickInteger(0, 2)];
    const roll = nextRandom();
    if (roll < 0.6) await runUserAction(phone);
    else if (roll < 0.7) await runActionAndKill(phone);
    else if (roll < 0.8) phone.setOnline(!phone.state.isOnline);
    else if (roll < 0.87) phone.lostResponseCount = 1;
    else if (roll < 0.9) await phone.session.loadHouseholdMonths(MONTHS);
    else await phone.session.sync();
    if (phone === partner && partner.dumpStorage().includes(PRIVATE_NOTE)) history.leakCount += 1;
  }
  return history;
}

/** Runs the operations, lets every phone sync, and returns each party's final state. */
async function simulate() {
  const { owner, member } = await seedHousehold();
  const phones = [await TestPhone.open(owner), await TestPhone.open(owner)];
  const partner = await TestPhone.open(member);
  const history = await runOperations(phones, partner);

  const allPhones = [...phones, partner];
  for (const phone of allPhones) phone.lostResponseCount = 0;
  for (const phone of allPhones) await phone.session.sync();
  await syncInOrder(...allPhones, ...allPhones);
  for (const phone of allPhones) await phone.restart();
  await partner.session.loadHouseholdMonths(MONTHS);

  const ownerDocuments = await readUserCollection(owner.uid, 'entries');
  const memberDocuments = await readUserCollection(member.uid, 'entries');
  const listLiveEntries = (documents: typeof ownerDocuments) =>
    sortById(documents.filter(({ isDeleted }) => !isDeleted) as Entry[]);
  return {
    history,
    states: allPhones.map((phone) => phone.state),
    phoneEntries: await Promise.all(
      phones.map(async (phone) => sortById(await phone.listEntries())),
    ),
    ownerDocumentCount: ownerDocuments.length,
    ownerEntries: listLiveEntries(ownerDocuments),
    allEntries: listLiveEntries([...ownerDocuments, ...memberDocuments]),
    partnerView: sortById(Object.values(getHouseholdLedger(partner.state)!.entriesByMonth).flat()),
  };
}

describe(`${OPERATION_COUNT} operations with faults on two phones and a partner’s`, () => {
  let result: Awaited<ReturnType<typeof simulate>>;

  beforeAll(async () => {
    result = await simulate();
  }, TIMEOUT_MS);

  it('lose no saved entry', () => {
    const { savedIds, deletionAttemptIds } = result.history;
    const liveIds = new Set(result.allEntries.map(({ id }) => id));
    expect([...savedIds].filter((id) => !liveIds.has(id) && !deletionAttemptIds.has(id))).toEqual(
      [],
    );
  });

  it('revive no deleted entry', () => {
    expect(result.allEntries.filter(({ id }) => result.history.deletedIds.has(id))).toEqual([]);
  });

  it('leave every outbox empty', () => {
    expect(result.states.flatMap(({ outbox }) => outbox)).toEqual([]);
  });

  it('leave both phones with exactly the server’s entries', () => {
    expect(result.phoneEntries[1]).toEqual(result.phoneEntries[0]);
    expect(result.ownerEntries).toMatchObject(result.phoneEntries[0]);
  });

  it('grant each reward once', () => {
    const { profile, activePet } = result.states[0];
    const dayCount = profile.loggedDays.length;
    expect(activePet.xp).toBe(
      result.ownerDocumentCount * ENTRY_XP +
        dayCount * DAILY_BONUS_XP +
        (dayCount - profile.food) * FEEDING_XP,
    );
  });

  it('leave the partner with exactly the shared entries', () => {
    expect(result.allEntries.filter(({ isPrivate }) => !isPrivate)).toMatchObject(
      result.partnerView,
    );
  });

  it('never store a private entry on the partner’s phone', () => {
    expect(result.history.leakCount).toBe(0);
  });
});
