import type { Tone } from '@tallypaw/domain/documents/reply';
import type { ToneFacts } from '@tallypaw/domain/pet/tone';
import { skipToken, useQuery } from '@tanstack/react-query';

export interface PetReply {
  /** Null while the pet is typing. */
  text: string | null;
  tone: Tone;
  xpGained: number;
  /** The streak's length when this log reached a milestone. */
  milestoneDays: number | null;
  facts: ToneFacts;
}

export function getReplyQueryKey(entryId: string): readonly string[] {
  return ['petReply', entryId];
}

/** Returns the reply that `useLogEntries` started for `entryId`, or null when there is none. */
export function usePetReply(entryId: string): PetReply | null {
  const { data } = useQuery<PetReply>({ queryKey: getReplyQueryKey(entryId), queryFn: skipToken });
  return data ?? null;
}
