import type { ContractResponse } from '@tallypaw/domain/callable/contract';
import { petSchema } from '@tallypaw/domain/documents/pet';
import { getFusionFormId } from '@tallypaw/domain/pet/companions';
import { previewFusionContract } from '@tallypaw/domain/pet/pet-contracts';
import type { Transaction } from 'firebase-admin/firestore';

import { getProfileReference } from '../account-store/account-store';
import { createRefusal } from '../callable/refusal';
import { requirePremium } from '../callable/require-premium';
import type { FunctionDependencies } from '../dependencies';
import type { PetOwner } from './add-companion';
import { SHARE_CODES_COLLECTION, type ShareCodeDocument } from './new-pet';

/**
 * Returns the result of fusing the owner's active pet with the pet of `shareCode`, or throws a
 * refusal. Premium is checked first, so a free user learns nothing about a code.
 */
export async function planFusion(
  { firestore, clock }: FunctionDependencies,
  transaction: Transaction,
  { profile, pets }: PetOwner,
  shareCode: string,
): Promise<ContractResponse<typeof previewFusionContract>> {
  requirePremium(profile, clock.now());
  const ownPet = pets.find(({ id }) => id === profile.activePetId);
  if (ownPet === undefined || ownPet.stage === 0) {
    throw createRefusal(previewFusionContract, 'own-pet-too-young');
  }

  const codeSnapshot = await transaction.get(
    firestore.collection(SHARE_CODES_COLLECTION).doc(shareCode),
  );
  if (!codeSnapshot.exists) throw createRefusal(previewFusionContract, 'unknown-code');
  const { ownerId, petId } = codeSnapshot.data() as ShareCodeDocument;
  if (ownerId === profile.ownerId) throw createRefusal(previewFusionContract, 'own-code');

  const petSnapshot = await transaction.get(
    getProfileReference(firestore, ownerId).collection('pets').doc(petId),
  );
  const partner = petSchema.safeParse(petSnapshot.data()).data;
  if (partner === undefined) throw createRefusal(previewFusionContract, 'unknown-code');

  const formId = getFusionFormId(ownPet.formId, partner.formId);
  if (formId === null) throw createRefusal(previewFusionContract, 'partner-too-young');
  return { partner: { name: partner.name, formId: partner.formId }, formId };
}
