import { useGetMatchQuery } from '../../../api/generatedApi';
import { EmptyState, QueryState, Screen } from '../../../components';
import { useLiveEvent } from '../../matches/hooks/useLiveEvent';
import { isUnfinished } from '../../matches/matchState';
import { LiveScoring } from '../components/LiveScoring';
import { ResultCorrection } from '../components/ResultCorrection';

function explainLockedMatch(match) {
  if (match.status === 'final') {
    return { title: 'This match is final', message: 'Only the organizer can change the result.' };
  }
  if (!match.sideA.registrationId || !match.sideB.registrationId) {
    return { title: 'Not ready to score', message: 'Scoring opens once both sides are known.' };
  }
  return { title: 'You can’t score this match', message: 'You can still follow it live.' };
}

export function ScoringScreen({ navigation, route }) {
  const { matchId } = route.params;
  const query = useGetMatchQuery({ matchId });
  const detail = query.currentData;
  useLiveEvent(detail?.match.eventId);

  const isInPlay = detail && isUnfinished(detail.match);
  if (!isInPlay && detail?.canCorrect) {
    return <ResultCorrection savedMatch={detail.match} />;
  }
  if (isInPlay && detail.canScore) {
    return <LiveScoring savedMatch={detail.match} surface={detail.surface} />;
  }
  return (
    <Screen title="Scoring">
      <QueryState query={query}>
        {({ match }) => (
          <EmptyState
            icon="scoreboard-outline"
            {...explainLockedMatch(match)}
            action={{
              label: 'View match',
              onPress: () => navigation.popTo('MatchDetail', { matchId }),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
