import { memo } from 'react';
import { View } from 'react-native';
import { Badge, Card, Icon, Row, SurfaceCover, Text, Touchable } from '../../../components';
import { makeStyles } from '../../../theme';
import { formatDistance } from '../../../utils/distance';
import { SURFACE_LABELS } from '../../../utils/labels';
import { getAccessBadge, getOpenStatus, listAmenities } from '../courtText';

const COVER_SIZE = 92;
const MAX_AMENITY_ICON_COUNT = 3;

function Cover({ court, onShowOnMap }) {
  const styles = useStyles();
  const cover = (
    <SurfaceCover
      surface={court.surface}
      id={court.id}
      photoUrl={court.photoUrls[0]}
      size={COVER_SIZE}
    />
  );

  if (!onShowOnMap) {
    return cover;
  }
  return (
    <Touchable label={`Show ${court.name} on the map`} onPress={() => onShowOnMap(court.id)}>
      {cover}
      <View style={styles.mapHint}>
        <Icon name="map-marker" size={14} color="onOverlay" />
      </View>
    </Touchable>
  );
}

export const CourtCard = memo(function CourtCard({ court, now, isSelected, onOpen, onShowOnMap }) {
  const styles = useStyles();
  const status = getOpenStatus(court, now);
  const accessBadge = getAccessBadge(court, { showsPrice: true });
  const amenities = listAmenities(court);
  const location = court.distanceMiles === null ? court.city : formatDistance(court.distanceMiles);
  const label = [
    court.name,
    SURFACE_LABELS[court.surface],
    location,
    [status.label, status.detail].filter(Boolean).join(' '),
    accessBadge.label,
    ...amenities.map((amenity) => amenity.label),
  ].join(', ');

  return (
    <Card variant={isSelected ? 'outlined' : 'default'} padding={null} gap="md" style={styles.card}>
      <Cover court={court} onShowOnMap={onShowOnMap} />
      <Touchable label={label} onPress={() => onOpen(court.id)} style={styles.body}>
        <Text variant="cardTitle" numberOfLines={2}>
          {court.name}
        </Text>
        <Text variant="meta" color="textSecondary" numberOfLines={1}>
          {location} ·{' '}
          {status.isOpen === null ? (
            status.label
          ) : (
            <Text variant="metaStrong" color={status.isOpen ? 'success' : 'error'}>
              {status.label}
            </Text>
          )}{' '}
          {status.detail}
        </Text>
        <Row wrap justify="space-between" style={styles.footer}>
          <Badge {...accessBadge} />
          <Row gap="sm">
            {amenities.slice(0, MAX_AMENITY_ICON_COUNT).map(({ icon }) => (
              <Icon key={icon} name={icon} size={18} color="textTertiary" />
            ))}
          </Row>
        </Row>
      </Touchable>
    </Card>
  );
});

const useStyles = makeStyles(({ colors, radii, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: 10 },
  body: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', gap: 2 },
  footer: { marginTop: 6, paddingRight: spacing.xs },
  mapHint: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.overlay,
  },
}));
