import { addSeconds, differenceInSeconds } from 'date-fns';
import { useEffect, useState } from 'react';

import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';

const TICK_INTERVAL_MS = 500;

/** Counts down from mount. It reads the clock, since timers stop while another app is in front. */
export function useCountdown(durationSeconds: number) {
  const { clock } = useDeviceAdapters();
  const [endsAt, setEndsAt] = useState(() => addSeconds(clock.now(), durationSeconds));
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isFinished = remainingSeconds <= 0;

  useEffect(() => {
    if (isFinished) return;
    const timer = setInterval(
      () =>
        setRemainingSeconds(differenceInSeconds(endsAt, clock.now(), { roundingMethod: 'ceil' })),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [clock, endsAt, isFinished]);

  function restartCountdown(): void {
    setEndsAt(addSeconds(clock.now(), durationSeconds));
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, isFinished, restartCountdown };
}
