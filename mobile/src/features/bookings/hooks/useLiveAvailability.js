import { useDispatch } from 'react-redux';
import { api, useGetCourtAvailabilityQuery } from '../../../api/generatedApi';
import { useSocketEvent, useSocketRoom } from '../../../services/socket';

/** Queries a court's availability, and refetches it and its slots whenever they change. */
export function useLiveAvailability(courtId) {
  const dispatch = useDispatch();

  useSocketRoom('court', courtId);
  useSocketEvent('court:availability', (payload) => {
    if (payload.courtId === courtId) {
      dispatch(api.util.invalidateTags(['bookings']));
    }
  });

  return useGetCourtAvailabilityQuery({ courtId });
}
