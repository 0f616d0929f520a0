import type { Pet } from '../documents/pet';
import type { Stage } from './forms';
import { STAGE_THRESHOLDS } from './progress';

interface NextStage {
  stage: Exclude<Stage, 0>;
  thresholdXp: number;
  remainingXp: number;
  /** `xp / thresholdXp`, so that the progress bar agrees with its label. */
  progress: number;
}

/** Returns null at the final stage. */
export function getNextStage(pet: Pick<Pet, 'stage' | 'xp'>): NextStage | null {
  const stage = ([1, 2, 3, 4] as const).find((candidate) => candidate > pet.stage);
  if (stage === undefined) return null;

  const thresholdXp = STAGE_THRESHOLDS[stage];
  return { stage, thresholdXp, remainingXp: thresholdXp - pet.xp, progress: pet.xp / thresholdXp };
}
