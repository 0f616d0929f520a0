import { randomUUID } from 'node:crypto';

import type { CallableContract, ContractRequest } from '@tallypaw/domain/callable/contract';
import { createFunctions } from '@tallypaw/functions/create-functions';
import type { FunctionDependencies } from '@tallypaw/functions/dependencies';
import type { MailMessage } from '@tallypaw/functions/mail/mailer';

import { createDevDependencies } from '../../dev/functions/src/dev-dependencies';
import { getEmulatorAdminApp } from '../../dev/scripts/seed/emulator-admin';
import { runFunction, type Caller } from '../../dev/scripts/seed/run-function';
import './emulators';

/**
 * Creates the real functions in this process, on the Auth and Firestore emulators, with a fixed
 * clock and a recording mailer. Each backend calls from its own client address.
 */
export function createTestBackend(overrides: Partial<FunctionDependencies> = {}) {
  let now = new Date();
  const sentMail: MailMessage[] = [];
  const dependencies: FunctionDependencies = {
    ...createDevDependencies(getEmulatorAdminApp()),
    clock: { now: () => now },
    mailer: { send: async (message) => void sentMail.push(message) },
    ...overrides,
  };
  const functions = createFunctions(dependencies);
  const clientAddress = randomUUID();

  return {
    dependencies,
    functions,
    sentMail,
    setTime(time: Date) {
      now = time;
    },
    advanceTime(seconds: number) {
      now = new Date(now.getTime() + seconds * 1000);
    },
    call<Contract extends CallableContract>(
      user: Caller['user'],
      contract: Contract,
      request: ContractRequest<Contract>,
    ) {
      return runFunction(functions, { user, clientAddress }, contract, request);
    },
  };
}

/** Returns the reason for which `call` was refused, or null when it succeeded. */
export async function getRefusalReason(call: Promise<unknown>): Promise<string | null> {
  try {
    await call;
    return null;
  } catch (error) {
    const reason = (error as { details?: { reason?: string } }).details?.reason;
    if (reason === undefined) throw error;
    return reason;
  }
}
