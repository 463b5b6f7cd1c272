import { SECOND_MS } from '@ayari/domain/time/durations';
import { useEffect, useState } from 'react';
import { watchForeground } from '../services/appState';
import { getNowMs, getSetup } from '../services/setup';

/** The current time in epoch milliseconds, refreshed every `intervalMs`. */
export function useNow(intervalMs = 30 * SECOND_MS): number {
  const [nowMs, setNowMs] = useState(getNowMs);
  useEffect(() => {
    const refreshNow = () => setNowMs(getNowMs());
    const interval = setInterval(refreshNow, intervalMs);
    // Timers do not count the time that the phone sleeps.
    const stopWatchingForeground = watchForeground(refreshNow);
    const stopWatchingClock = getSetup().clock?.subscribe?.(refreshNow);
    return () => {
      clearInterval(interval);
      stopWatchingForeground();
      stopWatchingClock?.();
    };
  }, [intervalMs]);
  return nowMs;
}
