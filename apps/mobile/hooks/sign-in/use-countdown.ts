import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-services';

interface Countdown {
  remainingSeconds: number;
  restart(seconds: number): void;
}

/** Counts down against the clock, so that time spent in the mail app counts too. */
export function useCountdown(initialSeconds: number): Countdown {
  const { clock } = useServices();
  const [endTime, setEndTime] = useState(() => clock.now().getTime() + initialSeconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);

  useEffect(() => {
    const timer = setInterval(() => {
      setRemainingSeconds(Math.max(0, Math.round((endTime - clock.now().getTime()) / 1000)));
    }, 1000);
    return () => clearInterval(timer);
  }, [clock, endTime]);

  return {
    remainingSeconds,
    restart(seconds) {
      setEndTime(clock.now().getTime() + seconds * 1000);
      setRemainingSeconds(seconds);
    },
  };
}
