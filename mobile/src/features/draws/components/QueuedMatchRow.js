import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { IconButton, ListRow } from '../../../components';
import { formatCourt, formatMatchTime, joinDetails } from '../../matches/matchText';
import { getMatchScreenName } from '../courtQueue';

export const QueuedMatchRow = memo(function QueuedMatchRow({ match, timeZone, onMove }) {
  const navigation = useNavigation();
  const title = `${match.sideA.name} vs ${match.sideB.name}`;
  const slotText = joinDetails(formatCourt(match), formatMatchTime(match, timeZone));
  const refereeText = match.refereeName && `${match.refereeName} refs`;

  return (
    <ListRow
      title={title}
      subtitle={`${slotText}\n${joinDetails(match.roundName, refereeText)}`}
      onPress={() => navigation.navigate(getMatchScreenName(match), { matchId: match.id })}
      trailing={
        <IconButton icon="swap-horizontal" label={`Move ${title}`} onPress={() => onMove(match)} />
      }
    />
  );
});
