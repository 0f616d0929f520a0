import { saveBudget } from '@/stores/budget-actions';
import { deleteEntry, saveReply, updateEntry } from '@/stores/entry-actions';
import {
  deleteRecurringRule,
  expandRecurringRules,
  updateRecurringRule,
} from '@/stores/recurring-actions';
import { feedPet } from '@/stores/reward-actions';

import { buildBudget, buildEntry, buildRecurringRule } from '../support/build-documents';
import { seedAccount } from '../support/emulators';
import { openOfflinePhones, syncInOrder, TestPhone } from '../support/test-phone';

async function openPhonesWithEntry() {
  const [first, second] = await openOfflinePhones(await seedAccount({ entries: [buildEntry()] }));
  const [[entry]] = await Promise.all([first.listEntries(), second.listEntries()]);
  return { first, second, entry };
}

async function openPhonesWithRule() {
  const rule = buildRecurringRule({ dayOfMonth: 31, startMonth: '2026-01', endMonth: '2026-03' });
  const [first, second] = await openOfflinePhones(await seedAccount({ recurringRules: [rule] }));
  return { first, second, rule };
}

async function listDates(phone: TestPhone) {
  return (await phone.listEntries()).map(({ date }) => date);
}

describe('rewards from two phones', () => {
  it('add up, with one daily bonus', async () => {
    const [first, second] = await openOfflinePhones(await seedAccount());
    await Promise.all([first.log(), second.log()]);
    await Promise.all([first.sync(), second.sync()]);
    await first.sync();
    expect(first.state).toMatchObject({ activePet: { xp: 40 }, profile: { food: 1 } });
  });

  it('spend the last food once', async () => {
    const [first, second] = await openOfflinePhones(await seedAccount({ profile: { food: 1 } }));
    await Promise.all([feedPet(first.session), feedPet(second.session)]);
    await syncInOrder(first, second);
    expect(second.state).toMatchObject({ activePet: { xp: 5 }, profile: { food: 0 } });
  });
});

describe('a stale edit', () => {
  it('does not revive a deleted entry', async () => {
    const { first, second, entry } = await openPhonesWithEntry();
    await deleteEntry(first.session, entry);
    await updateEntry(second.session, entry, { note: 'stale' });
    await syncInOrder(first, second);
    expect(await second.listEntries()).toEqual([]);
  });

  it('keeps a change to another field', async () => {
    const { first, second, entry } = await openPhonesWithEntry();
    await updateEntry(first.session, entry, { amountMinor: 777, note: entry.note });
    await updateEntry(second.session, entry, { amountMinor: entry.amountMinor, note: 'stale' });
    await syncInOrder(first, second);
    expect(await second.listEntries()).toMatchObject([{ amountMinor: 777, note: 'stale' }]);
  });

  it('never pairs its amount with a currency from another phone', async () => {
    const { first, second, entry } = await openPhonesWithEntry();
    await updateEntry(first.session, entry, { currency: 'JPY', rateToDefault: '0.0067' });
    await updateEntry(second.session, entry, { amountMinor: 1500 });
    await syncInOrder(first, second);
    expect(await second.listEntries()).toMatchObject([
      { amountMinor: 1500, currency: 'USD', rateToDefault: '1' },
    ]);
  });

  it('never pairs its end month with a later start month from another phone', async () => {
    const { first, second, rule } = await openPhonesWithRule();
    await updateRecurringRule(first.session, rule, { ...rule, startMonth: '2026-03' });
    await updateRecurringRule(second.session, rule, { ...rule, endMonth: '2026-02' });
    await syncInOrder(first, second);
    expect(second.state).toMatchObject({
      recurringRules: [{ startMonth: '2026-01', endMonth: '2026-02' }],
      outbox: [],
    });
  });

  it('keeps a change to another limit', async () => {
    const budget = buildBudget({ categoryLimits: { dining: 100, fun: 100 } });
    const [first, second] = await openOfflinePhones(await seedAccount({ budgets: [budget] }));
    await saveBudget(first.session, 'mine', { ...budget, categoryLimits: { dining: 5, fun: 100 } });
    await saveBudget(second.session, 'mine', {
      ...budget,
      categoryLimits: { dining: 100, fun: 7 },
    });
    await syncInOrder(first, second);
    expect(second.state.budgets[0].categoryLimits).toEqual({ dining: 5, fun: 7 });
  });
});

describe('an open budget editor', () => {
  it('keeps a limit that arrives from another phone before it saves', async () => {
    const budget = buildBudget({ categoryLimits: { dining: 100, fun: 100 } });
    const [first, second] = await openOfflinePhones(await seedAccount({ budgets: [budget] }));
    const stateAtOpening = second.state;
    await saveBudget(first.session, 'mine', { ...budget, categoryLimits: { dining: 5, fun: 100 } });
    await syncInOrder(first, second);
    const editedLimits = { ...budget, categoryLimits: { dining: 100, fun: 7 } };
    await saveBudget(second.session, 'mine', editedLimits, stateAtOpening);
    expect(second.state.budgets[0].categoryLimits).toEqual({ dining: 5, fun: 7 });
  });
});

describe('a second phone', () => {
  it('does not double an entry that moved through other months', async () => {
    const { first, second, entry } = await openPhonesWithEntry();
    await updateEntry(first.session, entry, { date: '2026-01-05' });
    await updateEntry(first.session, entry, { date: '2026-05-05' });
    await syncInOrder(first, second);
    await second.restart();
    expect(await listDates(second)).toEqual(['2026-05-05']);
  });

  it('receives an entry restored by Undo, with its reply', async () => {
    const { first, second, entry } = await openPhonesWithEntry();
    await saveReply(first.session, entry, { text: 'Noted!', tone: 'neutral' });
    const undoDeletion = await deleteEntry(first.session, entry);
    await syncInOrder(first, second);
    await undoDeletion();
    await syncInOrder(first, second);
    expect(await second.listEntries()).toEqual([entry]);
    expect(await second.session.loadReply(entry)).toMatchObject({ text: 'Noted!' });
  });
});

describe('recurring entries', () => {
  it('are generated once by two phones that open together', async () => {
    const { first, second } = await openPhonesWithRule();
    await Promise.all([expandRecurringRules(first.session), expandRecurringRules(second.session)]);
    await Promise.all([first.sync(), second.sync()]);
    expect(await listDates(second)).toEqual(['2026-03-31', '2026-02-28', '2026-01-31']);
  });

  it('stay deleted when a phone with an older copy generates them', async () => {
    const { first, second } = await openPhonesWithRule();
    await expandRecurringRules(first.session);
    await deleteEntry(first.session, (await first.listEntries())[1]);
    await expandRecurringRules(second.session);
    await syncInOrder(first, second);
    expect(await listDates(second)).toEqual(['2026-03-31', '2026-01-31']);
  });

  it('stay deleted on a newly signed-in phone', async () => {
    const { first } = await openPhonesWithRule();
    await expandRecurringRules(first.session);
    await deleteEntry(first.session, (await first.listEntries())[1]);
    await first.sync();
    const newPhone = await TestPhone.open(first);
    await expandRecurringRules(newPhone.session);
    expect(await listDates(newPhone)).toEqual(['2026-03-31', '2026-01-31']);
  });

  it('are not generated from a rule that another phone deleted', async () => {
    const { first, second, rule } = await openPhonesWithRule();
    await deleteRecurringRule(first.session, rule.id, 'remove');
    await expandRecurringRules(second.session);
    await syncInOrder(first, second);
    expect(await listDates(second)).toEqual([]);
  });
});
