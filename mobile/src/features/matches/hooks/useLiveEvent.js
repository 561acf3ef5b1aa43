import { useDispatch } from 'react-redux';

import { api } from '../../../api/generatedApi';
import { useSocketEvent, useSocketRoom } from '../../../services/socket';
import { applyMatchUpdate } from '../applyMatchUpdate';

/** Keeps the cached draw and matches of `eventId` current while the caller is mounted. */
export function useLiveEvent(eventId) {
  const dispatch = useDispatch();

  useSocketRoom('event', eventId);
  // On a cold start the draw can load before the socket connects, and miss the updates in between.
  useSocketEvent('connect', () => dispatch(api.util.invalidateTags(['matches'])));
  useSocketEvent('match:update', (update) => {
    if (update.eventId === eventId) {
      dispatch(applyMatchUpdate(update));
    }
  });
}
