import { View } from 'react-native';

import { useGetUpNextQuery } from '../../../api/generatedApi';
import { Card, Icon, Row, Stack, Text } from '../../../components';
import { makeStyles } from '../../../theme';
import { pluralize } from '../../../utils/text';
import { useOpenMatch } from '../hooks/useOpenMatch';
import { formatCourt, formatMatchTime, joinDetails } from '../matchText';

function formatHeading({ match, role }) {
  if (role === 'referee') {
    return match.status === 'live' ? 'Reffing now' : 'You ref next';
  }
  return match.status === 'live' ? 'Playing now' : 'Up next';
}

function formatSummary({ match, role, opponentName, matchesAheadCount }) {
  const teams =
    role === 'referee' ? `${match.sideA.name} vs ${match.sideB.name}` : `vs ${opponentName}`;
  const queuePosition =
    matchesAheadCount > 0 && `${pluralize(matchesAheadCount, 'match', 'matches')} ahead`;
  return joinDetails(teams, queuePosition);
}

export function UpNextCard() {
  const styles = useStyles();
  const openMatch = useOpenMatch();
  const item = useGetUpNextQuery().data?.item;

  if (!item) {
    return null;
  }
  const { match, timeZone, eventName } = item;
  const time = match.status === 'scheduled' ? formatMatchTime(match, timeZone) : null;

  return (
    <Card variant="accent" gap="xs" onPress={() => openMatch(match)}>
      <Row wrap justify="space-between" style={styles.heading}>
        <Text variant="overline" color="onAccent">
          {joinDetails(formatHeading(item), match.roundName)}
        </Text>
        {time ? (
          <Row gap="xs">
            <Icon name="clock-outline" size={16} color="onAccent" />
            <Text variant="metaStrong" color="onAccent">
              {time}
            </Text>
          </Row>
        ) : null}
      </Row>
      <Row gap="md">
        <Stack gap={null} flex>
          <Text variant="title" color="onAccent" role="none" numberOfLines={1}>
            {formatCourt(match) ?? eventName}
          </Text>
          <Text variant="label" color="onAccent" numberOfLines={2}>
            {formatSummary(item)}
          </Text>
        </Stack>
        <View style={styles.arrow}>
          <Icon name="arrow-right" size={22} color="accent" />
        </View>
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radii, sizes }) => ({
  heading: { rowGap: 0 },
  arrow: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onAccent,
  },
}));
