import { randomUUID } from 'node:crypto';

import { DEFAULT_CATEGORIES } from '@tallypaw/domain/documents/category';
import {
  COLLECTION_NAMES,
  parseDocument,
  type CollectionName,
  type DocumentTypes,
  type DocumentWrite,
} from '@tallypaw/domain/documents/collections';
import type { Pet } from '@tallypaw/domain/documents/pet';
import type { Profile } from '@tallypaw/domain/documents/profile';
import {
  createAccount,
  getProfileReference,
  readAccount,
  writeAccount,
} from '@tallypaw/functions/account-store/account-store';
import { buildNewPet } from '@tallypaw/functions/pet/new-pet';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { buildProfile } from './build-account';
import { getEmulatorAdminApp } from './emulator-admin';

export interface SeededUser {
  uid: string;
  email: string;
}

export interface SeededAccount extends SeededUser {
  pet: Pet;
}

type SeedDocuments = { [Name in CollectionName]?: DocumentTypes[Name][] };

/** What differs from a freshly onboarded USD account. Each `ownerId` is replaced by the uid. */
export type AccountSeed = SeedDocuments & {
  email?: string;
  profile?: Partial<Profile>;
  /** The active pet. By default it is a kind hatchling named Miso. */
  pet?: Partial<Pet>;
};

export function createUniqueEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@tallypaw.test`;
}

/** Creates a user who can sign in and has not onboarded. */
export async function seedUser(email = createUniqueEmail()): Promise<SeededUser> {
  const { uid } = await getAuth(getEmulatorAdminApp()).createUser({ email, emailVerified: true });
  return { uid, email };
}

export function createSignInToken({ uid }: SeededUser): Promise<string> {
  return getAuth(getEmulatorAdminApp()).createCustomToken(uid);
}

/** Creates an onboarded user in the emulators, with the documents of `seed`. */
export async function seedAccount(seed: AccountSeed = {}): Promise<SeededAccount> {
  const firestore = getFirestore(getEmulatorAdminApp());
  const user = await seedUser(seed.email);
  const createdAt = seed.profile?.createdAt ?? Date.now();

  return firestore.runTransaction(async (transaction) => {
    const newPet = buildNewPet(firestore, transaction, user.uid, {
      id: seed.pet?.id ?? randomUUID(),
      name: 'Miso',
      personality: 'kind',
      formId: seed.pet?.formId,
      createdAt,
    });
    const pet = { ...newPet, ...seed.pet };
    const profile = buildProfile({ ownerId: user.uid, activePetId: pet.id, createdAt });
    writeAccount(transaction, createAccount(firestore, profile), {
      profileChanges: seed.profile,
      writes: listWrites({
        ...seed,
        pets: [pet, ...(seed.pets ?? [])],
        categories: [...DEFAULT_CATEGORIES, ...(seed.categories ?? [])],
      }),
    });
    return { ...user, pet };
  });
}

/** Adds documents to an existing account, as if another phone had synced them. */
export function seedDocuments({ uid }: SeededUser, documents: SeedDocuments): Promise<void> {
  const firestore = getFirestore(getEmulatorAdminApp());
  return firestore.runTransaction(async (transaction) => {
    const account = await readAccount(firestore, transaction, uid);
    writeAccount(transaction, account, { writes: listWrites(documents) });
  });
}

/**
 * Removes the user's documents, since the emulator's queries slow down with every row that it
 * holds. It uses one batch: `recursiveDelete` commits each row separately, which stalls the emulator.
 */
export async function deleteSeededDocuments({ uid }: SeededUser): Promise<void> {
  const firestore = getFirestore(getEmulatorAdminApp());
  const profileReference = getProfileReference(firestore, uid);
  const batch = firestore.batch().delete(profileReference);
  for (const collection of await profileReference.listCollections()) {
    const { docs } = await collection.select().get();
    for (const { ref } of docs) batch.delete(ref);
  }
  await batch.commit();
}

/** Validates the documents of `seed`, so that a malformed one fails here and not in the app. */
function listWrites(seed: SeedDocuments): DocumentWrite[] {
  return COLLECTION_NAMES.flatMap((collection) =>
    (seed[collection] ?? []).map((document) => parseDocument(collection, document)),
  );
}
