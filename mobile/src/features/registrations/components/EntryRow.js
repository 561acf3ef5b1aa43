import { useNavigation } from '@react-navigation/native';

import { Badge, ListRow } from '../../../components';
import { formatOrdinal } from '../../../utils/text';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { formatPlayerNames } from '../registrationText';
import { EntryAvatar } from './EntryAvatar';

function getEntryBadge({ isWithdrawn, finalRank, isShort, seed }) {
  if (isWithdrawn) {
    return { label: 'Withdrawn' };
  }
  if (finalRank) {
    return { label: formatOrdinal(finalRank), tone: finalRank <= 3 ? 'accent' : 'neutral' };
  }
  if (isShort) {
    return { label: 'Short lineup', tone: 'warning' };
  }
  return seed ? { label: `Seed ${seed}` } : null;
}

export function getEntrySubtitle({ isGuest, teamId, players }) {
  if (isGuest) {
    return 'Walk-up';
  }
  if (teamId) {
    return formatPlayerNames(players);
  }
  return players[0]?.username ? `@${players[0].username}` : undefined;
}

export function EntryRow({ entry, division }) {
  const navigation = useNavigation();
  const userId = useCurrentUser().id;
  const badge = getEntryBadge(entry);

  function openEntry() {
    if (entry.teamId) {
      navigation.navigate('TeamDetail', { teamId: entry.teamId });
    } else {
      navigation.navigate('PlayerRating', { userId: entry.players[0].id, division });
    }
  }

  return (
    <ListRow
      leading={
        <EntryAvatar entry={entry} highlighted={entry.players.some(({ id }) => id === userId)} />
      }
      title={entry.name}
      subtitle={getEntrySubtitle(entry)}
      trailing={badge && <Badge {...badge} />}
      onPress={entry.isGuest ? undefined : openEntry}
    />
  );
}
