import type { Tone } from '@tallypaw/domain/documents/reply';
import type { FormId } from '@tallypaw/domain/pet/forms';
import { isPetAsleep } from '@tallypaw/domain/pet/home-speech';
import { useEffect, useState } from 'react';

import { useAccount } from '@/hooks/account/use-account';
import { useServices } from '@/hooks/use-services';

import { useCurrentTime } from './use-current-time';
import { useVisibleForm } from './use-visible-form';

const REACTION_DURATION_MS = 1600;

type ReactionMood = 'praise' | 'eating';

export interface PetBehavior {
  formId: FormId;
  mood: Tone | ReactionMood | 'sleeping';
  hopKey: number | undefined;
  /** Shows `mood` briefly, with a hop, and wakes the pet. */
  showReaction: (mood: ReactionMood) => void;
  strokePet: () => void;
}

/** The active pet's mood on a screen: a brief reaction, else sleep at night, else `restingTone`. */
export function usePetBehavior(restingTone: Tone): PetBehavior {
  const { clock, haptics } = useServices();
  const { formId } = useVisibleForm();
  const now = useCurrentTime();
  const lastReplyTime = useAccount((state) => state.profile.latestReply?.createdAt ?? 0);
  const hasLogged = useAccount((state) => state.profile.loggedDays.length > 0);
  const [lastTouch, setLastTouch] = useState<{ time: number; count: number }>();
  const [reactionMood, setReactionMood] = useState<ReactionMood | null>(null);

  useEffect(() => {
    if (lastTouch === undefined) return;
    const timeout = setTimeout(() => setReactionMood(null), REACTION_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [lastTouch]);

  function showReaction(mood: ReactionMood): void {
    setReactionMood(mood);
    setLastTouch({ time: clock.now().getTime(), count: (lastTouch?.count ?? 0) + 1 });
  }

  // A pet that has never had an entry stays up to ask for one.
  const isAsleep = hasLogged && isPetAsleep(now, Math.max(lastReplyTime, lastTouch?.time ?? 0));
  return {
    formId,
    mood: reactionMood ?? (isAsleep ? 'sleeping' : restingTone),
    hopKey: lastTouch?.count,
    showReaction,
    strokePet: () => {
      haptics.play('selection');
      showReaction('praise');
    },
  };
}
