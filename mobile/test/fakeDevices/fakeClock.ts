import type { Clock } from '@/device/types';

export interface FakeClock extends Clock {
  setTime(isoInstant: string): void;
  advanceTime(durationMs: number): void;
}

/** A clock that stands still until the test moves it. It does not affect timers. */
export function createFakeClock(isoInstant = '2027-01-15T09:00:00Z'): FakeClock {
  let timeMs = Date.parse(isoInstant);
  return {
    now: () => new Date(timeMs),
    setTime(newIsoInstant) {
      timeMs = Date.parse(newIsoInstant);
    },
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
  };
}
