import { useListRatingHistoryQuery } from '../../../api/generatedApi';
import { Card, Row, Skeleton, Text } from '../../../components';
import { formatMatchCount, formatRating } from '../ratingText';
import { RatingChangeBadge } from './RatingChangeBadge';
import { RatingChart } from './RatingChart';

const CHART_MATCH_COUNT = 50;

/** Returns the rating before the oldest match of `history`, then the rating after each match. */
function listRatings(history) {
  return [history.at(-1).ratingBefore, ...history.map(({ ratingAfter }) => ratingAfter).reverse()];
}

export function RatingCard({ title, userId, division, standing, onPress }) {
  const { currentData, isFetching } = useListRatingHistoryQuery(
    { userId, division, limit: CHART_MATCH_COUNT },
    { skip: standing.matchCount === 0 },
  );
  const history = currentData?.items ?? [];
  const [latestMatch] = history;

  return (
    <Card gap="xs" onPress={onPress}>
      <Row wrap justify="space-between">
        <Text variant="overline" color="textTertiary">
          {title}
        </Text>
        {latestMatch && (
          <Text variant="caption" color="textTertiary">
            Last {formatMatchCount(history.length)}
          </Text>
        )}
      </Row>
      <Row>
        <Text variant="display">{formatRating(standing.rating)}</Text>
        {latestMatch && (
          <RatingChangeBadge change={latestMatch.ratingAfter - latestMatch.ratingBefore} />
        )}
      </Row>
      {latestMatch && <RatingChart ratings={listRatings(history)} />}
      {!latestMatch && isFetching && <Skeleton height={96} radius="input" />}
      {standing.matchCount === 0 && (
        <Text variant="meta" color="textSecondary">
          Everyone starts here. Play a tournament or league match in this division to move it.
        </Text>
      )}
    </Card>
  );
}
