import { useGetDrawQuery, useGetMatchQuery } from '../../../api/generatedApi';
import { getSide, hasPlayed, SIDES } from '../../matches/matchState';

/** Returns the `{id, name, eventId}` of each side that the viewer can replace as a no-show. */
export function useReplaceableEntries(match) {
  const { id: matchId, eventId } = match;
  const isOrganizer = useGetMatchQuery({ matchId }).currentData?.isOrganizer;
  const canReplace = isOrganizer && match.status === 'scheduled' && match.stage !== 'pickup';
  const draw = useGetDrawQuery({ eventId }, { skip: !canReplace }).currentData;

  if (!canReplace || !draw) {
    return [];
  }
  return SIDES.map((side) => getSide(match, side))
    .filter(({ registrationId }) => !hasPlayed(draw.matches, registrationId))
    .map(({ registrationId, name }) => ({ id: registrationId, name, eventId }));
}
