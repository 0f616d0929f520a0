export type Delta =
  | { kind: 'unchanged' }
  /** The base holds no spending, so no percentage exists. */
  | { kind: 'new' }
  /** `percent` is unsigned and rounded, so it is 0 for a change below half a percent. */
  | { kind: 'increase' | 'decrease'; percent: number };

export function getDelta(currentMinor: number, baseMinor: number): Delta {
  if (currentMinor === baseMinor) return { kind: 'unchanged' };
  if (baseMinor === 0 || (baseMinor < 0 && currentMinor > 0)) return { kind: 'new' };
  return {
    kind: currentMinor > baseMinor ? 'increase' : 'decrease',
    percent: Math.round(Math.abs((currentMinor - baseMinor) / baseMinor) * 100),
  };
}
