import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppLifecycle, Clock, Unsubscribe } from '@/device/types';
import { getCalendarDateInZone } from '@/lib/calendarDate';

const MINUTE_MS = 60_000;

interface TodayState {
  getToday(timeZone: string): string;
}

export type TodayStore = StoreApi<TodayState>;

function readToday(clock: Clock): TodayState {
  const now = clock.now();
  const datesByZone = new Map<string, string>();
  return {
    getToday(timeZone) {
      const date = datesByZone.get(timeZone) ?? getCalendarDateInZone(now, timeZone);
      datesByZone.set(timeZone, date);
      return date;
    },
  };
}

export function createTodayStore(clock: Clock): TodayStore {
  return createStore(() => readToday(clock));
}

/** Reads the clock on foreground and on each full minute, which catches midnight in every time zone. */
export function keepTodayCurrent(
  store: TodayStore,
  clock: Clock,
  appLifecycle: AppLifecycle,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateToday(): void {
    store.setState(readToday(clock));
    clearTimeout(timer);
    timer = setTimeout(updateToday, MINUTE_MS - (clock.now().getTime() % MINUTE_MS));
  }

  updateToday();
  const unsubscribe = appLifecycle.subscribe(updateToday);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
