import { getNextStage } from './growth';

describe('getNextStage', () => {
  it('returns the XP that remains to the next threshold', () => {
    expect(getNextStage({ stage: 3, xp: 1840 })).toMatchObject({ stage: 4, remainingXp: 660 });
  });

  it('returns null at the final stage', () => {
    expect(getNextStage({ stage: 4, xp: 2500 })).toBeNull();
  });
});
