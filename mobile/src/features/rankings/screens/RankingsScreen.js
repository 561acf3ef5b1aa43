import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';

import { api, useGetPlayerRatingsQuery } from '../../../api/generatedApi';
import { usePagedList } from '../../../api/usePagedList';
import { Card, ChipGroup, PagedList, Screen, SkeletonList, Stack } from '../../../components';
import { makeStyles } from '../../../theme';
import { DIVISION_LABELS, toOptions } from '../../../utils/labels';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { LeaderboardRow } from '../components/LeaderboardRow';
import { Podium, PODIUM_SIZE } from '../components/Podium';
import { RatingCard } from '../components/RatingCard';
import { findMainDivision } from '../findMainDivision';

const DEFAULT_DIVISION = 'BB';

export function RankingsScreen({ navigation }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const user = useCurrentUser();
  const [selectedDivision, setSelectedDivision] = useState(null);
  const ownRatings = useGetPlayerRatingsQuery({ userId: user.id });
  const division =
    selectedDivision ?? findMainDivision(ownRatings.data?.ratings) ?? DEFAULT_DIVISION;
  const leaderboard = usePagedList(
    api.endpoints.getLeaderboard,
    { division },
    { skip: ownRatings.isLoading },
  );
  const viewerStanding = leaderboard.currentData?.pages[0].viewer;
  const hasPodium = leaderboard.items.length > PODIUM_SIZE;

  const openPlayer = useCallback(
    (userId) => navigation.navigate('PlayerRating', { userId, division }),
    [navigation, division],
  );

  function refreshRatings() {
    dispatch(api.util.invalidateTags(['ratings']));
    return leaderboard.refetch();
  }

  const header = viewerStanding && (
    <>
      <RatingCard
        title={`Your ${division} rating`}
        userId={user.id}
        division={division}
        standing={viewerStanding}
        onPress={() => openPlayer(user.id)}
      />
      {hasPodium && (
        <Podium entries={leaderboard.items} viewerId={user.id} onPressUser={openPlayer} />
      )}
    </>
  );

  return (
    <Screen large title="Rankings" scroll={false} padded={false}>
      <Stack style={styles.divisions}>
        <ChipGroup
          scrollable
          options={toOptions(DIVISION_LABELS)}
          value={division}
          onChange={setSelectedDivision}
        />
      </Stack>
      <PagedList
        grouped
        query={leaderboard}
        items={hasPodium ? leaderboard.items.slice(PODIUM_SIZE) : leaderboard.items}
        keyExtractor={(entry) => entry.user.id}
        renderItem={({ item }) => (
          <LeaderboardRow
            entry={item}
            isViewer={item.user.id === user.id}
            onPressUser={openPlayer}
          />
        )}
        header={header}
        onRefresh={refreshRatings}
        skeleton={<SkeletonList variant="row" count={8} />}
        empty={{
          icon: 'podium-gold',
          title: `Nobody is ranked in ${division} yet`,
          message: 'It takes 5 rated matches to get on the board.',
          action: { label: 'Find an event', onPress: () => navigation.navigate('Discover') },
        }}
      />
      {viewerStanding && (
        <Card variant="outlined" padding={null} style={styles.pinnedRow}>
          <LeaderboardRow entry={{ ...viewerStanding, user }} isViewer onPressUser={openPlayer} />
        </Card>
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  divisions: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  pinnedRow: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
}));
