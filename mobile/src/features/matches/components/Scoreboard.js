import { Badge, Card, Divider, LiveBadge, Row, Stack, StatStrip, Text } from '../../../components';
import { makeStyles } from '../../../theme';
import { countSetsWon, getSide } from '../matchState';
import { formatOutcome } from '../matchText';
import { SideAvatar } from './SideAvatar';

/** Returns the points of the current set while live, the sets won once final, otherwise null. */
function getHeadlineScore({ status, sets }) {
  if (sets.length === 0) {
    return null;
  }
  return status === 'live'
    ? sets.at(-1)
    : { a: countSetsWon(sets, 'a'), b: countSetsWon(sets, 'b') };
}

function SideSummary({ match, side, isViewer }) {
  const entry = getSide(match, side);

  return (
    <Stack gap="sm" align="center" flex>
      <SideAvatar match={match} side={entry} size={56} highlighted={isViewer} />
      <Text variant="bodyStrong" align="center" numberOfLines={3}>
        {entry.name}
      </Text>
      {match.winnerSide === side && <Badge tone="accent" icon="trophy-outline" label="Won" />}
      {!match.winnerSide && entry.registrationId && entry.seed ? (
        <Text variant="caption" color="textTertiary">
          Seed {entry.seed}
        </Text>
      ) : null}
    </Stack>
  );
}

export function Scoreboard({ match, viewerSide }) {
  const styles = useStyles();
  const score = getHeadlineScore(match);
  const isLive = match.status === 'live';
  const outcome = formatOutcome(match);
  const setStats = match.sets.map(({ a, b }, index) => ({
    label: `Set ${index + 1}`,
    value: `${a}–${b}`,
    highlighted: isLive && index === match.sets.length - 1,
  }));

  return (
    <Card gap="lg" style={styles.card}>
      <Row align="flex-start">
        <SideSummary match={match} side="a" isViewer={viewerSide === 'a'} />
        <Stack gap="sm" align="center" style={styles.score}>
          <Text
            variant="display"
            color={score ? 'text' : 'textTertiary'}
            tabular
            accessibilityLiveRegion="polite"
          >
            {score ? `${score.a}–${score.b}` : 'vs'}
          </Text>
          {isLive && <LiveBadge />}
          {outcome ? <Badge label={outcome} /> : null}
        </Stack>
        <SideSummary match={match} side="b" isViewer={viewerSide === 'b'} />
      </Row>
      {setStats.length > 0 && (
        <>
          <Divider />
          <StatStrip stats={setStats} bordered={false} />
        </>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ radii, spacing }) => ({
  card: { borderRadius: radii.hero },
  score: { paddingTop: spacing.xs },
}));
