import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 60_000;

/** Returns the time in milliseconds, updated every minute. */
export function useCurrentTime() {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const intervalId = setInterval(() => setCurrentTime(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return currentTime;
}
