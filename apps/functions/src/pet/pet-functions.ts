import { canHatchPet, listCustomBaseForms } from '@tallypaw/domain/pet/companions';
import {
  createCustomPetContract,
  createStandardPetContract,
  fusePetsContract,
  generatePetReplyContract,
  previewFusionContract,
} from '@tallypaw/domain/pet/pet-contracts';

import { readProfile } from '../account-store/account-store';
import { getConsentedAiService } from '../ai/consent';
import { defineCallable, type Callable } from '../callable/define-callable';
import { createRefusal } from '../callable/refusal';
import { requirePremium } from '../callable/require-premium';
import type { FunctionDependencies } from '../dependencies';
import { addCompanion, readPetOwner } from './add-companion';
import { generatePetReply } from './generate-pet-reply';
import { planFusion } from './plan-fusion';

/** Past this limit the phone uses templates, so the user sees no error. */
const REPLY_OPTIONS = { rateLimit: { maxCalls: 200, windowSeconds: 86_400 } };

/** Also bounds how fast share codes can be guessed. */
const COMPANION_OPTIONS = { rateLimit: { maxCalls: 30, windowSeconds: 3600 } };

export function createPetFunctions(dependencies: FunctionDependencies): Record<string, Callable> {
  const { firestore, clock } = dependencies;

  return {
    generatePetReply: defineCallable(
      dependencies,
      generatePetReplyContract,
      REPLY_OPTIONS,
      async ({ uid, request }) => {
        const profile = await readProfile(firestore, uid);
        return generatePetReply(getConsentedAiService(dependencies, profile), request);
      },
    ),

    createStandardPet: defineCallable(
      dependencies,
      createStandardPetContract,
      COMPANION_OPTIONS,
      ({ uid, request }) =>
        addCompanion(dependencies, uid, request, ({ pets }) => {
          if (!canHatchPet(pets)) throw createRefusal(createStandardPetContract, 'no-egg');
          return { formId: 'hatchling' };
        }),
    ),

    createCustomPet: defineCallable(
      dependencies,
      createCustomPetContract,
      COMPANION_OPTIONS,
      ({ uid, request }) =>
        addCompanion(dependencies, uid, request, ({ profile }) => {
          requirePremium(profile, clock.now());
          if (!listCustomBaseForms(profile.collectedForms).includes(request.formId)) {
            throw createRefusal(createCustomPetContract, 'form-locked');
          }
          return { formId: request.formId, palette: request.palette };
        }),
    ),

    previewFusion: defineCallable(
      dependencies,
      previewFusionContract,
      COMPANION_OPTIONS,
      ({ uid, request }) =>
        firestore.runTransaction(
          async (transaction) => {
            const owner = await readPetOwner(firestore, transaction, uid);
            return planFusion(dependencies, transaction, owner, request.shareCode);
          },
          { readOnly: true },
        ),
    ),

    fusePets: defineCallable(
      dependencies,
      fusePetsContract,
      COMPANION_OPTIONS,
      ({ uid, request }) =>
        addCompanion(dependencies, uid, request, async (owner, transaction) => {
          const { formId } = await planFusion(dependencies, transaction, owner, request.shareCode);
          return { formId };
        }),
    ),
  };
}
