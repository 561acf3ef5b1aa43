import { useGetMatchQuery } from '../../../api/generatedApi';
import { Button, Card, QueryState, Screen, SectionHeader, Text } from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { ChangeLog } from '../components/ChangeLog';
import { DeleteMatchButton } from '../components/DeleteMatchButton';
import { Lineup } from '../components/Lineup';
import { MatchFacts } from '../components/MatchFacts';
import { Scoreboard } from '../components/Scoreboard';
import { Stakes } from '../components/Stakes';
import { useLiveEvent } from '../hooks/useLiveEvent';
import { isUnfinished } from '../matchState';

function getScoringLabel({ match, canScore, canCorrect }) {
  if (canCorrect) {
    return match.status === 'void' ? 'Enter the score' : 'Correct the score';
  }
  return canScore ? 'Score this match' : null;
}

function MatchSections({ detail }) {
  const { match, viewerSide, stakes, lineupA, lineupB, division } = detail;

  return (
    <>
      <Scoreboard match={match} viewerSide={viewerSide} />
      {stakes && isUnfinished(match) && (
        <Card variant={viewerSide ? 'outlined' : 'default'} padding="md">
          <Text variant="overline" color={viewerSide ? 'accentText' : 'textTertiary'}>
            Rating at stake
          </Text>
          <Stakes match={match} stakes={stakes} side={viewerSide ?? 'a'} />
        </Card>
      )}
      <MatchFacts detail={detail} />
      {lineupA.players.length + lineupB.players.length > 0 && <SectionHeader title="Lineups" />}
      <Lineup match={match} side="a" lineup={lineupA} division={division} />
      <Lineup match={match} side="b" lineup={lineupB} division={division} />
      <ChangeLog changes={detail.changes} timeZone={detail.timeZone} />
    </>
  );
}

export function MatchDetailScreen({ route, navigation }) {
  const { matchId } = route.params;
  const isOffline = useIsOffline();
  const query = useGetMatchQuery({ matchId });
  const detail = query.currentData;
  const scoringLabel = detail && getScoringLabel(detail);
  useLiveEvent(detail?.match.eventId);

  return (
    <Screen
      title={detail?.match.name ?? 'Match'}
      subtitle={detail?.eventName}
      actions={
        detail?.match.stage === 'pickup' &&
        detail.canCorrect && <DeleteMatchButton matchId={matchId} />
      }
      onRefresh={query.refetch}
      offlineMessage="You're offline. The score may have moved on."
      footer={
        scoringLabel && (
          <Button
            label={scoringLabel}
            icon="scoreboard-outline"
            variant={detail.match.status === 'final' ? 'secondary' : 'primary'}
            disabled={isOffline}
            onPress={() => navigation.navigate('Scoring', { matchId })}
          />
        )
      }
    >
      <QueryState query={query}>{() => <MatchSections detail={detail} />}</QueryState>
    </Screen>
  );
}
