import type { CallableContract } from '@tallypaw/domain/callable/contract';

import { useCallable, type CallableMutation } from '@/hooks/use-callable';
import { CallableError } from '@/lib/services/functions';

import { useAccountSession } from './use-account';

/** Like `useCallable`, for a function that reads the user's entries: the outbox is pushed first. */
export function useSyncedCallable<Contract extends CallableContract>(
  contract: Contract,
): CallableMutation<Contract> {
  const session = useAccountSession();
  return useCallable(contract, async () => {
    if (await session.sync()) return;
    throw new CallableError(contract, session.getState().isOnline ? 'server-error' : 'offline');
  });
}
