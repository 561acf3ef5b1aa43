import { useNavigation } from '@react-navigation/native';

import { Badge, Card, Row, Stack, SurfaceCover, Text } from '../../../components';
import { formatDate } from '../../../utils/dates';
import { EventStatusBadge } from '../../events/components/EventStatusBadge';
import { EVENT_TYPE_LABELS } from '../../events/eventText';

export function OrganizedEventCard({ event }) {
  const navigation = useNavigation();

  return (
    <Card padding="md" onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}>
      <Row gap="md">
        <SurfaceCover surface={event.surface} id={event.id} size={56} />
        <Stack gap={null} flex>
          <Text variant="cardTitle" numberOfLines={2}>
            {event.name}
          </Text>
          <Text variant="meta" color="textSecondary">
            {EVENT_TYPE_LABELS[event.type]} · {formatDate(event.startAt, event.timeZone)}
          </Text>
        </Stack>
        <Stack>
          {event.status === 'full' ? (
            <Badge label="Full" tone="info" />
          ) : (
            <EventStatusBadge event={event} />
          )}
        </Stack>
      </Row>
    </Card>
  );
}
