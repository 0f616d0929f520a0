import type { HapticFeedback, Haptics } from '@/lib/services/haptics';

interface HapticsStandIn extends Haptics {
  playedFeedback: HapticFeedback[];
}

export function createHapticsStandIn(): HapticsStandIn {
  const playedFeedback: HapticFeedback[] = [];
  return {
    playedFeedback,
    play: (feedback) => {
      playedFeedback.push(feedback);
    },
  };
}
