import { useDispatch } from 'react-redux';

import { useSocketEvent, useSocketRoom } from '../../../services/socket';
import { applyMatchUpdate } from '../applyMatchUpdate';

/** Keeps the cached draw and matches of `eventId` current while the caller is mounted. */
export function useLiveEvent(eventId) {
  const dispatch = useDispatch();

  useSocketRoom('event', eventId);
  useSocketEvent('match:update', (update) => {
    if (update.eventId === eventId) {
      dispatch(applyMatchUpdate(update));
    }
  });
}
