import { parseMutation } from '@tallypaw/domain/mutations/mutation';
import { z } from 'zod';

import type { AccountStorage } from './account-storage';
import type { PartitionName } from './partitions';

export const OUTBOX_PREFIX = 'outbox/';

const outboxRecordSchema = z.object({
  id: z.string(),
  sequence: z.int(),
  mutation: z.unknown().transform(parseMutation),
  /** The partitions that must be loaded to show the mutation. */
  partitionNames: z.array(z.custom<PartitionName>((name) => typeof name === 'string')),
  /** While this mutation is refused, later ones that share one of these paths wait. */
  documentPaths: z.array(z.string()),
  isRefused: z.boolean(),
});

/** A mutation that the server has not confirmed. Each has its own key, so a save is one write. */
export type OutboxRecord = z.infer<typeof outboxRecordSchema>;

function getRecordKey({ id }: OutboxRecord): string {
  return OUTBOX_PREFIX + id;
}

export async function readOutbox(storage: AccountStorage): Promise<OutboxRecord[]> {
  const records = await Promise.all(
    storage.listKeys(OUTBOX_PREFIX).map((key) => storage.read(key, outboxRecordSchema)),
  );
  return records
    .filter((record) => record !== undefined)
    .sort((left, right) => left.sequence - right.sequence);
}

export async function writeOutboxRecords(
  storage: AccountStorage,
  records: readonly OutboxRecord[],
): Promise<void> {
  await storage.write(Object.fromEntries(records.map((record) => [getRecordKey(record), record])));
}

export async function removeOutboxRecords(
  storage: AccountStorage,
  records: readonly OutboxRecord[],
): Promise<void> {
  await storage.remove(records.map(getRecordKey));
}

/** Returns the oldest record that is neither refused nor waiting behind a refused one. */
export function findPushableRecord(outbox: readonly OutboxRecord[]): OutboxRecord | undefined {
  const blockedPaths = new Set<string>();
  for (const record of outbox) {
    const isBlocked = record.documentPaths.some((path) => blockedPaths.has(path));
    if (!record.isRefused && !isBlocked) return record;
    for (const path of record.documentPaths) blockedPaths.add(path);
  }
  return undefined;
}
