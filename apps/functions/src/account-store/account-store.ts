import type { DateRange } from '@tallypaw/domain/calendar/dates';
import {
  DOCUMENT_SCHEMAS,
  type CollectionName,
  type DocumentTypes,
  type DocumentWrite,
} from '@tallypaw/domain/documents/collections';
import { compareEntries, type Entry } from '@tallypaw/domain/documents/entry';
import { profileSchema, type Profile } from '@tallypaw/domain/documents/profile';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  QuerySnapshot,
  Transaction,
} from 'firebase-admin/firestore';

import { createCommonRefusal } from '../callable/refusal';

/**
 * A profile as read in a transaction, with what `writeAccount` needs to change the account. Every
 * write to the account also writes the profile, so until the transaction ends a plain query of the
 * account's documents is consistent. A query through the transaction would lock a range instead.
 */
export interface Account {
  reference: DocumentReference;
  profile: Profile;
  revision: number;
}

export interface AccountChanges {
  profileChanges?: Partial<Profile>;
  writes?: readonly DocumentWrite[];
}

export function getProfileReference(firestore: Firestore, uid: string): DocumentReference {
  return firestore.collection('users').doc(uid);
}

function parseAccount(snapshot: DocumentSnapshot): Account | null {
  if (!snapshot.exists) return null;
  const profile = profileSchema.parse(snapshot.data());
  return { reference: snapshot.ref, profile, revision: snapshot.get('revision') };
}

function requireAccount(account: Account | null, uid: string): Account {
  if (account === null) throw createCommonRefusal('unauthenticated', `uid ${uid} has no profile`);
  return account;
}

/** Refuses the call when the user has not onboarded or has deleted the account. */
export async function readProfile(firestore: Firestore, uid: string): Promise<Profile> {
  return requireAccount(parseAccount(await getProfileReference(firestore, uid).get()), uid).profile;
}

export async function findAccount(
  firestore: Firestore,
  transaction: Transaction,
  uid: string,
): Promise<Account | null> {
  return parseAccount(await transaction.get(getProfileReference(firestore, uid)));
}

/** Refuses the call when the user has not onboarded or has deleted the account. */
export async function readAccount(
  firestore: Firestore,
  transaction: Transaction,
  uid: string,
): Promise<Account> {
  return requireAccount(await findAccount(firestore, transaction, uid), uid);
}

/** Returns the account of a new user, which the first `writeAccount` stores. */
export function createAccount(firestore: Firestore, profile: Profile): Account {
  return { reference: getProfileReference(firestore, profile.ownerId), profile, revision: 0 };
}

/**
 * Writes the changes stamped with the account's next revision, so that phones pull them. Call it
 * once for an account in a transaction, after all reads.
 */
export function writeAccount(
  transaction: Transaction,
  { reference, profile, revision }: Account,
  { profileChanges = {}, writes = [] }: AccountChanges,
): void {
  const stamp = { ownerId: profile.ownerId, revision: revision + 1 };
  transaction.set(reference, { ...profile, ...profileChanges, ...stamp });
  for (const { collection, document } of writes) {
    transaction.set(reference.collection(collection).doc(document.id), { ...document, ...stamp });
  }
}

/** Returns the live documents of a query result. Tombstones fail the schema and are left out. */
export function parseLiveDocuments<Name extends CollectionName>(
  collection: Name,
  snapshot: QuerySnapshot,
): DocumentTypes[Name][] {
  const schema = DOCUMENT_SCHEMAS[collection];
  return snapshot.docs.flatMap((document) => schema.safeParse(document.data()).data ?? []);
}

export async function readDocuments<Name extends Exclude<CollectionName, 'entries' | 'replies'>>(
  firestore: Firestore,
  uid: string,
  collection: Name,
): Promise<DocumentTypes[Name][]> {
  const snapshot = await getProfileReference(firestore, uid).collection(collection).get();
  return parseLiveDocuments(collection, snapshot);
}

/** Returns the user's own entries dated within `range`, newest first. */
export async function readEntries(
  firestore: Firestore,
  uid: string,
  range: DateRange,
): Promise<Entry[]> {
  const snapshot = await getProfileReference(firestore, uid)
    .collection('entries')
    .where('date', '>=', range.start)
    .where('date', '<=', range.end)
    .get();
  return parseLiveDocuments('entries', snapshot).sort(compareEntries);
}
