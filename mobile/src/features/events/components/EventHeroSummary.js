import { Badge, Row, Stack, StatStrip, Text } from '../../../components';
import { EVENT_TYPE_LABELS, formatTeamFormat } from '../eventText';
import { EventStatusBadge } from './EventStatusBadge';

function buildStats(event, summary) {
  return [
    {
      label: event.registersTeams ? 'Teams' : 'Players',
      value: `${event.reservedCount}/${event.capacity}`,
    },
    { label: event.courtCount === 1 ? 'Court' : 'Courts', value: event.courtCount },
    summary && { label: 'Matches', value: `${summary.guaranteedMatchCount}+` },
    event.averageRating && {
      label: 'Avg rating',
      value: event.averageRating.toLocaleString('en-US'),
    },
  ].filter(Boolean);
}

export function EventHeroSummary({ event, draw }) {
  // While registration is open, the registration bar shows the remaining capacity.
  const isRegistrationOpen = ['open', 'full'].includes(event.status) && !event.drawPublishedAt;

  return (
    <>
      <Row gap="xs" wrap>
        {!isRegistrationOpen && <EventStatusBadge event={event} />}
        <Badge label={EVENT_TYPE_LABELS[event.type]} tone="accent" />
        <Badge label={`Division ${event.division}`} tone="info" />
        <Badge label={formatTeamFormat(event)} />
      </Row>
      <Stack gap={null}>
        <Text variant="headline">{event.name}</Text>
        {event.organizer.username ? (
          <Text variant="meta" color="textSecondary">
            Hosted by {event.organizer.displayName}
          </Text>
        ) : null}
      </Stack>
      <StatStrip bordered={false} stats={buildStats(event, draw?.summary)} />
    </>
  );
}
