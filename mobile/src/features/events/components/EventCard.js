import { useNavigation } from '@react-navigation/native';

import { Badge, Card, Row, Stack, SurfaceCover, Text } from '../../../components';
import { toZonedMoment } from '../../../utils/dates';
import { computeDistanceMiles, formatDistance } from '../../../utils/distance';
import { SKILL_LEVEL_LABELS } from '../../../utils/labels';
import { formatPrice } from '../../../utils/money';
import { joinDetails } from '../../matches/matchText';
import { EVENT_TYPE_LABELS, formatSeasonLength, formatTeamFormat } from '../eventText';
import { EventStatusBadge } from './EventStatusBadge';

const COVER_SIZE = 88;

/** Returns "Sat 9 AM" for the coming seven days, otherwise "Apr 17". */
function formatStart({ startAt, timeZone }) {
  const start = toZonedMoment(startAt, timeZone);
  const today = toZonedMoment(Date.now(), timeZone).startOf('day');
  if (start.isBefore(today) || start.diff(today, 'days') >= 7) {
    return start.format('MMM D');
  }
  return start.format(start.minutes() === 0 ? 'ddd h A' : 'ddd h:mm A');
}

function formatDetails(event, origin) {
  // An event at a street address has only its city's coordinates.
  const hasDistance = origin && event.courtId;
  return joinDetails(
    formatTeamFormat(event),
    event.type === 'pickup' && SKILL_LEVEL_LABELS[event.skillLevel],
    event.recurrence && formatSeasonLength(event.recurrence),
    hasDistance ? formatDistance(computeDistanceMiles(origin, event)) : event.city,
  );
}

export function EventCard({ event, origin }) {
  const navigation = useNavigation();

  return (
    <Card padding="md" onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}>
      <Row gap="md">
        <SurfaceCover surface={event.surface} id={event.id} size={COVER_SIZE} />
        <Stack gap="xs" flex>
          <Text variant="overline" color="accentText">
            {EVENT_TYPE_LABELS[event.type]} · {formatStart(event)}
          </Text>
          <Stack gap={null}>
            <Text variant="cardTitle" numberOfLines={2}>
              {event.name}
            </Text>
            <Text variant="meta" color="textSecondary">
              {formatDetails(event, origin)}
            </Text>
          </Stack>
          <Row>
            <Row gap="xs" wrap flex>
              <Badge label={event.division} tone="accent" />
              <EventStatusBadge event={event} />
            </Row>
            <Text variant="cardTitle">{formatPrice(event.feeCents)}</Text>
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
