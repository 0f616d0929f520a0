import { getMonthOf } from '@tallypaw/domain/calendar/dates';
import { DEFAULT_CATEGORIES } from '@tallypaw/domain/documents/category';
import {
  leaveHouseholdContract,
  removeMemberContract,
} from '@tallypaw/domain/household/household-contracts';

import { getHouseholdLedger } from '@/stores/account-store';
import { saveBudget } from '@/stores/budget-actions';
import { deleteEntry, logEntries, saveReply, updateEntry } from '@/stores/entry-actions';

import { adminFirestore, readUserCollection } from '../support/emulators';
import { seedHousehold } from '../support/seed-household';
import { syncInOrder, TestPhone } from '../support/test-phone';

async function openHouseholdPhones() {
  const household = await seedHousehold();
  const [olivia, marco] = await Promise.all(
    [household.owner, household.member].map((user) => TestPhone.open(user)),
  );
  await syncInOrder(olivia, marco);
  return { ...household, olivia, marco };
}

function listHouseholdEntries(phone: TestPhone) {
  return Object.values(getHouseholdLedger(phone.state)?.entriesByMonth ?? {}).flat();
}

async function createCategory(phone: TestPhone, id: string, name: string) {
  const category = { ...DEFAULT_CATEGORIES[0], id, name };
  await phone.session.dispatch({ type: 'createCategory', category });
}

function saveDiningLimit(phone: TestPhone, limitMinor: number, date = phone.state.today) {
  return saveBudget(phone.session, 'household', {
    month: getMonthOf(date),
    overallLimitMinor: null,
    categoryLimits: { dining: limitMinor },
    source: 'manual',
  });
}

describe('a shared entry', () => {
  it('reaches the other member', async () => {
    const { olivia, marco } = await openHouseholdPhones();
    await olivia.log({ note: 'shared' });
    await syncInOrder(olivia, marco);
    expect(listHouseholdEntries(marco)).toMatchObject([{ note: 'shared', ownerId: olivia.uid }]);
  });

  it('reaches an open household view without a sync', async () => {
    const { olivia, marco, householdId } = await openHouseholdPhones();
    const stopWatching = marco.session.watchHousehold(householdId, []);
    const arrival = new Promise((resolve) => {
      marco.session.store.subscribe(() => listHouseholdEntries(marco).forEach(resolve));
    });
    await olivia.log({ note: 'shared' });
    await expect(arrival).resolves.toMatchObject({ note: 'shared' });
    stopWatching();
  });

  it('stays readable offline after a restart', async () => {
    const { olivia, marco } = await openHouseholdPhones();
    await olivia.log();
    await syncInOrder(olivia, marco);
    marco.setOnline(false);
    await marco.restart();
    expect(listHouseholdEntries(marco)).toHaveLength(1);
  });

  it.each([
    ['turned private', (phone, entry) => updateEntry(phone.session, entry, { isPrivate: true })],
    ['deleted', (phone, entry) => deleteEntry(phone.session, entry)],
  ])('leaves the other phone’s storage when %s', async (_, withdrawEntry) => {
    const { olivia, marco } = await openHouseholdPhones();
    const entry = await olivia.log({ note: 'withdrawn', date: '2026-02-10' });
    await olivia.sync();
    await marco.session.loadHouseholdMonths(['2026-02']);
    expect(marco.dumpStorage()).toContain('withdrawn');

    await withdrawEntry(olivia, entry);
    await syncInOrder(olivia, marco);
    expect(marco.dumpStorage()).not.toContain('withdrawn');
  });

  it('is left out when malformed, and the others remain', async () => {
    const { olivia, marco } = await openHouseholdPhones();
    const malformedEntry = await olivia.log();
    await olivia.log({ note: 'intact' });
    await olivia.sync();
    await adminFirestore
      .doc(`users/${olivia.uid}/entries/${malformedEntry.id}`)
      .update({ items: [7] });
    await marco.sync();
    expect(listHouseholdEntries(marco)).toMatchObject([{ note: 'intact' }]);
  });

  it('causes concern when it passes a household limit', async () => {
    const { olivia, marco } = await openHouseholdPhones();
    await saveDiningLimit(olivia, 10_000);
    await olivia.log({ amountMinor: 9500, categoryId: 'dining' });
    await syncInOrder(olivia, marco);
    const draft = { amountMinor: 1000, categoryId: 'dining', mode: 'simple' } as const;
    const [{ facts }] = await logEntries(marco.session, [draft]);
    expect(facts).toMatchObject({
      tone: 'concern',
      categoryLimit: { scope: 'household', remainingMinor: -500 },
    });
  });
});

describe('the household limit for a backdated entry', () => {
  const draft = {
    amountMinor: 1000,
    categoryId: 'dining',
    date: '2026-02-10',
    mode: 'simple',
  } as const;

  async function openPhoneWithEarlierSpend() {
    const { olivia, marco } = await openHouseholdPhones();
    await saveDiningLimit(olivia, 10_000, draft.date);
    await olivia.log({ ...draft, amountMinor: 9500 });
    await syncInOrder(olivia, marco);
    return marco;
  }

  it('counts the month as cached on the phone', async () => {
    const marco = await openPhoneWithEarlierSpend();
    await marco.session.loadHouseholdMonths(['2026-02']);
    await marco.restart();
    const [{ facts }] = await logEntries(marco.session, [draft]);
    expect(facts.categoryLimit).toMatchObject({ remainingMinor: -500 });
  });

  it('is left out when the month has not been fetched', async () => {
    const marco = await openPhoneWithEarlierSpend();
    const [{ facts }] = await logEntries(marco.session, [draft]);
    expect(facts.categoryLimit).toBeNull();
  });
});

