import { getStreakDays } from '@tallypaw/domain/pet/progress';
import { listRecentDays, type StreakDay } from '@tallypaw/domain/pet/streak';

import { useAccount, useToday } from '@/hooks/account/use-account';

export interface StreakSummary {
  dayCount: number;
  totalDayCount: number;
  /** `open` is a running streak whose current day is not logged yet. */
  status: 'notStarted' | 'lapsed' | 'open' | 'done';
  recentDays: StreakDay[];
}

export function useStreak(): StreakSummary {
  const loggedDays = useAccount((state) => state.profile.loggedDays);
  const today = useToday();
  const dayCount = getStreakDays(loggedDays, today);

  function getStatus(): StreakSummary['status'] {
    if (loggedDays.length === 0) return 'notStarted';
    if (dayCount === 0) return 'lapsed';
    return loggedDays.includes(today) ? 'done' : 'open';
  }

  return {
    dayCount,
    totalDayCount: loggedDays.length,
    status: getStatus(),
    recentDays: listRecentDays(loggedDays, today),
  };
}
