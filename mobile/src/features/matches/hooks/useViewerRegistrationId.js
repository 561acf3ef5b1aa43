import { useCurrentUser } from '../../auth/hooks/useCurrentUser';

/** Returns the id of the signed-in user's registration in `draw`, or undefined for a spectator. */
export function useViewerRegistrationId(draw) {
  const user = useCurrentUser();
  return draw.entries.find((entry) => entry.playerIds.includes(user.id))?.registrationId;
}
