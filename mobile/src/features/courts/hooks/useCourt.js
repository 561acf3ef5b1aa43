import { isConnectionError } from '../../../api/errorMessages';
import { useGetCourtQuery } from '../../../api/generatedApi';
import { useCourtDirectory } from './useCourtDirectory';

/** Queries one court. Offline, it falls back to that court's entry in the saved directory. */
export function useCourt(courtId) {
  const query = useGetCourtQuery({ courtId });
  const directory = useCourtDirectory({ skip: !(query.error && isConnectionError(query.error)) });
  const court = query.currentData ?? directory.items.find(({ id }) => id === courtId);
  return { ...query, currentData: court };
}
