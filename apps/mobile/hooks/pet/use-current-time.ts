import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-services';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the clock's time, refreshed every minute and whenever the app returns to the front. */
export function useCurrentTime(): Date {
  const { clock, appLifecycle } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const refreshTime = (): void => setNow(clock.now());
    const interval = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const unsubscribe = appLifecycle.subscribe(refreshTime);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [clock, appLifecycle]);
  return now;
}
