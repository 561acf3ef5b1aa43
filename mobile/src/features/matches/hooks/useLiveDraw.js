import { useGetDrawQuery } from '../../../api/generatedApi';
import { useLiveEvent } from './useLiveEvent';

export function useLiveDraw(eventId) {
  useLiveEvent(eventId);
  return useGetDrawQuery({ eventId });
}
