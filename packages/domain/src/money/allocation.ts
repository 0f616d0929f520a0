/**
 * Splits the non-negative `totalMinor` in proportion to the non-negative integer `weights`. The parts
 * sum exactly to the total: leftover units go to the largest remainders.
 */
export function allocateAmount(totalMinor: number, weights: readonly number[]): number[] {
  const weightSum = weights.reduce((sum, weight) => sum + weight, 0);
  if (weightSum <= 0) throw new RangeError(`weights must sum above 0, received ${weightSum}`);
  if (weightSum === totalMinor) return [...weights];

  // The product of a total and a weight can exceed Number.MAX_SAFE_INTEGER.
  const shares = weights.map((weight) => {
    const product = BigInt(totalMinor) * BigInt(weight);
    return {
      amountMinor: Number(product / BigInt(weightSum)),
      remainder: Number(product % BigInt(weightSum)),
    };
  });
  const leftoverMinor = shares.reduce((rest, share) => rest - share.amountMinor, totalMinor);
  const sharesByRemainder = [...shares].sort((left, right) => right.remainder - left.remainder);
  for (const share of sharesByRemainder.slice(0, leftoverMinor)) share.amountMinor += 1;
  return shares.map((share) => share.amountMinor);
}
