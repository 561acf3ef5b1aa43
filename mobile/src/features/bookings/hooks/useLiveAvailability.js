import { useDispatch } from 'react-redux';
import { api, useGetCourtAvailabilityQuery } from '../../../api/generatedApi';
import { useSocketEvent, useSocketRoom } from '../../../services/socket';

/** Queries a court's availability, and refetches it and its slots whenever they change. */
export function useLiveAvailability(courtId) {
  const dispatch = useDispatch();
  const refetchSlots = () => dispatch(api.util.invalidateTags(['bookings']));

  useSocketRoom('court', courtId);
  // After a cold start the slots load before the socket connects, and a change in between is not sent.
  useSocketEvent('connect', refetchSlots);
  useSocketEvent('court:availability', (payload) => {
    if (payload.courtId === courtId) {
      refetchSlots();
    }
  });

  return useGetCourtAvailabilityQuery({ courtId });
}
