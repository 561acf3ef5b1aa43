import { memo } from 'react';

import { Card, Icon, LiveBadge, Row, Text } from '../../../components';
import { useOpenMatch } from '../hooks/useOpenMatch';
import { getSide, isUnfinished, SIDES } from '../matchState';
import {
  describeMatch,
  formatCourt,
  formatMatchTime,
  formatOutcome,
  joinDetails,
} from '../matchText';
import { SetScores } from './SetScores';
import { SideAvatar } from './SideAvatar';

function SideRow({ match, side, isViewer }) {
  const entry = getSide(match, side);
  const hasLost = match.status === 'final' && match.winnerSide && match.winnerSide !== side;
  const isUndecided = !entry.registrationId && match.status === 'scheduled';

  return (
    <Row>
      <SideAvatar match={match} side={entry} size={30} highlighted={isViewer} />
      <Text
        variant="bodyStrong"
        color={hasLost || isUndecided ? 'textSecondary' : 'text'}
        numberOfLines={1}
        flex
      >
        {entry.name}
      </Text>
      <SetScores match={match} side={side} />
    </Row>
  );
}

export const MatchCard = memo(function MatchCard({ match, timeZone, viewerSide, onPress }) {
  const openMatch = useOpenMatch();
  const handlePress = onPress ?? openMatch;

  return (
    <Card
      variant={viewerSide ? 'outlined' : 'default'}
      padding="md"
      label={describeMatch(match, timeZone)}
      onPress={() => handlePress(match)}
    >
      <Row>
        <Text
          variant="overline"
          color={viewerSide ? 'accentText' : 'textTertiary'}
          numberOfLines={1}
          flex
        >
          {joinDetails(formatCourt(match), match.roundName)}
        </Text>
        {match.status === 'live' ? (
          <LiveBadge />
        ) : (
          <Text variant="meta" color="textSecondary">
            {formatOutcome(match) ?? formatMatchTime(match, timeZone)}
          </Text>
        )}
      </Row>
      {SIDES.map((side) => (
        <SideRow key={side} match={match} side={side} isViewer={side === viewerSide} />
      ))}
      {match.refereeName && isUnfinished(match) ? (
        <Row gap="xs">
          <Icon name="whistle-outline" size={16} color="textTertiary" />
          <Text variant="caption" color="textTertiary" numberOfLines={1} flex>
            {match.refereeName} refs
          </Text>
        </Row>
      ) : null}
    </Card>
  );
});
