import { useNavigation } from '@react-navigation/native';

import { ListGroup, ListRow, QueryState, SkeletonList } from '../../../components';
import { ResultMark } from './TeamRecord';

function describeResult({ outcome, sets, eventName }) {
  const scores = sets.map((set) => `${set.a}–${set.b}`).join(', ');
  const isForfeit = outcome === 'forfeit' || outcome === 'double_forfeit';
  return `${isForfeit ? 'Forfeit' : scores} · ${eventName}`;
}

export function TeamResults({ recordQuery }) {
  const navigation = useNavigation();

  return (
    <QueryState
      query={recordQuery}
      skeleton={<SkeletonList variant="row" />}
      isEmpty={(record) => record.recentResults.length === 0}
      empty={{
        icon: 'scoreboard-outline',
        title: 'No results yet',
        message: 'Finished tournament and league matches show up here.',
      }}
    >
      {(record) => (
        <ListGroup>
          {record.recentResults.map((result) => (
            <ListRow
              key={result.matchId}
              leading={<ResultMark hasWon={result.hasWon} />}
              title={`vs ${result.opponentName}`}
              subtitle={describeResult(result)}
              onPress={() => navigation.navigate('MatchDetail', { matchId: result.matchId })}
            />
          ))}
        </ListGroup>
      )}
    </QueryState>
  );
}
