import { View } from 'react-native';

import { Avatar, Row, Text, Touchable } from '../../../components';
import { makeStyles, useTheme } from '../../../theme';
import { describeLeaderboardEntry, formatRating, MEDAL_COLORS } from '../ratingText';

// From left to right. `index` is the position in the leaderboard.
const STEPS = [
  { index: 1, height: 66, avatarSize: 46 },
  { index: 0, height: 86, avatarSize: 56 },
  { index: 2, height: 58, avatarSize: 46 },
];

export const PODIUM_SIZE = STEPS.length;

export function Podium({ entries, viewerId, onPressUser }) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Row align="flex-end">
      {STEPS.map(({ index, height, avatarSize }) => {
        const { user, rank, rating } = entries[index];
        const medalColor = MEDAL_COLORS[rank];
        return (
          <Touchable
            key={user.id}
            label={describeLeaderboardEntry(entries[index])}
            onPress={() => onPressUser(user.id)}
            style={styles.column}
          >
            <Avatar
              name={user.displayName}
              photoUrl={user.photoUrl}
              size={avatarSize}
              highlighted={user.id === viewerId}
            />
            <Text variant="metaStrong" align="center" numberOfLines={1} style={styles.name}>
              {user.displayName}
            </Text>
            <View
              style={[
                styles.rim,
                { backgroundColor: rank === 1 ? colors.accent : colors[medalColor] },
              ]}
            >
              <View style={[styles.step, { minHeight: height }]}>
                <Text variant="numeral" color={medalColor}>
                  {rank}
                </Text>
                <Text variant="meta" color="textSecondary">
                  {formatRating(rating)}
                </Text>
              </View>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(({ colors, isDark, radii, spacing }) => {
  const topCorners = { borderTopLeftRadius: radii.button, borderTopRightRadius: radii.button };
  return {
    column: { flex: 1, alignItems: 'center', gap: spacing.xs },
    name: { alignSelf: 'stretch' },
    rim: { ...topCorners, alignSelf: 'stretch', paddingTop: 3 },
    step: {
      ...topCorners,
      alignItems: 'center',
      paddingTop: spacing.xs,
      backgroundColor: isDark ? colors.card : colors.inset,
    },
  };
});
