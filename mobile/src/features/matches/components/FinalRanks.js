import { useState } from 'react';

import { Avatar, Button, Icon, ListGroup, Row, Text } from '../../../components';
import { makeStyles } from '../../../theme';
import { formatOrdinal } from '../../../utils/text';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { MEDAL_COLORS } from '../../rankings/ratingText';
import { useLiveDraw } from '../hooks/useLiveDraw';

const COLLAPSED_ROW_COUNT = 4;

function RankRow({ entry, isViewer }) {
  const styles = useStyles();
  const isChampion = entry.finalRank === 1;

  return (
    <Row accessible gap="md" padding="md" style={isViewer && styles.viewerRow}>
      <Text
        variant="label"
        color={MEDAL_COLORS[entry.finalRank] ?? 'textSecondary'}
        style={styles.rank}
      >
        {formatOrdinal(entry.finalRank)}
      </Text>
      <Avatar name={entry.name} size={32} highlighted={isViewer} />
      <Text variant={isChampion ? 'cardTitle' : 'bodyStrong'} numberOfLines={2} flex>
        {entry.name}
      </Text>
      {isChampion && <Icon name="trophy" size={22} color="gold" />}
    </Row>
  );
}

export function FinalRanks({ eventId }) {
  const user = useCurrentUser();
  const [isExpanded, setIsExpanded] = useState(false);
  const rankedEntries = (useLiveDraw(eventId).currentData?.entries ?? [])
    .filter((entry) => entry.finalRank)
    .sort((first, second) => first.finalRank - second.finalRank);
  const isViewer = (entry) => entry.playerIds.includes(user.id);
  const visibleEntries = rankedEntries.filter(
    (entry, index) => isExpanded || index < COLLAPSED_ROW_COUNT || isViewer(entry),
  );

  if (rankedEntries.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      <Row padding="md">
        <Text variant="overline" color="textTertiary" role="heading">
          Final ranks
        </Text>
      </Row>
      {visibleEntries.map((entry) => (
        <RankRow key={entry.registrationId} entry={entry} isViewer={isViewer(entry)} />
      ))}
      {visibleEntries.length < rankedEntries.length && (
        <Button
          variant="text"
          size="small"
          label={`Show all ${rankedEntries.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  viewerRow: { backgroundColor: colors.accentTint },
  rank: { minWidth: 32 },
}));
