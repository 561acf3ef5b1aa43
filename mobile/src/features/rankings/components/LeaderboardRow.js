import { memo } from 'react';

import { Avatar, Stack, Text, Touchable } from '../../../components';
import { makeStyles } from '../../../theme';
import { describeLeaderboardEntry, formatProgress, formatRating } from '../ratingText';

export const LeaderboardRow = memo(function LeaderboardRow({ entry, isViewer, onPressUser }) {
  const styles = useStyles();
  const { user, rank, rating } = entry;
  const name = isViewer ? 'You' : user.displayName;

  return (
    <Touchable
      label={describeLeaderboardEntry(entry, name)}
      onPress={() => onPressUser(user.id)}
      style={[styles.row, isViewer && styles.viewerRow]}
    >
      <Text variant="label" tabular style={styles.rank}>
        {rank ?? '–'}
      </Text>
      <Avatar name={user.displayName} photoUrl={user.photoUrl} size={34} highlighted={isViewer} />
      <Stack gap={null} flex>
        <Text variant="bodyStrong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatProgress(entry)}
        </Text>
      </Stack>
      <Text variant="subsection" role="none">
        {formatRating(rating)}
      </Text>
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  viewerRow: { backgroundColor: colors.accentTint },
  rank: { minWidth: 22 },
}));
