import type { Pet } from '../documents/pet';
import type { Profile } from '../documents/profile';
import {
  FINAL_STAGE,
  getFormLineage,
  getFormStage,
  isFusionForm,
  LINEAGES,
  STANDARD_FORM_IDS,
  type FormId,
  type FusionFormId,
  type Lineage,
  type StandardFormId,
} from './forms';

export const MAX_PET_COUNT = 30;

/** Each pet that has grown to the final stage earns one egg. A fusion starts there and earns none. */
export function canHatchPet(pets: readonly Pet[]): boolean {
  const raisedPets = pets.filter((pet) => !isFusionForm(pet.formId));
  const grownCount = raisedPets.filter((pet) => pet.stage === FINAL_STAGE).length;
  const hatchedCount = raisedPets.filter((pet) => !pet.isCustom).length;
  return grownCount >= hatchedCount;
}

/** Lists the forms that a custom pet can start from: stage 1, and the collected standard forms. */
export function listCustomBaseForms(collectedForms: Profile['collectedForms']): StandardFormId[] {
  return STANDARD_FORM_IDS.filter(
    (formId) => getFormStage(formId) === 1 || collectedForms[formId] !== undefined,
  );
}

/** Returns null when either parent is at stage 0 and so has no lineage. */
export function getFusionFormId(ownFormId: FormId, partnerFormId: FormId): FusionFormId | null {
  const ownLineage = getFormLineage(ownFormId);
  const partnerLineage = getFormLineage(partnerFormId);
  if (ownLineage === null || partnerLineage === null) return null;
  return `fusion-${ownLineage}${partnerLineage}`;
}

/** Returns the lineage of the owner's pet, then that of the partner's. */
export function getFusionParentLineages(formId: FusionFormId): Lineage[] {
  return [...formId.slice(-2)].flatMap((letter) =>
    LINEAGES.filter((lineage) => lineage === letter),
  );
}
