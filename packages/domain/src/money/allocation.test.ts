import fc from 'fast-check';

import { allocateAmount } from './allocation';
import { MAX_AMOUNT_MINOR } from './amount';

describe('allocateAmount', () => {
  it('gives leftover units to the largest remainders', () => {
    expect(allocateAmount(1000, [520, 310, 340])).toEqual([444, 265, 291]);
  });

  it('sums exactly to the total', () => {
    const amount = fc.integer({ min: 1, max: MAX_AMOUNT_MINOR });
    const weightList = fc.array(amount, { minLength: 1, maxLength: 100 });
    const property = fc.property(amount, weightList, (totalMinor, weights) => {
      const parts = allocateAmount(totalMinor, weights);
      expect(parts.reduce((sum, part) => sum + part, 0)).toBe(totalMinor);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('rejects weights that sum to zero', () => {
    expect(() => allocateAmount(100, [0, 0])).toThrow(RangeError);
  });
});
