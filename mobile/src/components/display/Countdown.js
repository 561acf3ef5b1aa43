import { useEffect, useEffectEvent, useState } from 'react';

import { Badge } from './Badge';

const TICK_INTERVAL_MS = 1000;

function formatRemainingTime(totalSeconds) {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor((totalSeconds % 3600) / 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours} hr ${minutes} min` : `${minutes}:${seconds}`;
}

export function Countdown({ deadline, prefix = 'Spot held', onExpire }) {
  const [currentTime, setCurrentTime] = useState(Date.now);
  const remainingSeconds = Math.ceil((new Date(deadline).getTime() - currentTime) / 1000);
  const hasExpired = remainingSeconds <= 0;
  const notifyExpiry = useEffectEvent(() => onExpire?.());

  useEffect(() => {
    if (hasExpired) {
      notifyExpiry();
      return undefined;
    }
    const intervalId = setInterval(() => setCurrentTime(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [hasExpired]);

  if (hasExpired) {
    return <Badge tone="error" icon="timer-sand-complete" label="Time's up" />;
  }
  const label = `${prefix} ${formatRemainingTime(remainingSeconds)}`;
  return <Badge tone="warning" icon="timer-sand" label={label} />;
}
