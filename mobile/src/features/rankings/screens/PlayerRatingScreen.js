import { useState } from 'react';

import { api, useGetPlayerRatingsQuery } from '../../../api/generatedApi';
import { usePagedList } from '../../../api/usePagedList';
import {
  Avatar,
  ChipGroup,
  Notice,
  PagedList,
  QueryState,
  Screen,
  SectionHeader,
  SkeletonList,
  StatStrip,
} from '../../../components';
import { formatOrdinal } from '../../../utils/text';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { RatedMatchRow } from '../components/RatedMatchRow';
import { RatingCard } from '../components/RatingCard';
import { findMainDivision } from '../findMainDivision';
import { formatRating, formatRemainingMatches } from '../ratingText';

const RECENT_MATCH_COUNT = 10;

function buildStats({ rank, matchCount }, history) {
  const recentMatches = history.slice(0, RECENT_MATCH_COUNT);
  const winCount = recentMatches.filter(({ hasWon }) => hasWon).length;
  return [
    { label: 'Rank', value: rank ? formatOrdinal(rank) : '–' },
    { label: 'Matches', value: matchCount },
    {
      label: 'Recent form',
      value: history.length > 0 ? `${winCount}–${recentMatches.length - winCount}` : '–',
    },
  ];
}

function RatingHistory({ userId, ratings, initialDivision }) {
  const [selectedDivision, setSelectedDivision] = useState(initialDivision);
  const findStanding = (division) => ratings.find((rating) => rating.division === division);
  const standing = findStanding(selectedDivision) ?? findStanding(findMainDivision(ratings));
  const { division } = standing;
  const history = usePagedList(api.endpoints.listRatingHistory, { userId, division });
  const divisionOptions = ratings.map((rating) => ({
    value: rating.division,
    label: `${rating.division} · ${formatRating(rating.rating)}`,
  }));

  const header = (
    <>
      {ratings.length > 1 && (
        <ChipGroup
          scrollable
          options={divisionOptions}
          value={division}
          onChange={setSelectedDivision}
        />
      )}
      <RatingCard
        title={`${division} rating`}
        userId={userId}
        division={division}
        standing={standing}
      />
      <StatStrip stats={buildStats(standing, history.items)} />
      {!standing.rank && (
        <Notice icon="podium" message={formatRemainingMatches(standing.remainingMatchCount)} />
      )}
      <SectionHeader title="Rated matches" />
    </>
  );

  return (
    <PagedList
      grouped
      query={history}
      keyExtractor={({ matchId }) => matchId}
      renderItem={({ item }) => <RatedMatchRow ratedMatch={item} />}
      header={header}
      skeleton={<SkeletonList variant="row" />}
    />
  );
}

export function PlayerRatingScreen({ route, navigation }) {
  const { userId, division } = route.params;
  const isViewer = useCurrentUser().id === userId;
  const query = useGetPlayerRatingsQuery({ userId });
  const player = query.currentData?.user;
  const discoverAction = {
    label: 'Find an event',
    onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
  };

  return (
    <Screen
      title={player?.displayName ?? 'Rating'}
      subtitle={player?.username && `@${player.username}`}
      leading={
        player && (
          <Avatar name={player.displayName} photoUrl={player.photoUrl} highlighted={isViewer} />
        )
      }
      scroll={false}
      padded={false}
    >
      <QueryState
        query={query}
        padded
        isEmpty={({ ratings }) => ratings.length === 0}
        empty={{
          icon: 'chart-line',
          title: 'No rated matches yet',
          message: 'A rating starts at 1,500 and moves with every tournament and league match.',
          action: isViewer ? discoverAction : undefined,
        }}
      >
        {({ ratings }) => (
          <RatingHistory userId={userId} ratings={ratings} initialDivision={division} />
        )}
      </QueryState>
    </Screen>
  );
}
