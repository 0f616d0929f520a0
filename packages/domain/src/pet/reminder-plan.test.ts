import { setTimeZoneForTest } from '../../../../test/support/time-zone';
import { planReminders } from './reminder-plan';

const SETTINGS = { reminderTime: '20:30', personality: 'kind', loggedDays: [] } as const;

describe('planReminders', () => {
  it('starts today when the time is still ahead', () => {
    const [first] = planReminders(SETTINGS, new Date(2026, 2, 21, 9));

    expect(first.time).toEqual(new Date(2026, 2, 21, 20, 30));
  });

  it('starts tomorrow when the time has passed', () => {
    const [first] = planReminders(SETTINGS, new Date(2026, 2, 21, 20, 30));

    expect(first.time).toEqual(new Date(2026, 2, 22, 20, 30));
  });

  it('skips a day that is already logged', () => {
    const settings = { ...SETTINGS, loggedDays: ['2026-03-21'] };
    const [first] = planReminders(settings, new Date(2026, 2, 21, 9));

    expect(first.time).toEqual(new Date(2026, 2, 22, 20, 30));
  });

  it.each([9, 22])('plans 30 different lines at hour %i', (hour) => {
    const reminders = planReminders(SETTINGS, new Date(2026, 2, 21, hour));

    expect(new Set(reminders.map(({ text }) => text)).size).toBe(30);
  });

  it('keeps a day’s line when it is planned again later', () => {
    const earlierPlan = planReminders(SETTINGS, new Date(2026, 2, 21, 9));
    const laterPlan = planReminders(SETTINGS, new Date(2026, 2, 24, 9));

    expect(laterPlan[0]).toEqual(earlierPlan[3]);
  });
});

describe('planReminders in America/New_York', () => {
  beforeEach(() => setTimeZoneForTest('America/New_York'));

  function planTimes(reminderTime, now) {
    return planReminders({ ...SETTINGS, reminderTime }, new Date(now))
      .slice(0, 2)
      .map(({ time }) => time);
  }

  it('keeps the wall-clock time when daylight saving starts', () => {
    expect(planTimes('20:30', '2026-03-07T09:00-05:00')).toEqual([
      new Date('2026-03-07T20:30-05:00'),
      new Date('2026-03-08T20:30-04:00'),
    ]);
  });

  it('keeps the wall-clock time when daylight saving ends', () => {
    expect(planTimes('20:30', '2026-10-31T09:00-04:00')).toEqual([
      new Date('2026-10-31T20:30-04:00'),
      new Date('2026-11-01T20:30-05:00'),
    ]);
  });

  it('moves a time that daylight saving skips an hour later', () => {
    expect(planTimes('02:30', '2026-03-07T09:00-05:00')).toEqual([
      new Date('2026-03-08T03:30-04:00'),
      new Date('2026-03-09T02:30-04:00'),
    ]);
  });
});
