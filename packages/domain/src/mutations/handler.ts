import type { z } from 'zod';

import type {
  CollectionName,
  DocumentKey,
  DocumentTypes,
  DocumentWrite,
} from '../documents/collections';
import type { Profile } from '../documents/profile';
import { isTombstone, type Tombstone } from '../documents/tombstone';

/** The largest number of entries in one mutation, which is one Firestore transaction. */
export const MAX_ENTRIES_PER_MUTATION = 200;

/** The account as a mutation sees it: the phone's view, or a Firestore transaction's reads. */
export interface DocumentReader {
  profile: Profile;
  /** The phone keeps no tombstones, so there a deleted document is undefined. */
  getDocument<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): DocumentTypes[Name] | Tombstone | undefined;
}

export interface MutationResult {
  profileChanges: Partial<Profile>;
  writes: DocumentWrite[];
}

export interface MutationHandler<Payload> {
  schema: z.ZodType<Payload>;
  /** Lists every document that `apply` reads, since a transaction must read before it writes. */
  getReadKeys(payload: Payload): DocumentKey[];
  /** Must be pure: it runs for the screen, and again in each attempt of the transaction. */
  apply(payload: Payload, reader: DocumentReader): MutationResult;
}

export const NO_CHANGES: MutationResult = { profileChanges: {}, writes: [] };

/** Infers `Payload` from the handler's schema. */
export function defineMutation<Payload>(
  handler: MutationHandler<Payload>,
): MutationHandler<Payload> {
  return handler;
}

/** Returns the document unless it is missing or deleted. */
export function getLiveDocument<Name extends CollectionName>(
  reader: DocumentReader,
  collection: Name,
  id: string,
): DocumentTypes[Name] | undefined {
  const document = reader.getDocument(collection, id);
  return document === undefined || isTombstone(document) ? undefined : document;
}

/** Splits `rows` into lists that each fit one mutation. */
export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / MAX_ENTRIES_PER_MUTATION) }, (_, index) =>
    rows.slice(index * MAX_ENTRIES_PER_MUTATION, (index + 1) * MAX_ENTRIES_PER_MUTATION),
  );
}
