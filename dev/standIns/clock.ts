import type { StandInStore, StoreKey } from './store';

export const CLOCK_OFFSET_MS: StoreKey<number> = { name: 'clockOffsetMs', initialValue: 0 };

/** A clock that runs at a stored offset from `getBaseMs`. */
export function createMovableClock(store: StandInStore, getBaseMs: () => number = Date.now) {
  return {
    now: () => getBaseMs() + store.read(CLOCK_OFFSET_MS),
    setTime: (timeMs: number) => store.write(CLOCK_OFFSET_MS, timeMs - getBaseMs()),
    advanceTime: (durationMs: number) =>
      store.write(CLOCK_OFFSET_MS, store.read(CLOCK_OFFSET_MS) + durationMs),
  };
}

export type MovableClock = ReturnType<typeof createMovableClock>;
