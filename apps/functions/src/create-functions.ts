import { createAccountFunctions } from './account/account-functions';
import { createBudgetFunctions } from './budget/budget-functions';
import type { FunctionDependencies } from './dependencies';
import { createHouseholdFunctions } from './household/household-functions';
import { createOnboardingFunctions } from './onboarding/onboarding-functions';
import { createPetFunctions } from './pet/pet-functions';
import { createPhraseFunctions } from './phrase/phrase-functions';
import { createPremiumFunctions } from './premium/premium-functions';
import { createRecognitionFunctions } from './recognition/recognition-functions';
import { createSignInFunctions } from './sign-in/sign-in-functions';
import { createTipsFunctions } from './tips/tips-functions';

/** Creates every Cloud Function, keyed by its deployed name. */
export function createFunctions(dependencies: FunctionDependencies): Record<string, unknown> {
  return {
    ...createAccountFunctions(dependencies),
    ...createBudgetFunctions(dependencies),
    ...createHouseholdFunctions(dependencies),
    ...createOnboardingFunctions(dependencies),
    ...createPetFunctions(dependencies),
    ...createPhraseFunctions(dependencies),
    ...createPremiumFunctions(dependencies),
    ...createRecognitionFunctions(dependencies),
    ...createSignInFunctions(dependencies),
    ...createTipsFunctions(dependencies),
  };
}
