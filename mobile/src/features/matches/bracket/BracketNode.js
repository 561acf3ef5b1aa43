import { memo } from 'react';
import { View } from 'react-native';

import { Icon, Row, Text, Touchable } from '../../../components';
import { makeStyles } from '../../../theme';
import { formatTime } from '../../../utils/dates';
import { SetScores } from '../components/SetScores';
import { countSetsWon, getSide, isPlayable, SIDES } from '../matchState';
import { describeMatch, formatCourt, formatOutcome, joinDetails } from '../matchText';
import { NODE_HEIGHT, NODE_WIDTH } from './bracketLayout';

const MAX_DISPLAYED_SET_COUNT = 3;

function formatHeading(match, timeZone) {
  const name = match.section === 'third_place' ? '3rd place' : match.name;
  if (match.status === 'scheduled') {
    const time = match.scheduledAt && formatTime(match.scheduledAt, timeZone);
    return joinDetails(match.isIfNecessary ? 'If needed' : name, formatCourt(match), time);
  }
  return joinDetails(match.status !== 'bye' && name, formatOutcome(match) ?? formatCourt(match));
}

/** A node fits three sets: a longer match shows sets won once final, and its last sets before. */
function getDisplayedSets({ sets, status }) {
  if (sets.length > MAX_DISPLAYED_SET_COUNT && status === 'final') {
    return [{ a: countSetsWon(sets, 'a'), b: countSetsWon(sets, 'b') }];
  }
  return sets.slice(-MAX_DISPLAYED_SET_COUNT);
}

function SideRow({ match, side }) {
  const styles = useStyles();
  const { registrationId, name, seed } = getSide(match, side);
  const isMuted = !registrationId || (match.status === 'final' && match.winnerSide !== side);

  return (
    <Row gap="xs" flex style={styles.sideRow}>
      <Text variant="caption" color="textTertiary" style={styles.seed}>
        {registrationId ? seed : null}
      </Text>
      <Text
        variant={isMuted ? 'meta' : 'metaStrong'}
        color={isMuted ? 'textSecondary' : 'text'}
        numberOfLines={1}
        flex
      >
        {name}
      </Text>
      <SetScores match={match} side={side} sets={getDisplayedSets(match)} isCompact />
    </Row>
  );
}

export const BracketNode = memo(function BracketNode({
  match,
  x,
  y,
  timeZone,
  isViewerMatch,
  onPress,
}) {
  const styles = useStyles();
  const style = [
    styles.node,
    { left: x, top: y },
    !isPlayable(match) && styles.unplayed,
    isViewerMatch && styles.viewerNode,
  ];
  const content = (
    <>
      <Row gap="xs" style={styles.header}>
        <Text variant="caption" color="textSecondary" numberOfLines={1} flex>
          {formatHeading(match, timeZone)}
        </Text>
        {match.status === 'live' && (
          <>
            <Icon name="circle" size={7} color="error" />
            <Text variant="captionStrong" color="error">
              LIVE
            </Text>
          </>
        )}
      </Row>
      {SIDES.map((side) => (
        <SideRow key={side} match={match} side={side} />
      ))}
    </>
  );

  if (!onPress || !isPlayable(match)) {
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={describeMatch(match, timeZone)} onPress={() => onPress(match)} style={style}>
      {content}
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  node: {
    position: 'absolute',
    width: NODE_WIDTH,
    height: NODE_HEIGHT,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  unplayed: {
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.page,
  },
  viewerNode: { borderColor: colors.accent },
  header: { height: 26, paddingHorizontal: spacing.sm, backgroundColor: colors.inset },
  sideRow: { paddingHorizontal: spacing.sm },
  seed: { minWidth: 14 },
}));
