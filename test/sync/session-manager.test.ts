import type { AppServices } from '@/lib/services/app-services';
import type { AuthUser } from '@/lib/services/auth';
import type { Remote } from '@/lib/services/remote';
import { logEntries } from '@/stores/entry-actions';
import { loadReceiptImage, queueReceiptImage } from '@/stores/receipt-images';
import { SessionManager } from '@/stores/session-manager';

import { AppLifecycleStandIn } from '../../dev/mobile/stand-ins/app-lifecycle';
import { BillingStandIn } from '../../dev/mobile/stand-ins/billing';
import { ClockStandIn } from '../../dev/mobile/stand-ins/clock';
import { ConnectivityStandIn } from '../../dev/mobile/stand-ins/connectivity';
import { createMediaStoreStandIn } from '../../dev/mobile/stand-ins/media-store';
import { createNotifierStandIn } from '../../dev/mobile/stand-ins/notifier';
import { StorageStandIn } from '../../dev/mobile/stand-ins/storage';
import { createSeededRemote } from '../../dev/scripts/seed/seeded-remote';
import { buildEntry } from '../support/build-documents';

const IMAGE_KEY = 'owner_photo.jpg';
const IMAGE_BASE64 = Buffer.from('redacted image').toString('base64');

let stopManager = () => {};

afterEach(() => stopManager());

function startManager(remote: Remote = createSeededRemote({})) {
  let reportUser: (user: AuthUser | null) => void = () => {};
  const services = {
    appLifecycle: new AppLifecycleStandIn(),
    billing: new BillingStandIn(() => crypto.randomUUID()),
    clock: new ClockStandIn(),
    connectivity: new ConnectivityStandIn(),
    createId: () => crypto.randomUUID(),
    functions: { call: async () => ({ isDeleted: false }) },
    mediaStore: createMediaStoreStandIn(),
    notifier: createNotifierStandIn(),
    remote,
    storage: new StorageStandIn(),
    auth: {
      subscribe(listener: typeof reportUser) {
        reportUser = listener;
        return () => {};
      },
      signOut: async () => reportUser(null),
    },
  };
  const manager = new SessionManager(services as unknown as AppServices);
  stopManager = manager.start();

  async function signIn(uid: string) {
    reportUser({ uid, email: null, hasAppleId: false });
    await flushPromises();
    const { phase } = manager.store.getState();
    return phase.status === 'ready' ? phase.session : null;
  }
  return { manager, signIn, ...services };
}

/** Every service here answers from memory, so all pending work ends before the next macrotask. */
function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

async function startManagerWithQueuedImage() {
  const phone = startManager();
  const session = await phone.signIn('owner');
  await queueReceiptImage(session!, phone.mediaStore, IMAGE_KEY, IMAGE_BASE64);
  return phone;
}

describe('signOut', () => {
  it('removes the account’s stored data', async () => {
    const { manager, signIn, storage } = startManager();
    await signIn('owner');
    await manager.signOut();
    expect(await storage.getAllKeys()).toEqual([]);
  });

  it('keeps a receipt image that the media store has not accepted yet', async () => {
    const { manager, signIn, mediaStore } = await startManagerWithQueuedImage();
    await manager.signOut();
    const session = await signIn('owner');
    expect(await loadReceiptImage(session!, mediaStore, IMAGE_KEY)).toMatchObject({
      base64: IMAGE_BASE64,
    });
  });

  it('stays on the sign-in screen when nobody is signed in', async () => {
    const { manager, signIn } = startManager();
    await signIn('owner');
    await manager.signOut();
    await manager.signOut();
    expect(manager.store.getState().phase).toEqual({ status: 'signedOut' });
  });
});

describe('signOutDeletedAccount', () => {
  it('removes a queued receipt image', async () => {
    const { manager, storage } = await startManagerWithQueuedImage();
    await manager.signOutDeletedAccount('owner');
    expect(await storage.getAllKeys()).toEqual([]);
  });

  it('keeps the unsynced entry of a user who has signed in since', async () => {
    const { manager, signIn, storage } = startManager();
    const session = await signIn('next');
    await logEntries(session!, [{ amountMinor: 1250, categoryId: 'groceries', mode: 'simple' }]);
    await manager.signOutDeletedAccount('deleted');
    expect((await storage.getAllKeys()).join()).toContain('next/outbox/');
  });
});

it('stores nothing of a download whose user has signed out', async () => {
  const seededRemote = createSeededRemote({ entries: [buildEntry()] });
  const account = seededRemote.getAccount('owner');
  let resumeDownload = () => {};
  const pause = new Promise<void>((resolve) => (resumeDownload = resolve));
  const fetchProfile = () => pause.then(account.fetchProfile);
  const { manager, signIn, storage } = startManager({
    ...seededRemote,
    getAccount: () => ({ ...account, fetchProfile }),
  });

  await signIn('owner');
  await manager.signOut();
  resumeDownload();
  await flushPromises();

  expect(await storage.getAllKeys()).toEqual([]);
});
