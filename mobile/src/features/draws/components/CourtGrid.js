import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Card, LiveBadge, Row, Text } from '../../../components';
import { formatRelativeDay, toZonedMoment } from '../../../utils/dates';
import { getSide, SIDES } from '../../matches/matchState';
import { describeMatch } from '../../matches/matchText';
import { getMatchScreenName, isMatchReady, listCurrentMatches } from '../courtQueue';

function CourtStatus({ match, timeZone }) {
  if (match.status === 'live') {
    return <LiveBadge />;
  }
  if (formatRelativeDay(match.scheduledAt, timeZone) !== 'Today') {
    return <Badge label={toZonedMoment(match.scheduledAt, timeZone).format('MMM D')} />;
  }
  return isMatchReady(match) ? <Badge label="Ready" tone="success" /> : <Badge label="Waiting" />;
}

const CourtCard = memo(function CourtCard({ match, timeZone }) {
  const navigation = useNavigation();

  return (
    <Card
      padding="md"
      gap="xs"
      style={styles.card}
      label={`Court ${match.courtNumber} now, ${describeMatch(match, timeZone)}`}
      onPress={() => navigation.navigate(getMatchScreenName(match), { matchId: match.id })}
    >
      <Row justify="space-between" gap="xs" wrap>
        <Text variant="label">Court {match.courtNumber}</Text>
        <CourtStatus match={match} timeZone={timeZone} />
      </Row>
      {SIDES.map((side) => (
        <Row key={side}>
          <Text variant="meta" color="textSecondary" numberOfLines={1} flex>
            {getSide(match, side).name}
          </Text>
          <Text variant="label" tabular>
            {match.sets.at(-1)?.[side]}
          </Text>
        </Row>
      ))}
    </Card>
  );
});

export function CourtGrid({ draw }) {
  const currentMatches = listCurrentMatches(draw);

  if (currentMatches.length === 0) {
    return null;
  }
  return (
    <Row wrap align="stretch">
      {currentMatches.map((match) => (
        <CourtCard key={match.id} match={match} timeZone={draw.timeZone} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ card: { flexBasis: '45%', flexGrow: 1 } });
