import type {
  CollectionName,
  DocumentTypes,
  DocumentWrite,
} from '@tallypaw/domain/documents/collections';
import type { Profile } from '@tallypaw/domain/documents/profile';
import type { DocumentReader, MutationResult } from '@tallypaw/domain/mutations/handler';
import { applyMutation, type Mutation } from '@tallypaw/domain/mutations/mutation';

import type { AccountRecord, SyncCursor } from '@/lib/storage/account-record';
import {
  applyWrite,
  createPartition,
  RESIDENT_COLLECTIONS,
  type LiveDocument,
  type Partition,
  type PartitionName,
} from '@/lib/storage/partitions';

/** The account's loaded documents. Immutable: a partition keeps its identity until it changes. */
export interface Snapshot {
  profile: Profile;
  partitions: ReadonlyMap<PartitionName, Partition>;
}

export function createSnapshot(profile: Profile, record?: AccountRecord): Snapshot {
  const partitions = RESIDENT_COLLECTIONS.map(
    (name) => [name, createPartition(record?.[name] ?? [])] as const,
  );
  return { profile, partitions: new Map(partitions) };
}

export function toAccountRecord(snapshot: Snapshot, cursor: SyncCursor): AccountRecord {
  const collections = RESIDENT_COLLECTIONS.map((name) => [
    name,
    [...(snapshot.partitions.get(name)?.values() ?? [])],
  ]);
  return { cursor, profile: snapshot.profile, ...Object.fromEntries(collections) };
}

export function findDocument<Name extends CollectionName>(
  snapshot: Snapshot,
  collection: Name,
  id: string,
): DocumentTypes[Name] | undefined {
  for (const [name, partition] of snapshot.partitions) {
    const document = name.startsWith(collection) ? partition.get(id) : undefined;
    if (document !== undefined) return document as DocumentTypes[Name];
  }
  return undefined;
}

/** Applies `writes` to the loaded partitions and ignores the others. */
export function applyWrites(snapshot: Snapshot, writes: readonly DocumentWrite[]): Snapshot {
  const copies = new Map<PartitionName, Map<string, LiveDocument>>();
  function getCopy(name: PartitionName): Map<string, LiveDocument> | undefined {
    const original = snapshot.partitions.get(name);
    if (original !== undefined && !copies.has(name)) copies.set(name, new Map(original));
    return copies.get(name);
  }
  for (const write of writes) applyWrite(write, getCopy);
  return { ...snapshot, partitions: new Map([...snapshot.partitions, ...copies]) };
}

export function evaluateMutation(snapshot: Snapshot, mutation: Mutation): MutationResult {
  const getDocument: DocumentReader['getDocument'] = (collection, id) =>
    findDocument(snapshot, collection, id);
  return applyMutation(mutation, { profile: snapshot.profile, getDocument });
}

export function applyLocally(snapshot: Snapshot, mutation: Mutation): Snapshot {
  const { profileChanges, writes } = evaluateMutation(snapshot, mutation);
  const isProfileChanged = Object.keys(profileChanges).length > 0;
  const profile = isProfileChanged ? { ...snapshot.profile, ...profileChanges } : snapshot.profile;
  return applyWrites({ ...snapshot, profile }, writes);
}
