import type { ThemeColors } from '@/theme/tokens';

const NEAR_LIMIT_PROGRESS = 0.8;

/** Returns the budget colour: safe under 80%, near up to 100%, over beyond it. */
export function getProgressColor(progress: number, colors: ThemeColors): string {
  if (progress > 1) return colors.progressOver;
  return progress >= NEAR_LIMIT_PROGRESS ? colors.progressNear : colors.progressSafe;
}

/** Converts `progress` to a whole percentage between 0 and 100. NaN gives 0. */
export function getFillPercent(progress: number): number {
  return Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);
}
