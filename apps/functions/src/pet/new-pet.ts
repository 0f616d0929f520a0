import type { Pet } from '@tallypaw/domain/documents/pet';
import { getFormStage } from '@tallypaw/domain/pet/forms';
import { STAGE_THRESHOLDS } from '@tallypaw/domain/pet/progress';
import { SHARE_CODE_LENGTH } from '@tallypaw/domain/pet/share-code';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { generateCode } from '../generate-code';

/** One document per pet, keyed by its code. Account deletion finds them by `ownerId`. */
export const SHARE_CODES_COLLECTION = 'shareCodes';

export interface ShareCodeDocument {
  ownerId: string;
  petId: string;
}

export type NewPetFields = Pick<Pet, 'id' | 'name' | 'personality' | 'createdAt'> &
  Partial<Pick<Pet, 'formId' | 'palette'>>;

/**
 * Builds a pet at the start of its form's stage and reserves its share code. The caller writes the
 * pet in the same `transaction`, and calls this after its reads. A code that is already taken fails
 * the commit, so the retried call generates another.
 */
export function buildNewPet(
  firestore: Firestore,
  transaction: Transaction,
  ownerId: string,
  { formId = 'hatchling', palette = null, ...fields }: NewPetFields,
): Pet {
  const shareCode = generateCode(SHARE_CODE_LENGTH);
  const reservation: ShareCodeDocument = { ownerId, petId: fields.id };
  transaction.create(firestore.collection(SHARE_CODES_COLLECTION).doc(shareCode), reservation);

  const stage = getFormStage(formId);
  return {
    ...fields,
    formId,
    stage,
    revealedStage: stage,
    xp: STAGE_THRESHOLDS[stage],
    shareCode,
    isCustom: palette !== null,
    palette,
  };
}