describe('a member’s sync', () => {
  it('succeeds while a refused entry has evolved the pet', async () => {
    const { marco } = await openHouseholdPhones();
    await adminFirestore
      .doc(`users/${marco.uid}/pets/${marco.state.activePet.id}`)
      .update({ xp: 95 });
    const phone = await TestPhone.open(marco);
    // The rules refuse the entry, since the phone's clock is five days ahead.
    phone.clock.advance(5 * 86_400_000);
    await phone.log();
    await phone.sync();
    expect(phone.state).toMatchObject({ activePet: { stage: 1 }, outbox: [{ isRefused: true }] });
  });

  it('succeeds when another member’s stamp is not a safe integer', async () => {
    const { olivia, marco, reference } = await openHouseholdPhones();
    await reference
      .collection('members')
      .doc(olivia.uid)
      .update({ sharedRevision: 2n ** 60n });
    expect(await marco.session.sync()).toBe(true);
  });
});

describe('private data', () => {
  it('is nowhere on the other phone: note, items, category or reply', async () => {
    const { olivia, marco } = await openHouseholdPhones();
    await createCategory(olivia, 'custom-1', 'SECRET category');
    const items = [{ label: 'SECRET item', amountMinor: 100, categoryId: 'custom-1' }];
    await olivia.log({ isPrivate: true, note: 'SECRET note', categoryId: 'custom-1', items });
    await saveReply(olivia.session, await olivia.log(), { text: 'SECRET total', tone: 'neutral' });
    await syncInOrder(olivia, marco);

    expect(listHouseholdEntries(marco)).toHaveLength(1);
    expect(marco.dumpStorage()).not.toContain('SECRET');
  });

  it('is left out of its owner’s household view', async () => {
    const { olivia } = await openHouseholdPhones();
    await olivia.log({ isPrivate: true });
    expect(listHouseholdEntries(olivia)).toEqual([]);
  });

  it('is never repeated on Home', async () => {
    const { olivia } = await openHouseholdPhones();
    const entry = await olivia.log({ isPrivate: true });
    await saveReply(olivia.session, entry, { text: 'A present!', tone: 'neutral' });
    expect(olivia.state.profile.latestReply).toBeNull();
  });
});

it('merges two members’ custom categories by name', async () => {
  const { olivia, marco } = await openHouseholdPhones();
  await createCategory(olivia, 'olivia-pets', 'Pets');
  await createCategory(marco, 'marco-pets', 'pets');
  await olivia.log({ categoryId: 'olivia-pets' });
  await syncInOrder(olivia, marco);
  expect(listHouseholdEntries(marco)).toMatchObject([{ categoryId: 'marco-pets' }]);
});

describe('a removed member', () => {
  it('saves queued shared entries as private', async () => {
    const { backend, owner, marco } = await openHouseholdPhones();
    marco.setOnline(false);
    await marco.log();
    await backend.call(owner, removeMemberContract, { userId: marco.uid });
    await marco.sync();
    expect(await readUserCollection(marco.uid, 'entries')).toMatchObject([
      { isPrivate: true, householdId: null },
    ]);
  });

  it('loses the cached household at the next sync', async () => {
    const { backend, owner, olivia, marco } = await openHouseholdPhones();
    await olivia.log({ note: 'from Olivia' });
    await syncInOrder(olivia, marco);
    await backend.call(owner, removeMemberContract, { userId: marco.uid });
    await marco.sync();
    expect(marco.dumpStorage()).not.toContain('Olivia');
  });
});

describe('a former member who left their history', () => {
  it('can still withdraw an entry from the other phone', async () => {
    const { backend, member, householdId, olivia, marco } = await openHouseholdPhones();
    const entry = await marco.log();
    await marco.sync();
    await backend.call(member, leaveHouseholdContract, { householdId, pastEntries: 'keep' });
    await syncInOrder(marco, olivia);
    expect(listHouseholdEntries(olivia)).toHaveLength(1);

    await deleteEntry(marco.session, entry);
    await syncInOrder(marco, olivia);
    expect(listHouseholdEntries(olivia)).toEqual([]);
  });
});

it('lets the next owner edit the limits that passed to them', async () => {
  const { backend, owner, householdId, olivia, marco } = await openHouseholdPhones();
  await saveDiningLimit(olivia, 10_000);
  await olivia.sync();
  await backend.call(owner, leaveHouseholdContract, { householdId, pastEntries: 'keep' });
  await marco.sync();
  await saveDiningLimit(marco, 20_000);
  await marco.sync();
  expect(marco.state.outbox).toEqual([]);
  expect(getHouseholdLedger(marco.state)?.budgets).toMatchObject([
    { categoryLimits: { dining: 20_000 } },
  ]);
});
