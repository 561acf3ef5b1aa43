import { useNavigation } from '@react-navigation/native';

import { ListRow, Stack, Text } from '../../../components';
import { formatDate } from '../../../utils/dates';
import { formatRating } from '../ratingText';
import { RatingChangeBadge } from './RatingChangeBadge';

export function RatedMatchRow({ ratedMatch }) {
  const navigation = useNavigation();
  const { matchId, eventName, hasWon, opponentNames, ratingBefore, ratingAfter, playedAt } =
    ratedMatch;

  return (
    <ListRow
      title={`${hasWon ? 'Beat' : 'Lost to'} ${opponentNames.join(', ')}`}
      subtitle={`${eventName} · ${formatDate(playedAt)}`}
      onPress={() => navigation.navigate('MatchDetail', { matchId })}
      trailing={
        <Stack gap="xs" align="flex-end">
          <RatingChangeBadge change={ratingAfter - ratingBefore} />
          <Text variant="caption" color="textSecondary">
            {formatRating(ratingAfter)}
          </Text>
        </Stack>
      }
    />
  );
}
