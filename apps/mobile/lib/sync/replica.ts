import { getDocumentPath, type DocumentWrite } from '@tallypaw/domain/documents/collections';
import { parseMutation, type Mutation } from '@tallypaw/domain/mutations/mutation';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  ACCOUNT_RECORD_KEY,
  accountRecordSchema,
  type SyncCursor,
} from '@/lib/storage/account-record';
import type { AccountStorage } from '@/lib/storage/account-storage';
import { readMonthlyPartition, writeMonthlyDocuments } from '@/lib/storage/monthly-storage';
import {
  readOutbox,
  removeOutboxRecords,
  writeOutboxRecords,
  type OutboxRecord,
} from '@/lib/storage/outbox';
import { listPartitionNames, type PartitionName } from '@/lib/storage/partitions';

import type { Confirmation } from './pull';
import {
  applyLocally,
  applyWrites,
  createSnapshot,
  evaluateMutation,
  toAccountRecord,
  type Snapshot,
} from './snapshot';

export interface ReplicaState {
  /** The confirmed documents with the outbox applied on top. */
  view: Snapshot;
  outbox: readonly OutboxRecord[];
}

/** Leaves out the profile and the pet when they only receive an entry's rewards. */
function listDocumentPaths(writes: readonly DocumentWrite[]): string[] {
  const ownWrites = writes.filter(({ collection }) => collection !== 'pets');
  const paths = (ownWrites.length > 0 ? ownWrites : writes).map(({ collection, document }) =>
    getDocumentPath({ collection, id: document.id }),
  );
  return paths.length > 0 ? paths : ['profile'];
}

/** The phone's copy of one account. Each change is stored before it is published to `store`. */
export class Replica {
  readonly store: StoreApi<ReplicaState>;
  private readonly mutex = new Mutex();

  private constructor(
    private readonly storage: AccountStorage,
    private readonly createId: () => string,
    private confirmed: Snapshot,
    private cursor: SyncCursor,
  ) {
    this.store = createStore<ReplicaState>(() => ({ view: confirmed, outbox: [] }));
  }

  /** Resolves to null when the phone holds no copy of the account. */
  static async open(storage: AccountStorage, createId: () => string): Promise<Replica | null> {
    const [record, storedOutbox] = await Promise.all([
      storage.read(ACCOUNT_RECORD_KEY, accountRecordSchema),
      readOutbox(storage),
    ]);
    if (record === undefined) return null;

    const snapshot = createSnapshot(record.profile, record);
    const replica = new Replica(storage, createId, snapshot, record.cursor);
    const { appliedMutationId } = record.cursor;
    const outbox = storedOutbox.filter(({ id }) => id !== appliedMutationId);
    await removeOutboxRecords(
      storage,
      storedOutbox.filter(({ id }) => id === appliedMutationId),
    );
    await replica.readPartitions(outbox.flatMap(({ partitionNames }) => partitionNames));
    replica.publish(outbox);
    return replica;
  }

  /** Returns where the next pull starts: at 0 after a stored value turned out to be unreadable. */
  getPullCursor(): Omit<SyncCursor, 'appliedMutationId'> {
    const recoveredValueCount = this.storage.listUnreadableKeys().length;
    const isComplete = recoveredValueCount === this.cursor.recoveredValueCount;
    return { revision: isComplete ? this.cursor.revision : 0, recoveredValueCount };
  }

  async loadPartitions(names: readonly PartitionName[]): Promise<void> {
    if (names.every((name) => this.confirmed.partitions.has(name))) return;
    await this.mutex.runExclusive(async () => {
      await this.readPartitions(names);
      this.publish();
    });
  }

  /** Validates `mutations` and resolves once they are in the stored outbox. */
  dispatch(mutations: readonly Mutation[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { outbox } = this.store.getState();
      let { view } = this.store.getState();
      let sequence = outbox.at(-1)?.sequence ?? 0;
      const records: OutboxRecord[] = [];
      for (const mutation of mutations.map(parseMutation)) {
        const { writes } = evaluateMutation(view, mutation);
        const partitionNames = [...new Set(writes.flatMap(listPartitionNames))];
        if (await this.readPartitions(partitionNames)) {
          view = this.buildView([...outbox, ...records]);
        }
        view = applyLocally(view, mutation);
        sequence += 1;
        const documentPaths = listDocumentPaths(writes);
        const id = this.createId();
        records.push({ id, sequence, mutation, partitionNames, documentPaths, isRefused: false });
      }
      try {
        await writeOutboxRecords(this.storage, records);
      } catch (error) {
        this.publish();
        await removeOutboxRecords(this.storage, records);
        throw error;
      }
      this.store.setState({ view, outbox: [...outbox, ...records] });
    });
  }

  /** Stores one page of a pull. The cursor moves only with `confirm`. */
  storePage(writes: readonly DocumentWrite[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (writes.length === 0) return;
      await writeMonthlyDocuments(this.storage, writes);
      this.confirmed = applyWrites(this.confirmed, writes);
      this.publish();
    });
  }

  /**
   * Stores the server's state, which includes `appliedRecord`. The order of the writes (entries,
   * account record, outbox) leaves a correct view wherever the app is killed.
   */
  confirm(
    { profile, revision, writes }: Confirmation,
    recoveredValueCount: number,
    appliedRecord: OutboxRecord | null,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const confirmed = applyWrites({ ...this.confirmed, profile }, writes);
      const appliedMutationId = appliedRecord?.id ?? this.cursor.appliedMutationId;
      const cursor = { revision, appliedMutationId, recoveredValueCount };
      await writeMonthlyDocuments(this.storage, writes);
      await this.storage.write({ [ACCOUNT_RECORD_KEY]: toAccountRecord(confirmed, cursor) });
      if (appliedRecord !== null) await removeOutboxRecords(this.storage, [appliedRecord]);
      this.confirmed = confirmed;
      this.cursor = cursor;
      this.publish(this.store.getState().outbox.filter(({ id }) => id !== appliedRecord?.id));
    });
  }

  setRefused(recordId: string, isRefused: boolean): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const outbox = this.store
        .getState()
        .outbox.map((record) => (record.id === recordId ? { ...record, isRefused } : record));
      await writeOutboxRecords(
        this.storage,
        outbox.filter(({ id }) => id === recordId),
      );
      this.store.setState({ outbox });
    });
  }

  /** Removes a refused mutation, which undoes it on the screen. */
  discard(recordId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { outbox } = this.store.getState();
      const discardedRecords = outbox.filter(({ id, isRefused }) => id === recordId && isRefused);
      await removeOutboxRecords(this.storage, discardedRecords);
      this.publish(outbox.filter((record) => !discardedRecords.includes(record)));
    });
  }

  /** Adds the missing partitions to the confirmed snapshot. Returns whether there were any. */
  private async readPartitions(names: readonly PartitionName[]): Promise<boolean> {
    const missingNames = [...new Set(names)].filter((name) => !this.confirmed.partitions.has(name));
    if (missingNames.length === 0) return false;
    const partitions = new Map(this.confirmed.partitions);
    for (const name of missingNames) {
      partitions.set(name, await readMonthlyPartition(this.storage, name));
    }
    this.confirmed = { ...this.confirmed, partitions };
    return true;
  }

  private buildView(outbox: readonly OutboxRecord[]): Snapshot {
    return outbox.reduce((view, { mutation }) => applyLocally(view, mutation), this.confirmed);
  }

  private publish(outbox: readonly OutboxRecord[] = this.store.getState().outbox): void {
    this.store.setState({ view: this.buildView(outbox), outbox });
  }
}
