import { useNavigation } from '@react-navigation/native';
import { Avatar, Card, Divider, Icon, Row, Stack, Text } from '../../../components';
import { formatPrice } from '../../../utils/money';
import { formatNextFreeTime, getPriceUnit, SPECIALITY_LABELS } from '../coachText';
import { CertificationLine, CoachBadges } from './CoachBadges';

export function CoachCard({ coach }) {
  const navigation = useNavigation();
  const { user } = coach;
  const priceUnit = getPriceUnit(coach);

  return (
    <Card gap="md" onPress={() => navigation.navigate('CoachProfile', { coachId: user.id })}>
      <Row gap="md" align="flex-start">
        <Avatar name={user.displayName} photoUrl={user.photoUrl} size={56} />
        <Stack gap="xs" flex>
          <Text variant="cardTitle" numberOfLines={2}>
            {user.displayName}
          </Text>
          <CertificationLine coach={coach} numberOfLines={1} />
          <Text variant="meta" color="textSecondary" numberOfLines={2}>
            {coach.specialities.map((speciality) => SPECIALITY_LABELS[speciality]).join(' · ')}
          </Text>
        </Stack>
        <Stack gap={null} align="flex-end">
          <Text variant="numeral">{formatPrice(coach.pricePerHourCents)}</Text>
          {priceUnit ? (
            <Text variant="caption" color="textTertiary">
              {priceUnit}
            </Text>
          ) : null}
        </Stack>
      </Row>
      <CoachBadges surfaces={coach.surfaces} hasTrial={coach.offersTrial} />
      <Divider />
      <Row gap="xs">
        <Icon name="map-marker-outline" size={16} color="textSecondary" />
        <Text variant="meta" color="textSecondary" numberOfLines={1} flex>
          {coach.city.name}, {coach.city.state}
        </Text>
        <Text variant="metaStrong" color={coach.nextFreeAt ? 'accentText' : 'textTertiary'}>
          {formatNextFreeTime(coach)}
        </Text>
      </Row>
    </Card>
  );
}
