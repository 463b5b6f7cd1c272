import { SECOND_MS } from '@ayari/domain/time/durations';
import { useEffect, useState } from 'react';
import { getNowMs, getSetup } from '../services/setup';

/** The current time in epoch milliseconds, refreshed every `intervalMs`. */
export function useNow(intervalMs = 30 * SECOND_MS): number {
  const [nowMs, setNowMs] = useState(getNowMs);
  useEffect(() => {
    const interval = setInterval(() => setNowMs(getNowMs()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);
  useEffect(() => getSetup().clock?.subscribe?.(() => setNowMs(getNowMs())), []);
  return nowMs;
}
