import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { ListRow } from '../../../components';
import { formatOutcome, joinDetails } from '../../matches/matchText';
import { formatResult } from '../../scoring/matchScore';

export const ResultRow = memo(function ResultRow({ match }) {
  const navigation = useNavigation();
  const resultText = match.sets.length > 0 ? formatResult(match) : formatOutcome(match);

  return (
    <ListRow
      title={`${match.sideA.name} vs ${match.sideB.name}`}
      subtitle={joinDetails(match.roundName, resultText)}
      value="Edit"
      onPress={() => navigation.navigate('Scoring', { matchId: match.id })}
    />
  );
});
