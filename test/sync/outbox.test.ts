import { shiftDate } from '@tallypaw/domain/calendar/dates';

import { AccountDeletedError } from '@/lib/sync/synchronize';
import { saveReply, updateEntry } from '@/stores/entry-actions';
import { importEntries, undoImport } from '@/stores/import-actions';

import { adminFirestore, readUserCollection, seedAccount } from '../support/emulators';
import { TestPhone } from '../support/test-phone';

const DAY_MS = 86_400_000;

async function openOfflinePhone() {
  const phone = await TestPhone.open(await seedAccount());
  phone.setOnline(false);
  return phone;
}

/** The rules refuse the entry, since the phone's clock is five days ahead. */
async function logRefusedEntry(phone: TestPhone) {
  phone.clock.advance(5 * DAY_MS);
  const entry = await phone.log({ note: 'refused' });
  phone.clock.advance(-5 * DAY_MS);
  await phone.sync();
  return entry;
}

describe('a queued entry', () => {
  it('survives a restart while offline', async () => {
    const phone = await openOfflinePhone();
    const entry = await phone.log();
    await phone.restart();
    expect(await phone.listEntries()).toEqual([entry]);
  });

  it('reaches the server on reconnect', async () => {
    const phone = await openOfflinePhone();
    await phone.log();
    await phone.sync();
    expect(await readUserCollection(phone.uid, 'entries')).toMatchObject([{ amountMinor: 1250 }]);
  });

  it('applies once when the response is lost and the push is retried', async () => {
    const phone = await openOfflinePhone();
    await phone.log();
    phone.lostResponseCount = 1;
    await expect(phone.sync()).rejects.toThrow('lost on request');
    await phone.sync();

    expect(await phone.listEntries()).toMatchObject([{ amountMinor: 1250 }]);
    expect(phone.state).toMatchObject({ activePet: { xp: 30 }, outbox: [] });
  });

  it.each([0, 1, 2])('counts once after a kill at storage write %i of its push', async (index) => {
    const phone = await openOfflinePhone();
    await phone.log();
    phone.storage.remainingWriteCount = index;
    await expect(phone.sync()).rejects.toThrow('failed on request');
    phone.storage.remainingWriteCount = Infinity;
    phone.setOnline(false);
    await phone.restart();

    expect(await phone.listEntries()).toHaveLength(1);
    expect(phone.state.activePet.xp).toBe(30);
  });

  it('has its card numbers masked before it is stored', async () => {
    const phone = await openOfflinePhone();
    await phone.log({ note: 'card 4111 1111 1111 1111' });
    expect(phone.dumpStorage()).toContain('card ••••');
    expect(phone.dumpStorage()).not.toContain('4111 1111');
  });

  it('syncs with its reply', async () => {
    const phone = await openOfflinePhone();
    await saveReply(phone.session, await phone.log(), { text: 'Noted!', tone: 'neutral' });
    await phone.sync();
    expect(await readUserCollection(phone.uid, 'replies')).toMatchObject([{ text: 'Noted!' }]);
  });
});

it('keeps the last-used rate when only the amount of an older entry is edited', async () => {
  const phone = await openOfflinePhone();
  const olderEntry = await phone.log({ currency: 'EUR', rateToDefault: '1.1' });
  await phone.log({ currency: 'EUR', rateToDefault: '1.2' });
  await updateEntry(phone.session, olderEntry, { amountMinor: 900 });
  expect(phone.state.profile.lastUsedRates).toEqual({ EUR_USD: '1.2' });
});

describe('a save that cannot be stored', () => {
  it('rejects and changes nothing', async () => {
    const phone = await openOfflinePhone();
    phone.storage.remainingWriteCount = 0;
    await expect(phone.log()).rejects.toThrow('failed on request');
    expect(phone.state).toMatchObject({ activePet: { xp: 0 }, entryMonths: [], outbox: [] });
  });

  it('rejects a date two days ahead', async () => {
    const phone = await openOfflinePhone();
    await expect(phone.log({ date: shiftDate(phone.state.today, 2) })).rejects.toThrow(RangeError);
  });
});

describe('a refused mutation', () => {
  it('stays on the phone across a restart', async () => {
    const phone = await openOfflinePhone();
    await logRefusedEntry(phone);
    await phone.restart();
    expect(phone.state.outbox).toMatchObject([{ isRefused: true }]);
    expect(await phone.listEntries()).toMatchObject([{ note: 'refused' }]);
  });

  it('does not block other documents', async () => {
    const phone = await openOfflinePhone();
    await logRefusedEntry(phone);
    await phone.log({ note: 'later' });
    await phone.sync();
    expect(await readUserCollection(phone.uid, 'entries')).toMatchObject([{ note: 'later' }]);
  });

  it('holds back later edits of its document', async () => {
    const phone = await openOfflinePhone();
    await updateEntry(phone.session, await logRefusedEntry(phone), { note: 'edited' });
    await phone.sync();
    expect(phone.state.outbox.map(({ isRefused }) => isRefused)).toEqual([true, false]);
  });

  it('leaves the screen when discarded', async () => {
    const phone = await openOfflinePhone();
    await logRefusedEntry(phone);
    await phone.session.discardRefusedChange(phone.state.outbox[0].id);
    expect(await phone.listEntries()).toEqual([]);
  });
});

describe('an import', () => {
  const drafts = Array.from({ length: 450 }, (_, index) => ({
    amountMinor: 100 + index,
    categoryId: 'dining',
    date: shiftDate('2026-01-01', index % 90),
  }));

  async function importOffline() {
    const phone = await openOfflinePhone();
    const { batch } = await importEntries(phone.session, { source: 'csv', fileName: '' }, drafts);
    return { phone, batch };
  }

  it('reaches a second phone whole', async () => {
    const { phone } = await importOffline();
    await phone.sync();
    expect(await (await TestPhone.open(phone)).listEntries()).toHaveLength(450);
  });

  it('earns the XP of one entry', async () => {
    const { phone } = await importOffline();
    expect(phone.state.activePet.xp).toBe(30);
  });

  it.each([0, 2, 4])('counts only the saved rows after a failure at write %i', async (index) => {
    const phone = await openOfflinePhone();
    phone.storage.remainingWriteCount = index;
    const importing = importEntries(phone.session, { source: 'csv', fileName: '' }, drafts);
    await expect(importing).rejects.toThrow('failed on request');
    const [batch] = phone.state.importBatches;
    expect(await phone.listEntries()).toHaveLength(batch?.rowCount ?? 0);
  });

  it('is removed whole by Undo', async () => {
    const { phone, batch } = await importOffline();
    await undoImport(phone.session, batch.id);
    expect(phone.state).toMatchObject({ entryMonths: [], importBatches: [] });
  });
});

describe('a deleted account', () => {
  it('is not recreated by a queued entry', async () => {
    const phone = await openOfflinePhone();
    await phone.log();
    await adminFirestore.recursiveDelete(adminFirestore.doc(`users/${phone.uid}`));
    await expect(phone.sync()).rejects.toThrow(AccountDeletedError);
    expect(await readUserCollection(phone.uid, 'entries')).toEqual([]);
  });
});
