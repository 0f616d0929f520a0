import {
  checkAccountDeletionContract,
  deleteAccountContract,
  DELETION_TIMEOUT_SECONDS,
  submitFeedbackContract,
} from '@tallypaw/domain/account/account-contracts';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import { defineCallable, definePublicCallable, type Callable } from '../callable/define-callable';
import type { FunctionDependencies } from '../dependencies';
import { enforceClientRateLimit } from '../sign-in/client-rate-limit';
import { deleteAccount, isAccountDeleted, resumeAccountDeletions } from './delete-account';
import { submitFeedback } from './submit-feedback';

const rateLimit = { maxCalls: 10, windowSeconds: 3600 };
const timeoutSeconds = DELETION_TIMEOUT_SECONDS;

export function createAccountFunctions(
  dependencies: FunctionDependencies,
): Record<string, Callable | ScheduleFunction> {
  return {
    submitFeedback: defineCallable(
      dependencies,
      submitFeedbackContract,
      { rateLimit },
      ({ request, ...user }) => submitFeedback(dependencies, user, request),
    ),

    deleteAccount: defineCallable(
      dependencies,
      deleteAccountContract,
      { rateLimit, timeoutSeconds },
      async ({ uid }) => {
        await deleteAccount(dependencies, uid);
        return null;
      },
    ),

    checkAccountDeletion: definePublicCallable(
      checkAccountDeletionContract,
      async ({ clientAddress, request }) => {
        await enforceClientRateLimit(
          dependencies,
          checkAccountDeletionContract.name,
          clientAddress,
        );
        return { isDeleted: await isAccountDeleted(dependencies, request.uid) };
      },
    ),

    resumeAccountDeletions: onSchedule({ schedule: 'every 60 minutes', timeoutSeconds }, () =>
      resumeAccountDeletions(dependencies),
    ),
  };
}
