import type { YearMonth } from '@tallypaw/domain/calendar/dates';
import type { DocumentWrite } from '@tallypaw/domain/documents/collections';
import { entrySchema } from '@tallypaw/domain/documents/entry';
import { replySchema } from '@tallypaw/domain/documents/reply';
import { z } from 'zod';

import type { AccountStorage } from './account-storage';
import {
  applyWrite,
  createPartition,
  listPartitionNames,
  type LiveDocument,
  type Partition,
  type PartitionName,
} from './partitions';

/** A month is split by document id, because Android cannot read a value above about 2 MB. */
const SHARD_COUNT = 4;

const entryShardSchema = z.array(entrySchema);
const replyShardSchema = z.array(replySchema);

function getShardKey(name: PartitionName, documentId: string): string {
  return `${name}/${documentId.charCodeAt(documentId.length - 1) % SHARD_COUNT}`;
}

async function readShard(storage: AccountStorage, shardKey: string): Promise<LiveDocument[]> {
  const schema = shardKey.startsWith('entries/') ? entryShardSchema : replyShardSchema;
  return (await storage.read<LiveDocument[]>(shardKey, schema)) ?? [];
}

export async function readMonthlyPartition(
  storage: AccountStorage,
  name: PartitionName,
): Promise<Partition> {
  const shardKeys = storage.listKeys(`${name}/`);
  const shards = await Promise.all(shardKeys.map((shardKey) => readShard(storage, shardKey)));
  return createPartition(shards.flat());
}

export function listStoredEntryMonths(storage: AccountStorage): YearMonth[] {
  return storage.listKeys('entries/').flatMap((shardKey) => shardKey.split('/')[1] ?? []);
}

/** Stores those of `writes` that belong to monthly collections, rewriting only their shards. */
export async function writeMonthlyDocuments(
  storage: AccountStorage,
  writes: readonly DocumentWrite[],
): Promise<void> {
  const shards = new Map<string, Map<string, LiveDocument>>();
  for (const write of writes) {
    if (write.collection !== 'entries' && write.collection !== 'replies') continue;
    const { id } = write.document;
    for (const name of listPartitionNames(write)) {
      const shardKey = getShardKey(name, id);
      if (shards.has(shardKey)) continue;
      shards.set(shardKey, createPartition(await readShard(storage, shardKey)));
    }
    applyWrite(write, (name) => shards.get(getShardKey(name, id)));
  }

  const contents = [...shards].map(([key, shard]) => [key, [...shard.values()]] as const);
  await storage.write(Object.fromEntries(contents.filter(([, shard]) => shard.length > 0)));
  await storage.remove(contents.filter(([, shard]) => shard.length === 0).map(([key]) => key));
}
