import { randomUUID } from 'node:crypto';

import type { EntryDraft } from '@tallypaw/domain/documents/entry';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore';

import { createFirestoreRemote } from '@/lib/firebase/firestore-remote';
import type { Remote } from '@/lib/services/remote';
import { AccountSession } from '@/stores/account-session';
import { logEntries } from '@/stores/entry-actions';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../dev/local-stack';
import { AppLifecycleStandIn } from '../../dev/mobile/stand-ins/app-lifecycle';
import { ClockStandIn } from '../../dev/mobile/stand-ins/clock';
import { ConnectivityStandIn } from '../../dev/mobile/stand-ins/connectivity';
import { StorageStandIn } from '../../dev/mobile/stand-ins/storage';

// The SDK logs each denied request, which these tests cause on purpose.
setLogLevel('silent');

const cleanUps: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

/** Returns a Firestore client to which the access rules apply. A null `uid` is signed out. */
export function connectAs(uid: string | null) {
  const app = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  const firestore = getFirestore(app);
  const options = uid === null ? {} : { mockUserToken: { sub: uid } };
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, PORTS.firestore, options);
  cleanUps.push(() => deleteApp(app));
  return firestore;
}

/** The app's real session and sync code, without screens, on the Firestore emulator. */
export class TestPhone {
  readonly clock = new ClockStandIn();
  readonly connectivity = new ConnectivityStandIn();
  /** The number of pushes that will commit and then fail as if the response were lost. */
  lostResponseCount = 0;
  session!: AccountSession;
  private readonly remote: Remote;

  private constructor(
    readonly uid: string,
    readonly storage: StorageStandIn,
  ) {
    const remote = createFirestoreRemote(connectAs(uid));
    const account = remote.getAccount(uid);
    const pushMutation: typeof account.pushMutation = async (mutationId, mutation) => {
      const result = await account.pushMutation(mutationId, mutation);
      if (this.lostResponseCount === 0) return result;
      this.lostResponseCount -= 1;
      throw new Error(`response to ${mutationId} lost on request`);
    };
    this.remote = { ...remote, getAccount: () => ({ ...account, pushMutation }) };
    cleanUps.push(() => this.session?.close());
  }

  static async open({ uid }: { uid: string }, storage = new StorageStandIn()) {
    const phone = new TestPhone(uid, storage);
    await phone.restart();
    return phone;
  }

  get state() {
    return this.session.getState();
  }

  /** Opens a new session on the same storage, as after the app was killed. */
  async restart() {
    this.session?.close();
    const { storage, remote, clock, connectivity } = this;
    const services = { storage, remote, clock, connectivity, createId: randomUUID };
    const appLifecycle = new AppLifecycleStandIn();
    this.session = (await AccountSession.open({ ...services, appLifecycle }, this.uid))!;
  }

  setOnline(isOnline: boolean) {
    this.connectivity.setOnline(isOnline);
    this.session.setOnline(isOnline);
  }

  /** Goes online and syncs. Throws the sync's error, if any. */
  async sync() {
    this.setOnline(true);
    if (!(await this.session.sync())) throw this.state.syncError;
  }

  /** Logs 12.50 in Groceries unless `draft` says otherwise. */
  async log(draft: Partial<EntryDraft> = {}) {
    const defaults = { amountMinor: 1250, categoryId: 'groceries', mode: 'simple' } as const;
    const [result] = await logEntries(this.session, [{ ...defaults, ...draft }]);
    return result.entry;
  }

  listEntries() {
    return this.session.loadEntries();
  }

  /** Returns everything stored on the phone as one string. */
  dumpStorage() {
    return JSON.stringify([...this.storage.values]);
  }
}

/** Opens two phones of one user, both offline until `sync` is called. */
export async function openOfflinePhones(user: { uid: string }) {
  const phones = [await TestPhone.open(user), await TestPhone.open(user)] as const;
  for (const phone of phones) phone.setOnline(false);
  return phones;
}

export async function syncInOrder(...phones: TestPhone[]) {
  for (const phone of phones) await phone.sync();
}
