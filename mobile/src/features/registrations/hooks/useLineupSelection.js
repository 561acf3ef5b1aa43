import { useState } from 'react';

import { useCurrentUser } from '../../auth/hooks/useCurrentUser';

/**
 * Holds the selected players of `team`. Until the user changes it, the selection is `initialIds`,
 * or else as many available players as `size` allows, starting with the user.
 */
export function useLineupSelection(team, size, initialIds) {
  const userId = useCurrentUser().id;
  const [editedIdsByTeam, setEditedIdsByTeam] = useState({});
  const availableIds = (team?.members ?? [])
    .filter((member) => !member.isRegistered)
    .map((member) => member.user.id)
    .sort((first, second) => Number(second === userId) - Number(first === userId));
  const candidateIds =
    editedIdsByTeam[team?.id] ?? initialIds ?? availableIds.slice(0, size.maximum);
  const selectedIds = candidateIds.filter((id) => availableIds.includes(id));

  function togglePlayer(playerId) {
    const nextIds = selectedIds.includes(playerId)
      ? selectedIds.filter((id) => id !== playerId)
      : [...selectedIds, playerId];
    setEditedIdsByTeam({ ...editedIdsByTeam, [team.id]: nextIds });
  }

  return {
    selectedIds,
    togglePlayer,
    missingPlayerCount: Math.max(size.minimum - availableIds.length, 0),
    isValid: selectedIds.length >= size.minimum && selectedIds.length <= size.maximum,
  };
}
