import type { Pet } from '@tallypaw/domain/documents/pet';
import type { Profile } from '@tallypaw/domain/documents/profile';
import { MAX_PET_COUNT } from '@tallypaw/domain/pet/companions';
import { createStandardPetContract, type NewPetRequest } from '@tallypaw/domain/pet/pet-contracts';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import {
  parseLiveDocuments,
  readAccount,
  writeAccount,
  type Account,
} from '../account-store/account-store';
import { createRefusal } from '../callable/refusal';
import type { FunctionDependencies } from '../dependencies';
import { buildNewPet, type NewPetFields } from './new-pet';

export interface PetOwner {
  profile: Profile;
  pets: Pet[];
}

type PetAppearance = Pick<NewPetFields, 'formId' | 'palette'>;

export async function readPetOwner(
  firestore: Firestore,
  transaction: Transaction,
  uid: string,
): Promise<Account & PetOwner> {
  const account = await readAccount(firestore, transaction, uid);
  // Every write to a pet also writes the profile, whose lock therefore covers this query too.
  const snapshot = await account.reference.collection('pets').get();
  return { ...account, pets: parseLiveDocuments('pets', snapshot) };
}

/**
 * Adds a pet, collects its form and makes it the active one. `authorize` throws a refusal or
 * returns the new pet's appearance. A repeated `petId` returns the existing pet unchanged.
 */
export function addCompanion(
  { firestore, clock }: FunctionDependencies,
  uid: string,
  { petId, name, personality }: NewPetRequest,
  authorize: (owner: PetOwner, transaction: Transaction) => PetAppearance | Promise<PetAppearance>,
): Promise<Pet> {
  return firestore.runTransaction(async (transaction) => {
    const owner = await readPetOwner(firestore, transaction, uid);
    const existingPet = owner.pets.find(({ id }) => id === petId);
    if (existingPet !== undefined) return existingPet;

    const appearance = await authorize(owner, transaction);
    if (owner.pets.length >= MAX_PET_COUNT) {
      throw createRefusal(createStandardPetContract, 'too-many-pets');
    }
    const createdAt = clock.now().getTime();
    const fields = { id: petId, name, personality, createdAt, ...appearance };
    const pet = buildNewPet(firestore, transaction, uid, fields);
    writeAccount(transaction, owner, {
      profileChanges: {
        activePetId: pet.id,
        collectedForms: { [pet.formId]: createdAt, ...owner.profile.collectedForms },
      },
      writes: [{ collection: 'pets', document: pet }],
    });
    return pet;
  });
}
