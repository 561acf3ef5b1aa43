import { ListRow, PagedList } from '../../../components';
import { compareByStartTime, isPlayable } from '../../matches/matchState';
import { formatCourt, formatMatchTime, joinDetails } from '../../matches/matchText';

export function MatchPreviewList({ query, draw }) {
  return (
    <PagedList
      grouped
      query={query}
      items={draw.matches.filter(isPlayable).sort(compareByStartTime)}
      renderItem={({ item: match }) => (
        <ListRow
          title={`${match.sideA.name} vs ${match.sideB.name}`}
          subtitle={joinDetails(
            match.roundName,
            formatCourt(match),
            formatMatchTime(match, draw.timeZone),
          )}
        />
      )}
    />
  );
}
