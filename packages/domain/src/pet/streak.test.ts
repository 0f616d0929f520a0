import { getNextMilestone, isStreakMilestone, listRecentDays } from './streak';

describe('isStreakMilestone', () => {
  it.each([3, 7, 30, 100, 365, 400])('accepts %i days', (streakDays) => {
    expect(isStreakMilestone(streakDays)).toBe(true);
  });

  it.each([0, 1, 8, 101])('rejects %i days', (streakDays) => {
    expect(isStreakMilestone(streakDays)).toBe(false);
  });
});

describe('getNextMilestone', () => {
  it('returns the following milestone on a milestone day', () => {
    expect(getNextMilestone(7)).toBe(14);
  });
});

describe('listRecentDays', () => {
  it('marks the logged days of the seven that end today', () => {
    const days = listRecentDays(['2026-02-20', '2026-02-25', '2026-03-02'], '2026-03-03');

    expect(days.map((day) => day.isLogged)).toEqual([
      true,
      false,
      false,
      false,
      false,
      true,
      false,
    ]);
  });
});
