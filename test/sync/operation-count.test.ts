import { saveReply } from '@/stores/entry-actions';

import { buildEntry } from '../support/build-documents';
import { seedAccount } from '../support/emulators';
import { TestPhone } from '../support/test-phone';

const mockCounts = { readCount: 0, writeCount: 0 };

// Counts as Firestore bills: one read for each document, and one for a query without results.
jest.mock('firebase/firestore', () => {
  const actual = jest.requireActual('firebase/firestore');
  const countCalls = (target, method, counter) => {
    const original = target[method].bind(target);
    target[method] = (...parameters) => {
      mockCounts[counter] += 1;
      return original(...parameters);
    };
  };
  return {
    ...actual,
    getDocFromServer(reference) {
      mockCounts.readCount += 1;
      return actual.getDocFromServer(reference);
    },
    async getDocsFromServer(query) {
      const snapshot = await actual.getDocsFromServer(query);
      mockCounts.readCount += Math.max(1, snapshot.size);
      return snapshot;
    },
    runTransaction: (firestore, update) =>
      actual.runTransaction(firestore, (transaction) => {
        countCalls(transaction, 'get', 'readCount');
        countCalls(transaction, 'set', 'writeCount');
        countCalls(transaction, 'update', 'writeCount');
        return update(transaction);
      }),
  };
});

async function openSyncedPhone() {
  const entries = Array.from({ length: 50 }, () => buildEntry());
  const phone = await TestPhone.open(await seedAccount({ entries }));
  Object.assign(mockCounts, { readCount: 0, writeCount: 0 });
  return phone;
}

describe('the phone’s Firestore operations', () => {
  it('are one read to open an unchanged account', async () => {
    const phone = await openSyncedPhone();
    await phone.restart();
    await phone.sync();
    expect(mockCounts).toEqual({ readCount: 1, writeCount: 0 });
  });

  it('are 4 reads and 6 writes for an entry with its reply', async () => {
    const phone = await openSyncedPhone();
    await saveReply(phone.session, await phone.log(), { text: 'Noted!', tone: 'neutral' });
    await new Promise<void>((resolve) => {
      phone.session.store.subscribe(({ outbox, isSyncing }) => {
        if (outbox.length === 0 && !isSyncing) resolve();
      });
    });
    expect(mockCounts).toEqual({ readCount: 4, writeCount: 6 });
  });
});
