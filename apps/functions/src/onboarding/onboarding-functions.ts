import { randomUUID } from 'node:crypto';

import { DEFAULT_CATEGORIES } from '@tallypaw/domain/documents/category';
import { createProfile } from '@tallypaw/domain/documents/profile';
import { completeOnboardingContract } from '@tallypaw/domain/onboarding/onboarding-contracts';

import { createAccount, findAccount, writeAccount } from '../account-store/account-store';
import { defineCallable, type Callable } from '../callable/define-callable';
import { createCommonRefusal } from '../callable/refusal';
import type { FunctionDependencies } from '../dependencies';
import { buildNewPet } from '../pet/new-pet';

export function createOnboardingFunctions(
  dependencies: FunctionDependencies,
): Record<string, Callable> {
  const { auth, clock, firestore } = dependencies;

  /** Creates the profile, the first pet and the default categories. A repeated call does nothing. */
  const completeOnboarding = defineCallable(
    dependencies,
    completeOnboardingContract,
    { rateLimit: { maxCalls: 20, windowSeconds: 600 } },
    async ({ uid, request: { petName, personality, ...settings } }) => {
      // An ID token stays valid for up to an hour after its account is deleted.
      const { users } = await auth.getUsers([{ uid }]);
      if (users.length === 0) throw createCommonRefusal('unauthenticated', `uid ${uid} is deleted`);

      await firestore.runTransaction(async (transaction) => {
        if (await findAccount(firestore, transaction, uid)) return;

        const createdAt = clock.now().getTime();
        const petFields = { id: randomUUID(), name: petName, personality, createdAt };
        const pet = buildNewPet(firestore, transaction, uid, petFields);
        const profile = createProfile({
          ...settings,
          ownerId: uid,
          activePetId: pet.id,
          createdAt,
        });
        writeAccount(transaction, createAccount(firestore, profile), {
          writes: [
            { collection: 'pets', document: pet },
            ...DEFAULT_CATEGORIES.map((document) => ({
              collection: 'categories' as const,
              document,
            })),
          ],
        });
      });
      return {};
    },
  );

  return { completeOnboarding };
}
