import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { retryStalledQueues } from '../tapQueueSlice';

const RETRY_INTERVAL_MS = 3000;

/** Resends unacknowledged taps, also after the scorer has left the Scoring screen. */
export function TapQueueListener() {
  const dispatch = useDispatch();

  useEffect(() => {
    const timer = setInterval(() => dispatch(retryStalledQueues()), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch]);

  return null;
}
