import { startOfToday } from 'date-fns/startOfToday';
import { useEffect, useState } from 'react';
import { useRuntime } from './useRuntime';

// Polling, unlike one timer set for midnight, also follows a change of time zone.
const POLL_INTERVAL_MS = 30 * 1000;

const getStartOfTodayMs = () => startOfToday().getTime();

/** Returns the last local midnight in epoch milliseconds, and re-renders when the day changes. */
export function useStartOfToday() {
  const { appState } = useRuntime().services;
  const [startOfTodayMs, setStartOfTodayMs] = useState(getStartOfTodayMs);

  useEffect(() => {
    const updateDay = () => setStartOfTodayMs(getStartOfTodayMs());
    const timer = setInterval(updateDay, POLL_INTERVAL_MS);
    const unsubscribe = appState.subscribe(updateDay);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appState]);

  return startOfTodayMs;
}
