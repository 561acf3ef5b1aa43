import { useGetMatchQuery } from '../../../api/generatedApi';
import { Card, Row, Text } from '../../../components';
import { useOpenMatch } from '../hooks/useOpenMatch';
import { formatCourt, formatMatchTime, joinDetails } from '../matchText';
import { Stakes } from './Stakes';

export function NextMatchCard({ match, viewerSide, timeZone }) {
  const openMatch = useOpenMatch();
  const stakes = useGetMatchQuery({ matchId: match.id }).currentData?.stakes;

  return (
    <Card variant="outlined" padding="md" onPress={() => openMatch(match)}>
      <Row wrap justify="space-between">
        <Text variant="overline" color="accentText">
          {joinDetails('You play next', formatCourt(match))}
        </Text>
        <Text variant="meta" color="textSecondary">
          {formatMatchTime(match, timeZone)}
        </Text>
      </Row>
      {stakes ? (
        <Stakes match={match} stakes={stakes} side={viewerSide} />
      ) : (
        <Text variant="bodyStrong" numberOfLines={2}>
          {match.sideA.name} vs {match.sideB.name}
        </Text>
      )}
    </Card>
  );
}
