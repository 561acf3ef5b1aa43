import { memo } from 'react';
import { useWindowDimensions } from 'react-native';

import { Avatar, Icon, ListGroup, Row, Stack, Text } from '../../../components';
import { makeStyles } from '../../../theme';
import { formatSignedNumber } from '../../rankings/ratingText';

const MIN_WIDTH_WITH_AVATARS = 360;

function formatRecord({ wins, losses, splits }) {
  return splits > 0 ? `${wins}–${losses}–${splits}` : `${wins}–${losses}`;
}

function createColumns({ standings, usesMatchPoints }) {
  const hasSplits = standings.some(({ splits }) => splits > 0);
  return [
    {
      title: hasSplits ? 'W–L–T' : 'W–L',
      description: 'record',
      width: hasSplits ? 48 : 34,
      format: formatRecord,
    },
    usesMatchPoints
      ? { title: 'MP', description: 'match points', width: 28, format: (row) => row.matchPoints }
      : {
          title: 'Sets',
          description: 'sets',
          width: 40,
          format: (row) => `${row.setsWon}–${row.setsLost}`,
        },
    {
      title: 'Pts',
      description: 'point difference',
      width: 36,
      format: (row) => formatSignedNumber(row.pointsWon - row.pointsLost),
    },
  ];
}

function StandingRow({ standing, columns, isAdvancing, isViewer }) {
  const styles = useStyles();
  const hasAvatar = useWindowDimensions().width >= MIN_WIDTH_WITH_AVATARS;
  const figures = columns.map(({ description, format }) => `${description} ${format(standing)}`);

  return (
    <Row
      accessible
      role="group"
      aria-label={[`${standing.rank}. ${standing.name}`, ...figures].join(', ')}
      padding="md"
      style={isViewer && styles.viewerRow}
    >
      <Text variant="label" color={isAdvancing ? 'success' : 'textSecondary'} style={styles.rank}>
        {standing.rank}
      </Text>
      {hasAvatar && <Avatar name={standing.name} size={30} highlighted={isViewer} />}
      <Stack gap={null} flex>
        <Text variant="bodyStrong" numberOfLines={2}>
          {standing.name}
        </Text>
        {standing.isWithdrawn && (
          <Text variant="caption" color="warning">
            Withdrew
          </Text>
        )}
      </Stack>
      {columns.map(({ title, width, format }, index) => (
        <Text
          key={title}
          variant={index === 0 ? 'metaStrong' : 'meta'}
          color={index === 0 ? 'text' : 'textSecondary'}
          align="right"
          style={{ minWidth: width }}
        >
          {format(standing)}
        </Text>
      ))}
    </Row>
  );
}

export const StandingsTable = memo(function StandingsTable({ pool, viewerRegistrationId }) {
  const styles = useStyles();
  const columns = createColumns(pool);

  return (
    <ListGroup>
      <Row style={styles.caption}>
        <Text variant="caption" color="textTertiary" flex>
          {pool.caption}
        </Text>
        {columns.map(({ title, width }) => (
          <Text
            key={title}
            variant="caption"
            color="textTertiary"
            align="right"
            style={{ minWidth: width }}
          >
            {title}
          </Text>
        ))}
      </Row>
      {pool.standings.map((standing) => (
        <StandingRow
          key={standing.registrationId}
          standing={standing}
          columns={columns}
          isAdvancing={pool.hasScore && standing.rank <= pool.advancingCount}
          isViewer={standing.registrationId === viewerRegistrationId}
        />
      ))}
      {pool.tiebreakNotes.map((note) => (
        <Row key={note} padding="md">
          <Icon name="scale-balance" size={18} color="accentText" />
          <Text variant="meta" color="textSecondary" flex>
            {note}
          </Text>
        </Row>
      ))}
    </ListGroup>
  );
});

const useStyles = makeStyles(({ colors, spacing }) => ({
  caption: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  viewerRow: { backgroundColor: colors.accentTint },
  rank: { minWidth: 16 },
}));
