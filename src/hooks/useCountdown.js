import { useEffect, useState } from 'react';

/** Counts down from `durationSec`. It follows the clock, because timers stop in the background. */
export function useCountdown(durationSec) {
  const [startMs, setStartMs] = useState(Date.now);
  const [nowMs, setNowMs] = useState(startMs);
  const elapsedSec = Math.max(0, Math.round((nowMs - startMs) / 1000));
  const remainingSec = Math.max(0, durationSec - elapsedSec);
  const isRunning = remainingSec > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return { remainingSec, restartCountdown: () => setStartMs(Date.now()) };
}
