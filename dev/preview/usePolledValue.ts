import { useEffect, useState } from 'react';

/** Returns the latest result of `readValue`, which must be stable. A failed read changes nothing. */
export function usePolledValue<T>(readValue: () => Promise<T>, intervalMs: number): T | undefined {
  const [value, setValue] = useState<T>();
  useEffect(() => {
    const pollValue = () => readValue().then(setValue, () => {});
    const intervalId = setInterval(pollValue, intervalMs);
    void pollValue();
    return () => clearInterval(intervalId);
  }, [readValue, intervalMs]);
  return value;
}
